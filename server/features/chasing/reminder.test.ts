import { randomUUID } from 'node:crypto';
import { stageOf } from '@workshop/core/report/progress';
import { DAY, MINUTE } from '@workshop/core/time/calendar';
import { expect, test } from 'vitest';
import { linkEmail } from '../reports/email';
import { PADS } from '../reports/testing/sent-report';
import { workshopWithMail } from '../reports/testing/workshop-with-mail';
import { automaticReminder } from './reminder';
import { replyEmail } from './replies';

const KINDS = [linkEmail, automaticReminder, replyEmail].map(({ kind }) => kind);

async function emailedReport({ at = '2027-02-03T09:00:00Z', refusals = [] } = {}) {
  const { server, job, inbox, tech } = await workshopWithMail(refusals, Date.parse(at));
  /** Moves the clock, lets every task that is then due finish, and counts the reminders so far. */
  async function remindersAfter(wait) {
    server.clock.advance(wait);
    for (const kind of KINDS) server.services.taskAdded.emit(kind);
    // A task that is running is leased for some seconds.
    const due = server.db
      .selectFrom('tasks')
      .select('kind')
      .where('kind', 'in', KINDS)
      .where('runAt', '<', server.clock.now() + MINUTE);
    await expect.poll(() => due.execute()).toEqual([]);
    return inbox.filter(({ subject }) => subject.startsWith('Reminder')).length;
  }
  const customer = await job.send();
  await remindersAfter(0);
  return { server, job, tech, customer, remindersAfter, controller: await server.signIn('controller') };
}

const cancel = ({ controller, job }) =>
  controller.call('changeJob', { params: { id: job.id }, body: { cancelled: true } });

test('one reminder goes after 20 minutes, and never a second, even for an update', async () => {
  const { job, remindersAfter } = await emailedReport();
  expect(await remindersAfter(19 * MINUTE)).toBe(0);
  expect(await remindersAfter(MINUTE)).toBe(1);
  await job.edit(PADS, { note: 'Down to the metal.' });
  await job.send();
  await remindersAfter(0);
  expect(await remindersAfter(DAY)).toBe(1);
});

test('a reminder that falls after closing waits for the next opening', async () => {
  const { remindersAfter } = await emailedReport({ at: '2027-02-03T17:50:00Z' });
  expect(await remindersAfter(20 * MINUTE)).toBe(0);
  expect(await remindersAfter((13 * 60 + 49) * MINUTE)).toBe(0);
  expect(await remindersAfter(MINUTE)).toBe(1);
});

test.each([
  ['has answered', ({ customer }) => customer.confirm('Sam'), 0],
  ['has no visit any more', cancel, 0],
  ['was reminded by staff', ({ tech, job }) => tech.call('remindCustomer', { params: job.params }), 1],
  [
    'uses a dealership that sends none',
    ({ controller }) => controller.call('changeDealership', { body: { remindAfterMinutes: null } }),
    0,
  ],
])('no automatic reminder goes to a customer who %s', async (_, act, byStaff) => {
  const sent = await emailedReport();
  await act(sent);
  expect(await sent.remindersAfter(DAY)).toBe(byStaff);
});

test('a customer who is waiting for a reply is reminded only 20 minutes after it', async () => {
  const { job, customer, controller, remindersAfter } = await emailedReport();
  const questionId = randomUUID();
  await customer.post('questions', { id: questionId, text: 'Why?' });
  expect(await remindersAfter(30 * MINUTE)).toBe(0);
  await remindersAfter(5 * MINUTE);
  const body = { id: randomUUID(), text: 'They are worn.' };
  await controller.call('replyToQuestion', { params: { id: job.id, questionId }, body });
  expect(await remindersAfter(19 * MINUTE)).toBe(0);
  expect(await remindersAfter(MINUTE)).toBe(1);
});

test('nobody is reminded of a completed job, by staff or by the server', async () => {
  const { server, job, tech, remindersAfter } = await emailedReport();
  await server.db.updateTable('jobs').set({ status: 'complete' }).where('id', '=', job.id).execute();
  await expect(tech.call('remindCustomer', { params: job.params })).rejects.toMatchObject({
    code: 'visit_ended',
  });
  expect(await remindersAfter(DAY)).toBe(0);
});

test('the first e-mail still counts when a reminder or an update is refused', async () => {
  const refusals = [];
  const { job, tech, remindersAfter } = await emailedReport({ refusals });
  const stages = async () =>
    [await job.report(), ...(await tech.call('getReportOverview')).waiting].map(stageOf);
  refusals.push(550, 550);
  await tech.call('remindCustomer', { params: job.params });
  await remindersAfter(0);
  expect(await job.report()).toMatchObject({ email: 'sent', reminder: 'failed' });
  expect(await stages()).toEqual(['unopened', 'unopened']);

  await job.edit(PADS, { note: 'Down to the metal.' });
  await job.send();
  await remindersAfter(0);
  expect((await job.report()).email).toBe('failed');
  expect(await stages()).toEqual(['unopened', 'unopened']);
});
