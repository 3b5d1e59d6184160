import { DAY, MINUTE } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { sendFile } from '../imports/testing/send-file';
import { BATTERY, PADS, quotedCheck, TYRE } from '../reports/testing/sent-report';
import { workshopWithMail } from '../reports/testing/workshop-with-mail';
import { workReminder } from './reminder';

const list = async (controller) =>
  (await controller.call('listFollowUps')).map((each) => [each.label, each.answer, each.dueDate]);
const no = (itemId, more) => ({ itemId, decision: 'declined', ...more });
const change = (controller, job, itemId, body) =>
  controller.call('changeFollowUp', { params: { reportId: job.params.id, itemId }, body });
const amend = (controller, job, itemId, body) =>
  controller.call('amendDecision', { params: { ...job.params, itemId }, body: { reason: 'Rang', ...body } });

async function sentByMail() {
  const { server, mail, job } = await workshopWithMail();
  await job.edit(TYRE, { status: 'urgent' });
  await job.edit(BATTERY, { status: 'urgent' });
  await job.quote(BATTERY, 'Battery, fitted');
  const customer = await job.send();
  await expect.poll(job.report).toMatchObject({ email: 'sent' });
  const due = () =>
    server.db
      .selectFrom('tasks')
      .select('id')
      .where('kind', '=', workReminder.kind)
      .where('runAt', '<', server.services.now() + DAY / 2)
      .execute();
  async function remindersAfter(days) {
    server.clock.advance(days * DAY);
    server.services.taskAdded.emit(workReminder.kind);
    await expect.poll(due).toEqual([]);
    return mail.inbox.filter(({ subject }) => subject.includes('you asked for'));
  }
  return { mail, job, customer, remindersAfter, controller: await server.signIn('controller') };
}

test('reminders go in one e-mail on their day, and are in Follow-ups with the reason', async () => {
  const { job, customer, controller, remindersAfter } = await sentByMail();
  await customer.confirm('Sam', [
    no(job.padsId, { remindIn: 'month', reason: 'price' }),
    no(job.tyreId, { remindIn: 'month' }),
  ]);
  expect(await list(controller)).toEqual([
    [BATTERY, 'declined', '2027-02-10'],
    [TYRE, 'declined', '2027-03-03'],
    [PADS, 'declined', '2027-03-03'],
  ]);
  expect(await remindersAfter(27)).toEqual([]);
  const [reminder, ...others] = await remindersAfter(1.2);
  expect(others).toEqual([]);
  expect(reminder.to.text).toBe('sam@customer.example');
  expect(reminder.text).toMatch(/£118.50[^]+£189.00[^]+01632 960123/);
  expect(reminder.text).not.toContain(BATTERY);
  expect((await controller.call('listFollowUps')).at(-1)).toMatchObject({
    declineReason: 'price',
    remindedAt: expect.stringContaining('2027-03-03'),
  });
});

test('nobody is reminded of work that has since been booked or approved', async () => {
  const { job, customer, controller, remindersAfter } = await sentByMail();
  await customer.confirm(
    'Sam',
    [job.padsId, job.tyreId].map((id) => no(id, { remindIn: 'week' })),
  );
  await change(controller, job, job.padsId, { outcome: 'booked' });
  await amend(controller, job, job.tyreId, { kind: 'approve', name: 'Sam' });
  expect(await remindersAfter(8)).toEqual([]);
});

test('a reminder follows its finding to a further report, and one that is refused is not called sent', async () => {
  const { mail, job, customer, controller, remindersAfter } = await sentByMail();
  await customer.confirm('Sam', [no(job.padsId, { remindIn: 'month' })]);
  await job.quote(PADS, 'Brake fluid change');
  const further = await job.send();
  await expect.poll(job.report).toMatchObject({ email: 'sent' });
  await further.confirm('Sam');
  mail.behaviour.refusals.push(550);
  expect(await remindersAfter(29)).toEqual([]);
  expect(mail.behaviour.refusals).toEqual([]);
  expect((await controller.call('listFollowUps')).at(-1)).toMatchObject({
    label: PADS,
    remindOn: '2027-03-03',
    remindedAt: null,
  });
});

test('approved work is followed up for as long as its job is cancelled', async ({ tech, controller }) => {
  const job = await quotedCheck(tech);
  await (await job.send()).confirm('Sam', job.approvePads);
  const cancel = (cancelled) => controller.call('changeJob', { params: { id: job.id }, body: { cancelled } });
  await cancel(true);
  const pads = { label: PADS, answer: 'not_done', price: '189.00', work: ['Front brake pads, fitted'] };
  expect(await controller.call('listFollowUps')).toMatchObject([pads, { label: TYRE }]);
  await change(controller, job, job.padsId, { note: 'Left a message' });
  expect(await controller.call('listFollowUps')).toMatchObject([pads, { label: TYRE }]);
  await cancel(false);
  expect(await list(controller)).toEqual([[TYRE, 'declined', '2027-04-04']]);
});

test('work on a link that was withdrawn is followed up once the job is complete', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  await job.send();
  const file = 'WIP,Date,Reg,Work,Hours,Mobile\n1042,03/02/2027,AB12CDE,Service,1,07700 900998';
  await sendFile(server, controller, 'jobs', file);
  expect(await job.report()).toMatchObject({ link: null, findings: [] });
  expect(await list(controller)).toEqual([]);
  await server.db.updateTable('jobs').set({ status: 'complete' }).where('id', '=', job.id).execute();
  expect(await list(controller)).toEqual([
    [PADS, 'unanswered', '2027-02-10'],
    [TYRE, 'unanswered', '2027-04-04'],
  ]);
});

test.for([{ note: 'Rang', dueDate: '2027-02-05' }, { outcome: 'not_wanted' }])(
  'a deferral sets the due date of a follow-up that had %j',
  async (earlier, { server, tech, controller }) => {
    const job = await quotedCheck(tech);
    await (await job.send()).confirm('Sam', job.approvePads);
    await change(controller, job, job.tyreId, earlier);
    server.clock.advance(MINUTE);
    await amend(controller, job, job.tyreId, { kind: 'defer', until: '2027-03-03' });
    expect(await list(controller)).toEqual([[TYRE, 'deferred', '2027-03-03']]);
  },
);

test('work that is cancelled and set OK leaves nothing to chase', async ({ tech, controller }) => {
  const job = await quotedCheck(tech);
  await (await job.send()).confirm('Sam', job.approvePads);
  await amend(controller, job, job.padsId, { kind: 'cancel', reason: 'Quoted in error' });
  expect((await list(controller))[0]).toEqual([PADS, 'cancelled', '2027-02-10']);
  await job.edit(PADS, { status: 'ok' });
  await job.edit(TYRE, { status: 'ok' });
  expect(await list(controller)).toEqual([]);
});
