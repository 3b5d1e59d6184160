import { dayAt, MINUTE, toIso } from '@workshop/core/time/calendar';
import { callOver, signInOver } from '../../scripts/lib/http-client.ts';
import { tap } from '../../server/features/clock/testing/tap.ts';
import { dayTap } from '../../server/features/day/testing/day.ts';

const NAMES = [
  'Aisha Bello',
  'Callum Reid',
  'Ewa Zielinska',
  'Gareth Llewellyn-Pryce',
  'Imran Shah',
  'Nia Morgan',
  'Rob Tanner',
  'Wei Chen',
];
const PASSWORD = 'torque wrench';

/** Makes the demo's four technicians twelve. The new ones have three jobs each, and began 150 minutes before `now`. */
export async function fillWorkshop(url: string, now: number) {
  const controller = await signInOver(url, 'controller');
  const plannedDate = dayAt(now, controller.dealership.timeZone);
  const ago = (minutes: number) => ({ deviceTime: toIso(now - minutes * MINUTE), clockOffset: 0 });
  for (const [index, displayName] of NAMES.entries()) {
    const account = { email: `bay${index}@dealer.example`, password: PASSWORD };
    const { id } = await controller.call('addStaff', {
      body: { ...account, displayName, role: 'technician' },
    });
    const { accessToken } = await callOver(url)('signIn', { body: account });
    const tech = { call: callOver(url, { authorization: `Bearer ${accessToken}` }) };
    const add = (nth: number, letters: string, description: string, plannedMinutes: number) => {
      const job = { plannerRef: `3${index}0${nth}`, registration: `KT2${index}${letters}`, description };
      return controller.call('addJob', {
        body: { ...job, plannedMinutes, plannedDate, allocatedTechId: id },
      });
    };
    const first = await add(1, 'RFA', 'Interim service', 60);
    const second = await add(2, 'HWB', 'Timing belt', 45 + index * 30);
    await add(3, 'LNC', 'Front discs and pads', 120 + (index % 3) * 45);

    await tap(tech, first, 'on', ago(150));
    await tap(tech, first, 'off', ago(90 - index * 2));
    const params = { id: first.id };
    for (const { key } of await tech.call('getChecklist', { params }))
      await tech.call('tickChecklistItem', { params: { ...params, key }, body: { done: true } });
    await tech.call('completeJob', { params, body: {} });
    await tap(tech, second, 'on', ago(70));
    if (index === 2) await tap(tech, second, 'pause', { reason: 'awaiting_authority', ...ago(25) });
    if (index === 4) await dayTap(tech, 'activity', { activity: 'training', ...ago(50) });
  }
}
