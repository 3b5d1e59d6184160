import { expect, test, vi } from 'vitest';
import { transportUrl } from '../../platform/mail';
import { linkEmail } from './email';
import { PADS, quotedCheck } from './testing/sent-report';
import { workshopWithMail as withReminders } from './testing/workshop-with-mail';

/** These tests skip hours at a time and count the messages. */
async function workshopWithMail(refusals = []) {
  const workshop = await withReminders(refusals);
  await workshop.server.db.updateTable('dealerships').set({ remindAfterMinutes: null }).execute();
  return workshop;
}

test('the link is e-mailed once, again as a reminder, and afresh to a corrected address', async () => {
  const { tech, job, inbox, email } = await workshopWithMail();
  const { link } = await job.send();
  await job.send();
  await expect.poll(email).toBe('sent');
  expect(inbox).toMatchObject([
    {
      from: { value: [{ name: 'Demo Motors', address: 'service@demo.example' }] },
      to: { text: 'sam@customer.example' },
      subject: 'Your vehicle health check for AB12 CDE',
      text: expect.stringContaining(link),
    },
  ]);

  await tech.call('remindCustomer', { params: job.params });
  await expect.poll(() => inbox[1]?.subject).toMatch(/^Reminder/);
  const corrected = await tech.call('correctContact', {
    params: job.params,
    body: { contact: 'sam@work.example' },
  });
  await expect.poll(() => inbox[2]?.to.text).toBe('sam@work.example');
  expect(inbox[2].html).toContain(corrected.link);
});

test('an update is e-mailed with the same link, and the record to an address corrected afterwards', async () => {
  const { tech, job, inbox, email } = await workshopWithMail();
  const customer = await job.send();
  await expect.poll(email).toBe('sent');
  await job.edit(PADS, { note: 'Down to the metal.' });
  await job.send();
  await expect.poll(() => inbox[1]?.subject).toBe('Your updated vehicle health check for AB12 CDE');
  expect(inbox[1].text).toContain(customer.link);

  await customer.confirm('Sam', job.approvePads);
  const body = { contact: 'sam@work.example' };
  const { link } = await tech.call('correctContact', { params: job.params, body });
  await expect.poll(() => inbox[2]?.to.text).toBe(body.contact);
  expect(inbox[2].text).toMatch(new RegExp(`record of what you agreed.+${link}`, 's'));
});

test('a busy mail server is tried again, and the report is not called sent meanwhile', async () => {
  const refusals = [451];
  const { job, inbox, email, later } = await workshopWithMail(refusals);
  await job.send();
  await expect.poll(() => refusals).toEqual([]);
  expect(await email()).toBe('queued');
  await expect.poll(later).toBe('sent');
  expect(inbox).toHaveLength(1);
});

test('a mail server that stays busy is given up on after the last try', async () => {
  const refusals = Array(linkEmail.maxTries + 1).fill(451);
  const { tech, job, inbox, later } = await workshopWithMail(refusals);
  await job.send();
  await expect.poll(later, { timeout: 30_000 }).toBe('failed');
  expect([refusals, inbox]).toEqual([[451], []]);
  const record = await tech.call('getAuthorityRecord', { params: job.params });
  expect(record.html).toContain('The mail server could not be reached.');
});

test('a refused address is reported at once, and can be tried again', async () => {
  const { tech, job, email } = await workshopWithMail([550]);
  await job.send();
  await expect.poll(email).toBe('failed');
  await tech.call('remindCustomer', { params: job.params });
  await expect.poll(email).toBe('sent');
});

test('a wrong password is logged and shown, and the e-mail goes once it is mended', async () => {
  const { server, mail, job, inbox, email, later } = await workshopWithMail();
  const logged = vi.spyOn(server.services.log, 'error');
  const { password } = mail.behaviour;
  mail.behaviour.password = 'changed';
  await job.send();
  await expect.poll(() => later().then(() => logged.mock.calls.length)).toBeGreaterThan(linkEmail.maxTries);
  expect(await email()).toBe('held');
  expect(logged.mock.calls[0][0].err.message).toContain('Check the user and password in SMTP_URL');

  mail.behaviour.password = password;
  await expect.poll(later).toBe('sent');
  expect(inbox).toHaveLength(1);
});

test('a message that is slow to be answered goes once, and does not hold up the next', async () => {
  const { mail, tech, job, inbox, later } = await workshopWithMail();
  let answer;
  mail.behaviour.answers.push(new Promise((resolve) => (answer = resolve)));
  await job.send();
  await expect.poll(() => inbox.length).toBe(1);
  await tech.call('correctContact', { params: job.params, body: { contact: 'sam@work.example' } });
  await expect.poll(later).toBe('sent');
  answer();
  expect(inbox.map(({ to }) => to.text)).toEqual(['sam@customer.example', 'sam@work.example']);
  expect(transportUrl('smtp://mail.example')).toContain('socketTimeout=600000');
});

test('every try of a message has the same Message-ID', async () => {
  const { mail, job, inbox, later } = await workshopWithMail();
  mail.behaviour.answers.push(451);
  await job.send();
  await expect.poll(later).toBe('sent');
  expect(inbox.map(({ messageId }) => messageId)).toEqual([expect.stringContaining('@'), inbox[0].messageId]);
});

test('a server that is stopping hangs up on a mail server that never answers, and keeps the message', async () => {
  const { server, mail, job, inbox } = await workshopWithMail();
  mail.behaviour.answers.push(new Promise(() => undefined));
  await job.send();
  await expect.poll(() => inbox.length).toBe(1);
  await server.app.close();
  const waiting = server.db.selectFrom('tasks').select('tries').where('kind', '=', linkEmail.kind);
  expect(await waiting.execute()).toEqual([{ tries: 0 }]);
});

test('a customer with only a phone number gets no e-mail', async () => {
  const { tech } = await workshopWithMail();
  const job = await quotedCheck(tech, '1043');
  await job.send();
  expect((await job.report()).email).toBeNull();
  await expect(tech.call('remindCustomer', { params: job.params })).rejects.toMatchObject({
    code: 'no_email',
  });
});

test('mail to another machine needs TLS unless the address says otherwise', () => {
  expect(transportUrl('smtp://mail.example:587')).toContain('requireTLS=true');
  expect(transportUrl('smtp://mail.example?requireTLS=false')).not.toContain('requireTLS=true');
});
