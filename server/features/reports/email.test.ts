import { once } from 'node:events';
import { HOUR } from '@workshop/core/time/calendar';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { transportUrl } from '../../platform/mail';
import { startTestServer } from '../../testing/test-server';
import { linkEmail } from './email';
import { quotedCheck } from './testing/sent-report';

/** A real mail server, which answers its first recipients with the given codes. */
async function workshopWithMail(refusals = []) {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, done) {
      const responseCode = refusals.shift();
      done(responseCode && Object.assign(new Error('No'), { responseCode }));
    },
    onData: (stream, _session, done) => simpleParser(stream).then((mail) => void (inbox.push(mail), done())),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const server = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'service@demo.example' },
  });
  onTestFinished(async () => {
    await server.close();
    smtp.close();
  });
  const tech = await server.signIn('tech');
  const job = await quotedCheck(tech);
  const email = async () => (await job.report()).email;
  const later = () => {
    server.clock.advance(HOUR);
    server.services.taskAdded.emit(linkEmail.kind);
    return email();
  };
  return { server, tech, job, inbox, email, later };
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
