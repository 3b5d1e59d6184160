import { randomUUID } from 'node:crypto';
import type { Input } from '@workshop/core/api';
import type { PricedWork } from '@workshop/core/api/vhc';
import { type LineRequest, priceWork } from '@workshop/core/quote/lines';
import { sum, toMinor } from '@workshop/core/quote/money';
import { settle } from '@workshop/core/quote/pricing';
import { fromJson } from '../../../platform/database/columns';
import { transact } from '../../../platform/work';
import type { TestDevice, TestServer } from '../../../testing/test-server';
import { addLine } from '../../quote/lines';
import { inspect } from '../../vhc/testing/inspect';
import { customerAt } from './sent-report';

interface Staff {
  server: TestServer;
  tech: TestDevice;
  controller: TestDevice;
}

type AnyWork = Partial<PricedWork> &
  Pick<LineRequest, 'qty' | 'offeredAs' | 'discount'> & { name: string; price: number };

interface Posted {
  change: 'approved' | 'cancelled';
  priceTotal: string;
  vat: string;
  labourMinutes: number;
}

/** A job whose check is all OK but for `findings`, and every place in which its extra work is counted. */
export async function openBooks(
  { server, tech, controller }: Staff,
  findings: string[],
  plannerRef = '1042',
) {
  const job = await inspect(tech, plannerRef);
  const params = { id: job.id };
  const itemIds = [];
  for (const label of findings) itemIds.push((await job.edit(label, { status: 'urgent' })).id);
  await job.restOk();
  const planned = (await tech.call('getJob', { params })).allottedMinutes;

  async function feed() {
    const entries = await server.db
      .selectFrom('feedEntries')
      .select('data')
      .where('jobId', '=', job.id)
      .where('kind', '=', 'approved_work')
      .execute();
    const posted = entries.map(({ data }) => fromJson(data) as Posted);
    const net = (of: (entry: Posted) => number) =>
      sum(posted.map((entry) => (entry.change === 'approved' ? of(entry) : -of(entry))));
    return {
      total: net(({ priceTotal }) => toMinor(priceTotal)),
      vat: net(({ vat }) => toMinor(vat)),
      minutes: net(({ labourMinutes }) => labourMinutes),
    };
  }

  return {
    ...job,
    itemIds,
    feed,
    /** Quotes work of any kind, as the controller. */
    offer(vhcItemId: string, { price, qty, offeredAs, discount, ...work }: AnyWork) {
      const priced = {
        ...priceWork({ labourMinutes: 0, needsParts: true, ...work }, price, controller.dealership),
        ...work,
      };
      return transact(server.services, controller, (inside) =>
        addLine(
          { ...inside, user: controller.user, tappedAt: inside.now },
          { id: randomUUID(), vhcItemId, qty, offeredAs, discount },
          async () => priced,
        ),
      );
    },
    async send() {
      const { id } = (await job.vhc()).report;
      return { id, ...customerAt((await tech.call('sendReport', { params: { id }, body: {} })).link) };
    },
    amend: (id: string, itemId: string, body: Omit<Input<'amendDecision'>['body'], 'reason'>) =>
      controller.call('amendDecision', {
        params: { id, itemId },
        body: { name: 'Sam', reason: 'Rang back', ...body },
      }),
    /** As the app prices it. */
    settled: async () => settle((await job.vhc()).reports.flatMap((report) => report.findings)),
    addedMinutes: async () => (await tech.call('getJob', { params })).allottedMinutes - planned,
    tasks: async () =>
      (await tech.call('getChecklist', { params })).filter(({ origin }) => origin === 'approved'),
    partsWanted: async () =>
      (await tech.call('listPartsRequests', { params })).map(({ description }) => description),
    followUps: async () => (await controller.call('listFollowUps')).filter(({ jobId }) => jobId === job.id),
  };
}
