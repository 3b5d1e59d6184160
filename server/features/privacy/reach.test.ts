import { expect } from 'vitest';
import { test as base } from '../../testing/fixtures';
import { sendFile } from '../imports/testing/send-file';
import { quotedCheck } from '../reports/testing/sent-report';
import { erasuresDone, tracesOf } from './testing/traces';

const test = base.extend({
  desk: async ({ server, controller }, provide) => {
    const send = (kind, headings, rows) => sendFile(server, controller, kind, [headings, ...rows].join('\n'));
    const find = (search, more) => controller.call('findCustomers', { body: { search, ...more } });
    await provide({
      book: (...rows) =>
        send(
          'jobs',
          'plannerRef,plannedDate,registration,customerFirstName,customerContact,description,make,model,Hours',
          rows.map((row) => `${row},1`),
        ),
      addHistory: (...rows) => send('history', 'plannerRef,date,registration,description,findings', rows),
      find,
      offered: async (search) =>
        (await find(search))
          .map(({ firstName, jobs }) => `${firstName}: ${jobs.map((job) => job.plannerRef).sort()}`)
          .sort(),
      async erase({ jobs }, otherNames) {
        await controller.call('eraseCustomer', { body: { jobIds: jobs.map(({ id }) => id), otherNames } });
        await erasuresDone(server);
      },
      history: async (registration) =>
        (await controller.call('getVehicleHistory', { query: { registration } })).map(
          (visit) => visit.description,
        ),
    });
  },
});

const JOANNA = /joanna|900 ?777/i;
const HER_JOB = '1,2027-02-03,ZZ19ZZZ,Joanna,joanna@mail.example 07700 900777,Service,Ford,Ka';
const HER_PAST_JOB =
  'H77,2025-03-01,ZZ19ZZZ,"Joanna to collect, ring 07700 900777",Quote to joanna@mail.example';

test.for([['Joanna'], ['Joanna', ''], ['', 'Joanna']])(
  'a past job loses her details when cards are erased in order %#',
  async (cards, { server, desk }) => {
    await desk.book(HER_JOB);
    await desk.addHistory(HER_PAST_JOB);
    for (const name of cards) {
      const card = (await desk.find('ZZ19 ZZZ')).find(({ firstName }) => firstName === name);
      if (card) await desk.erase(card);
    }
    expect(await desk.history('ZZ19ZZZ')).toEqual(['[erased] to collect, ring [erased]']);
    expect(await desk.find('07700 900777')).toEqual([]);

    await desk.addHistory(HER_PAST_JOB, 'H60,2024-03-01,ZZ19ZZZ,MOT for Joanna,Rang 07700900777');
    expect(await desk.history('ZZ19ZZZ')).toEqual(['[erased] to collect, ring [erased]', 'MOT for [erased]']);
    expect(await tracesOf(server, JOANNA)).toEqual([]);
  },
);

test('a name that only a past job holds can be erased, even after the job was', async ({ server, desk }) => {
  await desk.addHistory(HER_PAST_JOB);
  expect(await desk.offered('h77')).toEqual([': H77']);
  await desk.erase((await desk.find('+44 7700 900777'))[0]);
  expect(await desk.history('ZZ19ZZZ')).toEqual(['Joanna to collect, ring [erased]']);
  expect(await desk.find('H77')).toEqual([]);

  const [card] = await desk.find('H77', { withErased: true });
  expect(card.erased).toBe(true);
  await desk.erase(card, ['joanna']);
  expect(await tracesOf(server, JOANNA)).toEqual([]);
});

