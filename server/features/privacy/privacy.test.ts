import { randomUUID } from 'node:crypto';
import { dayAt, MINUTE } from '@workshop/core/time/calendar';
import getPort from 'get-port';
import { expect, onTestFinished, vi } from 'vitest';
import { DEMO_PASSWORD } from '../../demo/accounts';
import { test } from '../../testing/fixtures';
import { startTestServer } from '../../testing/test-server';
import { tap } from '../clock/testing/tap';
import { sendFile } from '../imports/testing/send-file';
import { drawImage, filesHeld, upload } from '../media/testing/uploads';
import { PADS, quotedCheck } from '../reports/testing/sent-report';
import { tracesOf as search } from './testing/traces';

const plannerFile = (server, description) =>
  [
    'plannerRef,plannedDate,technician,registration,make,model,description,jobType,allottedHours,customerFirstName,customerContact',
    `7001,${dayAt(server.clock.now(), 'Europe/London')},Dan Whitlock,ZZ19ZZZ,Ford,Focus,${description},service,1,Zoë,zoe.quill@mail.example 07700 900555`,
  ].join('\n');

/** One job from the planner's file to an amended confirmation, with `words` typed wherever anyone can type. */
async function journey(server, words) {
  const [tech, controller, parts] = await Promise.all(['tech', 'controller', 'parts'].map(server.signIn));
  const queued = () => ({ actionId: randomUUID() });
  expect(
    await sendFile(server, controller, 'jobs', plannerFile(server, `Service for ${words}`)),
  ).toMatchObject({ created: 1 });
  const job = await quotedCheck(tech, '7001');
  const params = { id: job.id };

  await tap(tech, job, 'on');
  server.clock.advance(20 * MINUTE);
  await controller.call('clockOffTechnician', {
    params,
    body: { id: randomUUID(), reason: `Asked by ${words}` },
  });
  await job.edit(PADS, { note: `Shown to ${words}`, ...queued() });
  const finding = await tech.call('addFinding', {
    params,
    body: { id: randomUUID(), label: `Rattle heard by ${words}`, status: 'urgent', ...queued() },
  });
  await controller.call('addOneOffLine', {
    body: {
      id: randomUUID(),
      vhcItemId: finding.id,
      name: `Goodwill for ${words}`,
      price: '0.00',
      labourMinutes: 0,
      needsParts: true,
    },
  });
  const request = { id: randomUUID() };
  await tech.call('askPrice', {
    body: { ...request, vhcItemId: finding.id, note: `For ${words}`, ...queued() },
  });
  await parts.call('answerPriceRequest', {
    params: request,
    body: { part: `Key for ${words}`, price: '9.00', availableOn: '2027-02-03' },
  });
  await controller.call('dismissPriceRequest', { params: request, body: { reason: `Not for ${words}` } });
  const key = randomUUID();
  await tech.call('addChecklistItem', {
    params,
    body: { key, label: `Ring ${words}`, mandatory: false, ...queued() },
  });
  await tech.call('tickChecklistItem', {
    params: { ...params, key },
    body: { done: true, note: words, ...queued() },
  });
  await tech.call('updateJobLine', {
    params: { ...params, lineId: (await tech.call('getJob', { params })).lines[0].id },
    body: { complaint: words, cause: words, correction: words, ...queued() },
  });
  for (const author of [tech, parts]) {
    await author.call('addPartsNote', {
      body: { id: randomUUID(), jobId: job.id, text: `Tell ${words}`, ...queued() },
    });
  }
  const image = await drawImage().png().toBuffer();
  await upload(server, tech, { jobId: job.id, kind: 'photo', vhcItemId: job.padsId }, image, `${words}.png`);
  const invoice = await upload(server, tech, { jobId: job.id, kind: 'document' }, image, `${words}.png`);

  const customer = await job.send(queued());
  const questionId = randomUUID();
  await customer.post('questions', { id: questionId, text: 'Zoë Quill here. Why?', itemId: finding.id });
  await customer.post('call', { phone: '01632 900555', message: 'Ask for Mrs Quill' });
  await controller.call('replyToQuestion', {
    params: { ...params, questionId },
    body: { id: randomUUID(), text: words },
  });
  await controller.call('noteCallMade', { params: job.params, body: { note: words } });
  const decisions = [...job.approvePads, { itemId: finding.id, decision: 'approved' }];
  await customer.post('confirm', { name: 'Zoë Quill', decisions });
  const invoiced = `ZZ19ZZZ,${dayAt(server.clock.now(), 'Europe/London')},7001,Service for ${words}`;
  await sendFile(server, controller, 'history', `registration,date,plannerRef,description\n${invoiced}`);
  await controller.call('changeFollowUp', {
    params: { reportId: job.params.id, itemId: job.tyreId },
    body: { note: `Left a message for ${words}` },
  });
  await controller.call('amendDecision', {
    params: { ...job.params, itemId: job.tyreId },
    body: { kind: 'approve', reason: `Agreed with ${words}`, name: 'Zoë Quill' },
  });
  const costs = async () => {
    const { workedSeconds, allottedMinutes } = await controller.call('getJob', { params });
    const { totals } = await controller.call('getReportOverview');
    return { workedSeconds, allottedMinutes, approved: totals.approved };
  };
  return { tech, controller, job, customer, invoice, costs };
}

