import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Call } from '@workshop/core/api';
import { Refusal } from '@workshop/core/api/answer';
import type { StaffName } from '../../server/demo/accounts.ts';
import { drawImage, upload } from '../../server/features/media/testing/uploads.ts';
import { customerAt, PADS } from '../../server/features/reports/testing/sent-report.ts';
import { signInOver } from '../lib/http-client.ts';

const TECHNICIANS: StaffName[] = ['tech', 'tech2', 'tech3', 'tech4'];
const MOST_VISITS = 5000;
const PATIENCE_MS = 120_000;

/** One car's visit, all of which the server has acknowledged. */
export interface Visit {
  jobId: string;
  contact: string;
  mediaIds: string[];
  /** Otherwise the report is still with the customer, who must get its e-mail. */
  confirmed: boolean;
}

/** Four technicians take car after car through the whole loop. Like phones, they repeat each request until it is answered. */
export async function startWorkshopDay(url: string, clip: Buffer) {
  const controller = await signInOver(url, 'controller');
  const [stockItem] = await controller.call('searchStock', { query: { q: 'oil' } });
  const work = (await controller.call('listMenuItems')).find(
    ({ name }) => name === 'Front brake pads, fitted',
  );
  if (!stockItem || !work) throw new Error('The demo has no oil or no brake pads.');
  const photo = await drawImage().jpeg().toBuffer();
  const plannedDate = (await controller.job('1042')).plannedDate;

  const visits: Visit[] = [];
  /** The code of each 5xx answer that was met. */
  const failures = new Set<string>();
  let [begun, videosWanted, closing] = [0, 1, false];

  async function persist<Result>(send: () => Promise<Result>): Promise<Result> {
    for (const deadline = Date.now() + PATIENCE_MS; ; await sleep(50)) {
      try {
        return await send();
      } catch (error) {
        if (error instanceof Refusal && error.status >= 500) failures.add(error.code);
        if ((error instanceof Refusal && error.status < 500) || Date.now() > deadline) throw error;
      }
    }
  }
  const persistent = (call: Call) => ((...request) => persist(() => call(...request))) as Call;

  /** Adding a job takes no id from the client, so a repeat is refused and the job is looked up instead. */
  async function addJob(plannerRef: string, allocatedTechId: string, customerContact: string) {
    const body = { plannerRef, allocatedTechId, customerContact, plannedDate, plannedMinutes: 60 };
    return persistent(controller.call)('addJob', {
      body: { ...body, registration: plannerRef, make: 'Ford', description: 'Service', jobType: 'service' },
    }).catch((error: Refusal) => {
      if (error.code !== 'job_exists') throw error;
      return persist(() => controller.job(plannerRef));
    });
  }

  async function workThroughTheDay(name: StaffName) {
    const tech = await persist(() => signInOver(url, name));
    const call = persistent(tech.call);
    const queued = () => ({ actionId: randomUUID() });
    while (!closing && begun < MOST_VISITS) {
      const number = ++begun;
      const contact = `customer${number}@customer.example`;
      const { id: jobId } = await addJob(`F${number}`, tech.user.id, contact);
      const params = { id: jobId };
      const clock = (type: 'on' | 'off') =>
        call('recordClockEvent', {
          body: { id: randomUUID(), jobId, type, source: 'tap', deviceTime: new Date().toISOString() },
        });
      const send = async (kind: 'photo' | 'video', file: Buffer, id = randomUUID()) =>
        (
          await persist(() =>
            upload({ url }, { headers: async () => tech.headers }, { id, jobId, kind }, file),
          )
        ).id;

      await clock('on');
      await call('addPartsNote', { body: { ...queued(), id: randomUUID(), jobId, text: 'Oil, please' } });
      const part = await call('addPart', {
        params,
        body: { ...queued(), id: randomUUID(), partNumber: stockItem?.partNumber ?? '', qty: 1 },
      });
      await call('issuePart', { params: { id: part.id }, body: queued() });

      const { items, report } = await call('getVhc', { params });
      const itemId = items.find(({ label }) => label === PADS)?.id ?? '';
      await call('updateVhcItem', { params: { id: itemId }, body: { ...queued(), status: 'urgent' } });
      await call('addQuoteLine', {
        body: { ...queued(), id: randomUUID(), vhcItemId: itemId, menuItemId: work?.id ?? '' },
      });
      await call('markRestOk', { params, body: { ...queued(), itemIds: items.map(({ id }) => id) } });
      const mediaIds = [await send('photo', photo)];
      const { link } = await call('sendReport', { params: { id: report.id }, body: queued() });

      // Few enough e-mails and videos that the server can catch up with them.
      const confirmed = number % 4 !== 1;
      if (confirmed) {
        const answer = { name: 'Sam Hill', decisions: [{ itemId, decision: 'approved' }] };
        await persist(() => customerAt(link).post('confirm', answer));
        if (videosWanted > 0 && videosWanted--) mediaIds.push(await send('video', clip));
      }
      await clock('off');
      visits.push({ jobId, contact, mediaIds, confirmed });
      await sleep(200);
    }
  }

  const working = Promise.all(TECHNICIANS.map(workThroughTheDay));
  // A failure is reported by `finish`.
  working.catch(() => undefined);

  return {
    stockItem,
    approvedMinutes: work.labourMinutes,
    visits,
    failures,
    recordAnotherVideo: () => void (videosWanted = 1),
    async finish() {
      closing = true;
      await working;
    },
  };
}

export type WorkshopDay = Awaited<ReturnType<typeof startWorkshopDay>>;