test('a search offers all of a customer’s jobs and their cars’ past ones, and no stranger’s', async ({
  server,
  desk,
  controller,
}) => {
  await desk.book(
    HER_JOB,
    '2,2027-02-03,YY19YYY,Joanna,Joanna@Mail.example,MOT,Kia,Rio',
    '3,2027-02-04,YY19YYY,JOANNA,,Recall,Kia,Rio',
    '4,2027-02-03,XX19XXX,Joanna,07700 900111,Service,Kia,Rio',
    '5,2027-02-03,YY19YYY,Peter,07700 900222,Ring Joanna on 07700 900777 or 07700 900222,Kia,Rio',
    '6,2027-02-03,WW19WWW,Jo,joanna@mail.example,Tyres,Kia,Rio',
  );
  await desk.addHistory('H1,2025-03-01,YY19YYY,Service,');
  expect(await desk.offered('07700 900777')).toEqual(['JOANNA: 1,2,3,H1', 'Jo: 6']);

  for (const card of await desk.find('07700 900777')) await desk.erase(card);
  expect(await tracesOf(server, /joanna@|900 ?777/i)).toEqual([]);
  expect(await desk.offered('Joanna Quill')).toEqual(['Joanna: 4']);
  expect(await controller.job('5')).toMatchObject({
    customerFirstName: 'Peter',
    description: 'Ring [erased] on [erased] or 07700 900222',
  });
});

test('an address that many people share does not make two namesakes one', async ({ desk }) => {
  const names = ['Ann', 'Ann', 'Bea', 'Cal', 'Dee'];
  await desk.book(
    ...names.map(
      (name, n) => `${n + 1},2027-02-03,ZZ1${n}ZZZ,${name},none@dealer.example 07700 90060${n},MOT,Kia,Rio`,
    ),
  );
  expect(await desk.offered('07700 900600')).toEqual(['Ann: 1']);
});

test('Zoë is found as Zoe, and by a contact that was corrected', async ({ desk, controller }) => {
  await desk.book('1,2027-02-03,ZZ19ZZZ,Zoë,07700 900555,Service,Kia,Rio');
  expect(await desk.offered('Zoe')).toEqual(['Zoë: 1']);
  const params = { id: (await controller.job('1')).id };
  await controller.call('changeJob', { params, body: { customerContact: '07700 900556' } });
  expect([await desk.offered('07700900555'), await desk.offered('07700900556')]).toEqual([[], ['Zoë: 1']]);
});

test('erasing Max leaves the Ford C-Max, as does the next import', async ({ desk, controller }) => {
  const row = (words) => `1,2027-02-03,ZZ19ZZZ,Max,07700 900555,${words},Ford,C-Max`;
  await desk.book(row('Service Ford C-Max for Max'));
  await desk.erase((await desk.find('Max'))[0]);
  expect((await controller.job('1')).description).toBe('Service Ford C-Max for [erased]');
  await desk.book(row('Max waits. MOT Ford C-Max'));
  expect((await controller.job('1')).description).toBe('[erased] waits. MOT Ford C-Max');
});

test('a fleet’s name and link go at once, and the task does the rest', async ({
  server,
  desk,
  controller,
  tech,
}) => {
  const link = await (await quotedCheck(tech)).send();
  await desk.book(
    ...Array.from(
      { length: 30 },
      (_, n) => `F${n},2027-02-10,FL${n}EET,Sam,sam@customer.example,Van for Sam,Kia,Rio`,
    ),
  );
  const [{ jobs }] = await desk.find('sam@customer.example');
  expect(jobs).toHaveLength(31);
  await controller.call('eraseCustomer', { body: { jobIds: jobs.map(({ id }) => id) } });
  await expect(link.read()).rejects.toMatchObject({ status: 410 });
  expect(await desk.find('Sam')).toEqual([]);
  expect(await tracesOf(server, /\bsam\b/i)).toEqual([]);
});

test('the jobs of too many customers are refused, and none is erased', async ({ desk, controller }) => {
  await desk.book(
    ...Array.from(
      { length: 51 },
      (_, n) => `M${n},2027-02-09,ZZ${n}ZZZ,Name${n},c${n}@mail.example,MOT,Ford,Ka`,
    ),
  );
  const jobs = await controller.call('listJobs', { query: { date: '2027-02-09' } });
  await expect(desk.erase({ jobs })).rejects.toThrow('Erase one customer at a time');
  expect(await desk.offered('c7@mail.example')).toEqual(['Name7: M7']);
});
