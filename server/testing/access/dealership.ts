import { randomUUID } from 'node:crypto';
import type { Call } from '@workshop/core/api';
import { roles, type Role } from '@workshop/core/api/route';
import { hashPassword } from '../../features/auth/passwords';
import { startSession } from '../../features/auth/sessions';
import { createDealership, createUser } from '../../features/dealerships/create';
import { drawImage, upload } from '../../features/media/testing/uploads';
import type { TestServer } from '../test-server';

export const PASSWORD = 'a long enough password';
export const TODAY = '2027-02-03';
export const NOW = `${TODAY}T09:00:00Z`;
export const picture = () => drawImage().jpeg().toBuffer();

export type Member = Role | 'planner';
export const members: Member[] = [...roles, 'planner'];

/** A dealership with one person of each role and a planner key. Every text that it stores holds its `mark`. */
export async function openDealership(server: TestServer, mark: string) {
  const passwordHash = await hashPassword(PASSWORD);
  const { id, userIds } = await createDealership(server.services, { name: mark }, async (work) => {
    const ids = {} as Record<Role, string>;
    for (const role of roles) {
      const email = `${role}@${mark.toLowerCase()}.example`;
      ids[role] = (await createUser(work, { role, displayName: mark, email, passwordHash })).id;
    }
    return { id: work.dealership.id, userIds: ids };
  });

  const tokens = {} as Record<Member, string>;
  async function signInAll() {
    for (const role of roles) tokens[role] = (await startSession(server.services, userIds[role])).accessToken;
  }
  const headersOf = (member: Member) => ({ authorization: `Bearer ${tokens[member]}` });
  const as = (role: Role): Call => server.callWith(async () => headersOf(role));
  await signInAll();
  tokens.planner = (await as('controller')('addPlannerKey', { body: { name: mark } })).key;
  return { server, mark, id, userIds, headersOf, as, signInAll };
}

export type TestDealership = Awaited<ReturnType<typeof openDealership>>;