test('after DELETE /me no table holds the name or e-mail address, and the job costs the same', async ({
  server,
}) => {
  const { tech, controller, job, costs } = await journey(server, 'dan whitlock (Tech@demo.example)');
  await sendFile(
    server,
    controller,
    'jobs',
    plannerFile(server, 'Service').replace('Dan Whitlock', 'Dan Whitlock Jr'),
  );
  const dan = /whitlock|tech@demo/i;
  expect((await search(server, dan)).length).toBeGreaterThan(10);
  const before = await costs();
  const events = await server.db
    .selectFrom('clockEvents')
    .select(['id', 'techId', 'at'])
    .orderBy('id')
    .execute();

  await tech.call('deleteAccount');

  expect(await search(server, dan)).toEqual([]);
  expect(await costs()).toEqual(before);
  expect(before).toMatchObject({ workedSeconds: 1200, approved: '307.50' });
  expect(
    await server.db.selectFrom('clockEvents').select(['id', 'techId', 'at']).orderBy('id').execute(),
  ).toEqual(events);
  expect(JSON.stringify(await controller.call('getTimeline', { params: { id: job.id } }))).toContain(
    'Former staff',
  );
  expect((await controller.call('listStaff')).map(({ id }) => id)).not.toContain(tech.user.id);
  for (const attempt of [
    () => tech.call('getProfile'),
    () => server.call('refreshToken', { body: { refreshToken: tech.refreshToken } }),
    () => server.call('signIn', { body: { email: tech.user.email, password: DEMO_PASSWORD } }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 401 });
  }
});

test('the last controller cannot delete their account, and a colleague’s must be deactivated first', async ({
  server,
  controller,
  parts,
  other,
}) => {
  await expect(controller.call('deleteAccount')).rejects.toMatchObject({ code: 'last_controller' });
  const params = { id: parts.user.id };
  await expect(controller.call('deleteStaff', { params })).rejects.toMatchObject({ code: 'still_active' });
  await controller.call('changeStaff', { params, body: { active: false } });
  await expect(other.call('deleteStaff', { params })).rejects.toMatchObject({ status: 404 });
  await controller.call('deleteStaff', { params });
  expect(await search(server, /pryce|parts@demo/i)).toEqual([]);
  await expect(controller.call('changeStaff', { params, body: { active: true } })).rejects.toMatchObject({
    status: 404,
  });
});

test('an erased customer is in no table, gets no queued mail, and is not brought back by the planner', async () => {
  // Nothing listens on this port, so the link's e-mail stays queued.
  const env = { SMTP_URL: `smtp://127.0.0.1:${await getPort({ host: '127.0.0.1' })}` };
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  const { controller, job, customer, invoice, costs } = await journey(server, 'Zoë Quill on 07700900555');
  const zoe = /zoë|quill|900 ?555/i;
  expect((await search(server, zoe)).length).toBeGreaterThan(12);
  const mail = () => server.db.selectFrom('tasks').select('id').where('kind', '=', 'link-email').execute();
  expect(await mail()).toHaveLength(1);
  const before = await costs();

  for (const search of [
    'ZOË',
    'Zoë Quill',
    '+44 7700 900555',
    'Zoe.Quill@mail.example',
    'zz19 zzz',
    '7001',
  ]) {
    expect(await controller.call('findCustomers', { body: { search } })).toMatchObject([
      { jobs: [{ id: job.id }] },
    ]);
  }
  const other = await server.signIn('other');
  expect(await other.call('findCustomers', { body: { search: '7001' } })).toEqual([]);
  await expect(other.call('eraseCustomer', { body: { jobIds: [job.id] } })).rejects.toMatchObject({
    status: 404,
  });
  await controller.call('eraseCustomer', { body: { jobIds: [job.id] } });

  expect(await search(server, zoe)).toEqual([]);
  expect(await costs()).toEqual(before);
  expect(await job.report()).toMatchObject({ state: 'confirmed', confirmedName: '[erased]' });
  await expect(customer.read()).rejects.toMatchObject({ status: 410 });
  expect(await mail()).toEqual([]);
  await vi.waitFor(async () => {
    expect((await filesHeld(server)).filter((file) => file.includes(invoice.storageRef))).toEqual([]);
  }, 10_000);

  await sendFile(server, controller, 'jobs', plannerFile(server, 'Service for Zoë Quill on 07700900555'));
  expect(await search(server, zoe)).toEqual([]);
});

test('an erased past job stays erased when its history is imported again', async ({ server, controller }) => {
  const history = 'registration,date,description\nZZ19ZZZ,2025-03-01,Service for Zoë Quill';
  await sendFile(server, controller, 'jobs', plannerFile(server, 'Service'));
  expect(await sendFile(server, controller, 'history', history)).toMatchObject({ created: 1 });
  const found = await controller.call('findCustomers', { body: { search: 'ZZ19ZZZ' } });
  const jobIds = found[0].jobs.map(({ id }) => id);
  expect(jobIds).toHaveLength(2);
  await controller.call('eraseCustomer', { body: { jobIds } });
  expect(await sendFile(server, controller, 'history', history)).toMatchObject({ unchanged: 1 });
  expect(await search(server, /zoë/i)).toEqual([]);
});
