import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { HOUR } from '@workshop/core/time/calendar';
import { AdminChecklistsScreen } from '../../app/admin-checklists';
import { JobDetailScreen } from '../../app/job-detail';
import { PartsInboxScreen } from '../../app/parts-inbox';
import { PartsThreadScreen } from '../../app/parts-thread';
import { press, startWorkshop, type } from '../../testing/screens';

test('a tick on the Checklist tab reaches the server', async () => {
  const tech = await (await startWorkshop()).signIn('tech');
  const { id } = await tech.job('1042');
  await tech.show(JobDetailScreen, { jobId: id });
  await press(/Drain oil/, 'checkbox');
  await screen.findByText('12% complete');
  await waitFor(async () => expect((await tech.call('getChecklist', { params: { id } }))[1].done).toBe(true));
});

test('the parts advisor sees a waiting note, and replies', async () => {
  const parts = await (await startWorkshop({ seed: 'full' })).signIn('parts');
  await parts.show(PartsInboxScreen);
  await screen.findByText('1 unread');
  await parts.show(PartsThreadScreen, { jobId: (await parts.job('1048')).id });
  await press('Reply');
  await type('Note', 'Here by two');
  await press('Send note');
  expect(await screen.findByText('Sent')).toBeTruthy();
});

test("a note's time is the dealership's, wherever the phone thinks it is", async () => {
  const controller = await (await startWorkshop()).signIn('controller');
  const { id: jobId } = await controller.job('1042');
  await controller.call('changeDealership', { body: { timeZone: 'Asia/Tokyo' } });
  const note = await controller.call('addPartsNote', {
    body: { id: randomUUID(), jobId, text: 'Any news?' },
  });
  await controller.show(PartsThreadScreen, { jobId });
  const inTokyo = new Date(Date.parse(note.at) + 9 * HOUR).toISOString().slice(11, 16);
  expect(await screen.findByText(new RegExp(`${note.authorName} · \\w+ ${inTokyo}`))).toBeTruthy();
});

test('a controller opens a checklist template', async () => {
  await (await (await startWorkshop()).signIn('controller')).show(AdminChecklistsScreen);
  await press(/^Diagnosis/);
  expect(await screen.findByDisplayValue('Write up the cause')).toBeTruthy();
});