/** A fresh record of each kind, made through the API when it is first asked for. The table names them as `$job` and so on. */
export function recordsOf({ server, mark, userIds, headersOf, as }: TestDealership) {
  const [tech, controller] = [as('technician'), as('controller')];
  const unique = () => `${mark}${randomUUID().slice(0, 8)}`.toUpperCase();
  const made = new Map<string, Promise<string>>();
  const onJob = async () => ({ id: await get('job') });
  const vhc = async () => tech('getVhc', { params: await onJob() });
  const idOf = async (record: Promise<{ id: string }>) => (await record).id;
  const after = async (needed: string, give: () => Promise<string>) => get(needed).then(give);

  const makers: Record<string, () => Promise<string>> = {
    tech: async () => userIds.technician,
    plate: async () => unique(),
    job: async () =>
      idOf(
        controller('addJob', {
          body: {
            plannerRef: await get('plate'),
            registration: await get('plate'),
            make: mark,
            description: mark,
            customerFirstName: mark,
            customerContact: `${unique()}@customer.example`,
            allocatedTechId: userIds.technician,
            plannedDate: TODAY,
            plannedMinutes: 60,
          },
        }),
      ),
    registration: () => after('job', () => get('plate')),
    vehicle: async () => (await controller('getJob', { params: await onJob() })).vehicleId,
    jobLine: async () => (await controller('getJob', { params: await onJob() })).lines[0]?.id ?? '',
    secondTech: () =>
      idOf(
        controller('addStaff', {
          body: {
            displayName: mark,
            email: `${unique()}@staff.example`,
            role: 'technician',
            password: PASSWORD,
          },
        }),
      ),
    async colleagueJob() {
      const plan = { plannerRef: unique(), registration: unique(), description: mark, plannedDate: TODAY };
      return idOf(controller('addJob', { body: { ...plan, allocatedTechId: await get('secondTech') } }));
    },
    joinedJob: async () => idOf(tech('joinJob', { params: { id: await get('colleagueJob') } })),
    async runningJob() {
      const jobId = await get('job');
      await tech('recordClockEvent', {
        body: { id: randomUUID(), jobId, type: 'on', source: 'tap', deviceTime: NOW },
      });
      return jobId;
    },
    async item() {
      const params = { id: (await vhc()).items.find(({ gauge }) => !gauge)?.id ?? '' };
      return idOf(tech('updateVhcItem', { params, body: { status: 'urgent', note: mark } }));
    },
    finding: async () =>
      idOf(
        tech('addFinding', {
          params: await onJob(),
          body: { id: randomUUID(), label: mark, status: 'urgent' },
        }),
      ),
    menuItem: () =>
      idOf(
        controller('saveMenuItem', {
          params: { id: randomUUID() },
          body: { name: unique(), labourMinutes: 30, partsPrice: '10.00', labourPrice: '20.00' },
        }),
      ),
    line: async () =>
      idOf(
        tech('addQuoteLine', {
          body: { id: randomUUID(), vhcItemId: await get('item'), menuItemId: await get('menuItem') },
        }),
      ),
    async oneOffLine() {
      const work = { name: mark, price: '5.00', labourMinutes: 6, needsParts: false };
      return idOf(
        controller('addOneOffLine', { body: { ...work, id: randomUUID(), vhcItemId: await get('item') } }),
      );
    },
    jobNumber: () => after('job', () => get('plate')),
    async timeRequest() {
      const id = randomUUID();
      await tech('askMoreTime', { params: await onJob(), body: { id, minutes: 30, reason: mark } });
      return id;
    },
    async priceRequest() {
      const id = randomUUID();
      await tech('askPrice', { body: { id, vhcItemId: await get('item'), note: mark } });
      return id;
    },
    async report() {
      await get('line');
      const { items, report } = await vhc();
      await tech('markRestOk', { params: await onJob(), body: { itemIds: items.map(({ id }) => id) } });
      return report.id;
    },
    reviewedReport: async () => idOf(controller('markVhcReviewed', { params: { id: await get('report') } })),
    sentReport: async () => idOf(tech('sendReport', { params: { id: await get('report') } })),
    link: () => after('photo', () => get('linkToken')),
    linkToken: () => after('sentReport', async () => (await vhc()).reports[0]?.linkToken ?? ''),
    async question() {
      const payload = { id: randomUUID(), text: mark };
      await server.app.inject({ method: 'POST', url: `/v/${await get('link')}/questions`, payload });
      return payload.id;
    },
    confirmedReport: async () =>
      idOf(
        controller('recordDecision', {
          params: { id: await get('sentReport') },
          body: {
            name: mark,
            method: 'phone',
            decisions: [{ itemId: await get('item'), decision: 'approved' }],
          },
        }),
      ),
    partsRequest: () =>
      after(
        'confirmedReport',
        async () => (await tech('listPartsRequests', { params: await onJob() }))[0]?.id ?? '',
      ),
    async photo() {
      const fields = { kind: 'photo', jobId: await get('job'), vhcItemId: await get('item') } as const;
      return idOf(
        upload(server, { headers: async () => headersOf('technician') }, fields, await picture(), mark),
      );
    },
    async pass() {
      const { url } = await tech('getMedia', { params: { id: await get('photo') } });
      return new URL(url ?? '', server.url).searchParams.get('pass') ?? '';
    },
    step: async () =>
      (
        await tech('addChecklistItem', {
          params: await onJob(),
          body: { key: randomUUID(), label: mark, mandatory: false },
        })
      ).key,
    template: () =>
      idOf(
        controller('saveChecklistTemplate', {
          params: { id: randomUUID() },
          body: { name: unique(), jobTypes: [], items: [{ key: 'a', label: mark, mandatory: false }] },
        }),
      ),
    stockNumber: async () => unique(),
    async importRun() {
      const runId = randomUUID();
      const body = `partNumber,description,onHand\n${await get('stockNumber')},${mark},5\n`;
      const headers = { ...headersOf('controller'), 'content-type': 'text/csv' };
      await server.app.inject({ method: 'POST', url: `/imports/stock?runId=${runId}`, headers, body });
      return runId;
    },
    async plannerName() {
      const body = `Job No,Date,Work,Hours,Tech\n${unique()},${TODAY},${mark},1,${unique()}\n`;
      const headers = { ...headersOf('controller'), 'content-type': 'text/csv' };
      await server.app.inject({ method: 'POST', url: '/imports/jobs', headers, body });
      return (await controller('listPlannerNames'))[0]?.id ?? '';
    },
    async tyreBrand() {
      const brand = unique();
      const body = `size,brand,tier,price\n2055516,${brand},mid,99\n`;
      const headers = { ...headersOf('controller'), 'content-type': 'text/csv' };
      await server.app.inject({ method: 'POST', url: '/imports/tyres', headers, body });
      return brand;
    },
    partNumber: () => after('importRun', () => get('stockNumber')),
    part: async () =>
      idOf(
        tech('addPart', {
          params: await onJob(),
          body: { id: randomUUID(), partNumber: await get('partNumber'), qty: 2 },
        }),
      ),
    issuedPart: async () => idOf(tech('issuePart', { params: { id: await get('part') }, body: {} })),
    async partReturn() {
      const body = { id: randomUUID(), qty: 1 };
      await tech('askForReturn', { params: { id: await get('issuedPart') }, body });
      return body.id;
    },
    note: async () =>
      idOf(tech('addPartsNote', { body: { id: randomUUID(), jobId: await get('job'), text: mark } })),
    colleague: () =>
      idOf(
        controller('addStaff', {
          body: { displayName: mark, email: `${unique()}@staff.example`, role: 'parts', password: PASSWORD },
        }),
      ),
    leaver: async () =>
      idOf(controller('changeStaff', { params: { id: await get('colleague') }, body: { active: false } })),
    plannerKey: () => idOf(controller('addPlannerKey', { body: { name: mark } })),
    email: async () => `parts@${mark.toLowerCase()}.example`,
    refreshToken: async () => (await startSession(server.services, userIds.parts)).refreshToken,
  };

  function get(name: string): Promise<string> {
    const make = makers[name];
    if (!make) throw new Error(`No record is called $${name}.`);
    const record = made.get(name) ?? make();
    made.set(name, record);
    return record;
  }

  return get;
}

export type Records = ReturnType<typeof recordsOf>;
