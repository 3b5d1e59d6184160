import { randomUUID } from 'node:crypto';
import { nextChase } from '@workshop/core/report/waits';
import { DAY } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { MOST_CALL_REQUESTS, MOST_QUESTIONS } from '../customer/asking';
import { PADS, quotedCheck } from '../reports/testing/sent-report';
import { workshopWithMail } from '../reports/testing/workshop-with-mail';

const waits = async (staff) => (await staff.call('getReportOverview')).waiting;
const reply = (staff, job, questionId, text, id = randomUUID()) =>
  staff.call('replyToQuestion', { params: { id: job.id, questionId }, body: { id, text } });
const ask = async (customer, text, itemId?) =>
  (await customer.post('questions', { text, itemId })).questions.at(-1).id;
const submit = (customer, action, fields) =>
  fetch(`${customer.link}/${action}`, { method: 'POST', body: new URLSearchParams(fields) });

test('a question reaches the board, and its reply the page, one e-mail and the record, all as text', async () => {
  const { server, job, inbox, email } = await workshopWithMail();
  const controller = await server.signIn('controller');
  const customer = await job.send();
  await expect.poll(email).toBe('sent');
  const question = { id: randomUUID(), text: 'Can they <b>wait</b>?', itemId: job.padsId };
  await customer.post('questions', question);
  expect((await customer.post('questions', question)).questions).toMatchObject([
    { ...question, label: PADS },
  ]);
  expect((await waits(controller)).map(nextChase)).toEqual(['reply']);

  const [text, id] = ['No: <i>2 mm</i> is left.', randomUUID()];
  await reply(controller, job, question.id, text, id);
  await reply(controller, job, question.id, text, id);
  const messages = () => controller.call('listCustomerMessages', { params: { id: job.id } });
  await expect.poll(messages).toMatchObject([{ unanswered: false }, { text, email: 'sent' }]);
  expect(inbox.slice(1)).toMatchObject([{ subject: 'Our reply about the health check for AB12 CDE' }]);
  expect(inbox[1].text).toContain(customer.link);
  expect(await waits(controller)).toMatchObject([{ questions: [] }]);

  await customer.confirm('Sam', job.approvePads);
  const record = await controller.call('getAuthorityRecord', { params: job.params });
  for (const shown of [await customer.page(), inbox[1].html, record.html]) {
    expect(shown).toContain('Can they &lt;b&gt;wait');
    expect(shown).toContain('No: &lt;i&gt;2 mm');
  }
});

test('a reply settles its subject only as far as the question that was read', async ({
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await ask(customer, 'When?');
  await ask(customer, 'First', job.padsId);
  const second = await ask(customer, 'Second', job.padsId);
  await ask(customer, 'Third', job.padsId);
  expect((await reply(controller, job, second, 'Yes')).at(-1).email).toBeNull();
  expect((await waits(controller))[0].questions).toMatchObject([{ text: 'When?' }, { text: 'Third' }]);
});

test('a question outlives its finding, and stays on the board after the visit until it is closed', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await job.edit(PADS, { status: 'ok', value: 8 });
  await job.send();
  const late = await ask(customer, 'Still worn?', job.padsId);
  expect(await customer.page()).toMatch(new RegExp(`about ${PADS}.*Still worn`, 's'));
  await customer.confirm('Sam');
  await controller.call('changeJob', { params: { id: job.id }, body: { cancelled: true } });

  server.clock.advance(8 * DAY);
  const desk = await server.signIn('controller');
  expect(await waits(desk)).toMatchObject([{ questions: [{ id: late }] }]);
  await expect(reply(desk, job, late, 'No')).rejects.toMatchObject({ code: 'no_link' });
  expect(await waits(desk)).toHaveLength(1);
  await desk.call('closeQuestion', { params: { id: job.id, questionId: late } });
  expect(await waits(desk)).toEqual([]);
});

test('what the holder of a misdirected link wrote is not shown to the real customer', async ({
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const stranger = await job.send();
  const whose = await ask(stranger, 'Not my car');
  await stranger.post('call', { phone: '07700 900321' });
  await tech.call('correctContact', { params: job.params, body: { contact: 'sam@work.example' } });
  const page = await (await fetch((await job.report()).link)).text();
  expect(page).not.toMatch(/Not my car|900321|We will call you/);
  await expect(reply(controller, job, whose, 'Sorry')).rejects.toMatchObject({
    code: 'question_withdrawn',
  });
});

test('plain forms add a question once, and a refusal keeps what was typed', async ({ tech }) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  const longest = { itemId: job.padsId, text: `${'a'.repeat(498)}\r\nb` };
  await submit(customer, 'questions', longest);
  await submit(customer, 'questions', longest);
  expect((await customer.read()).questions).toHaveLength(1);

  const refused = await submit(customer, 'call', { phone: 'soon', message: 'After two' });
  expect(refused.status).toBe(400);
  expect(await refused.text()).toMatch(/Enter a phone number.*value="soon".*After two<\/textarea>/s);
});

test('questions and requests are limited in length and number', async ({ tech }) => {
  const customer = await (await quotedCheck(tech)).send();
  for (const text of [' ', 'a'.repeat(501), 'a\0b'])
    await expect(customer.post('questions', { text })).rejects.toMatchObject({ status: 400 });
  await expect(customer.post('questions', { text: 'Why?', itemId: 'other' })).rejects.toMatchObject({
    status: 404,
  });
  for (let count = 0; count < MOST_QUESTIONS; count++)
    await customer.post('questions', { text: `${count}?` });
  const refused = await submit(customer, 'questions', { text: 'One more' });
  expect(await refused.text()).toMatch(/cannot take any more questions.*One more<\/textarea>/s);
  for (let count = 0; count < MOST_CALL_REQUESTS; count++)
    await customer.post('call', { message: `${count}` });
  await expect(customer.post('call', { message: 'Again' })).rejects.toMatchObject({ status: 409 });
});

test('a request for a call carries its number until staff have spoken, and their notes stay theirs', async ({
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  const customer = await job.send();
  await customer.post('call', { phone: '07700 900111', message: 'After two' });
  await customer.post('call', { phone: '07700 900222' });
  const unanswered = { id: randomUUID(), outcome: 'no_answer' as const, note: 'Slow payer' };
  await controller.call('noteCallMade', { params: job.params, body: unanswered });
  await controller.call('noteCallMade', { params: job.params, body: unanswered });
  expect(await waits(controller)).toMatchObject([
    { callRequest: { phone: '07700 900222', text: 'After two' }, lastCall: { outcome: 'no_answer' } },
  ]);
  expect(await customer.page()).toContain('will ring 07700 900222');
  expect((await customer.page()) + JSON.stringify(await customer.read())).not.toContain('Slow payer');

  await controller.call('noteCallMade', { params: job.params });
  expect((await customer.read()).callRequested).toBe(false);
  const log = await tech.call('listCustomerMessages', { params: { id: job.id } });
  expect(log.map(({ kind, outcome }) => outcome ?? kind)).toEqual([
    'call_request',
    'call_request',
    'no_answer',
    'spoke',
  ]);
});
