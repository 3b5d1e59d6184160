import type { Input } from '@workshop/core/api';
import { readAnswer } from '@workshop/core/api/answer';
import type { CustomerReport } from '@workshop/core/api/customer-link';
import type { DecisionList } from '@workshop/core/api/offer-records';
import type { TestDevice } from '../../../testing/test-server';
import { inspect } from '../../vhc/testing/inspect';

type Staff = Pick<TestDevice, 'call' | 'job'>;

export const PADS = 'Front brake pads';
export const TYRE = 'Nearside front tyre';

/** The holder of a link, calling the server as the page's script does. */
export function customerAt(link: string | null) {
  const ask = async (action: string, body?: object) => {
    const headers = { accept: 'application/json', 'content-type': 'application/json' };
    const response = await fetch(`${link}${action}`, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    });
    return readAnswer({ status: response.status, body: await response.text() }) as CustomerReport;
  };
  return {
    link: link ?? '',
    read: () => ask(''),
    post: (action: string, body: object = {}) => ask(`/${action}`, body),
    /** Confirms the version that is on show now. */
    confirm: async (name: string, decisions?: DecisionList) =>
      ask('/confirm', { name, decisions, revision: (await ask('')).revision }),
    page: async () => (await fetch(`${link}`)).text(),
  };
}

/** A finished health check with urgent pads at £189.00 (48 min) and a recommended tyre at £118.50. */
export async function quotedCheck(tech: Staff, plannerRef = '1042') {
  const job = await inspect(tech, plannerRef);
  const pads = await job.edit(PADS, { status: 'urgent', value: 2, note: 'Worn close to the backing plate.' });
  const tyre = await job.edit(TYRE, { status: 'recommended', value: 2.6 });
  await job.quote(PADS, 'Front brake pads, fitted');
  await job.quote(TYRE, 'Mid-range tyre, fitted');
  await job.restOk();
  const report = async () => (await job.vhc()).report;
  const send = async (body: Input<'sendReport'>['body'] = {}, sender = tech) =>
    customerAt((await sender.call('sendReport', { params: { id: (await report()).id }, body })).link);
  return {
    ...job,
    padsId: pads.id,
    tyreId: tyre.id,
    params: { id: (await report()).id },
    approvePads: [{ itemId: pads.id, decision: 'approved' as const }],
    report,
    send,
    allotted: async () => (await tech.call('getJob', { params: { id: job.id } })).allottedMinutes,
  };
}

export const BATTERY = '12-volt battery';

/** The same with three urgent findings, at £482.50: the pads, the tyre worn below the legal limit, and a battery. */
export async function urgentCheck(tech: Staff) {
  const job = await quotedCheck(tech);
  await job.edit(TYRE, { status: 'urgent', value: 1.4 });
  const battery = await job.edit(BATTERY, { status: 'urgent' });
  await job.quote(BATTERY, 'Battery, fitted');
  return { ...job, batteryId: battery.id };
}
