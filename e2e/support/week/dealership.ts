import { hashPassword } from '../../../server/features/auth/passwords';
import { tap } from '../../../server/features/clock/testing/tap';
import { dayTap } from '../../../server/features/day/testing/day';
import { createDealership, createUser } from '../../../server/features/dealerships/create';
import { sendFile } from '../../../server/features/imports/testing/send-file';
import type { TestDevice, TestServer } from '../../../server/testing/test-server';
import { BAYS, MENU, TYRES } from './files';

const PASSWORD = 'torque wrench';

export const account = (name: string) => ({ email: `${name}@hill.example`, password: PASSWORD });

/** Does what `init` does on an empty server, then adds twelve technicians, the menu and the tyres. */
export async function openDealership(server: TestServer) {
  const passwordHash = await hashPassword(PASSWORD);
  const { email } = account('ann');
  await createDealership(server.services, { name: 'Hill Garage' }, (work) =>
    createUser(work, { role: 'controller', displayName: 'Ann Hill', email, passwordHash }),
  );
  const office = await server.signInByEmail(email);
  const technicians = [];
  for (const [index, displayName] of ['Tom Reed', 'Jo Park', ...BAYS].entries()) {
    const plannerCode = `t${index + 1}`;
    const body = { ...account(plannerCode), displayName, plannerCode, role: 'technician' as const };
    await office.call('addStaff', { body });
    technicians.push(await server.signInByEmail(body.email));
  }
  await sendFile(server, office, 'menu', MENU);
  await sendFile(server, office, 'tyres', TYRES);
  return { office, bays: technicians.slice(2) };
}

/** Clocks on to the day's one order. The function that it returns sends the rest of the day. */
export async function startRoutineDay(tech: TestDevice, instant: (time: string) => number) {
  const at = (time: string) => ({ deviceTime: new Date(instant(time)).toISOString(), clockOffset: 0 });
  const [job] = await tech.call('listJobs');
  if (!job) throw new Error(`${tech.user.displayName} has no job`);
  await tap(tech, job, 'on', at('07:30'));
  return async () => {
    await dayTap(tech, 'activity', { activity: 'lunch', ...at('12:00') });
    await tap(tech, job, 'on', at('12:30'));
    await tap(tech, job, 'off', at('15:00'));
    await tech.call('completeJob', { params: { id: job.id }, body: {} });
    await dayTap(tech, 'end', at('15:30'));
  };
}
