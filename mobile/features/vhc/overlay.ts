import { wheelQuote } from '@workshop/core/api/tyres';
import { pricedWork } from '@workshop/core/api/vhc';
import {
  quoteLine,
  type QuoteLine,
  type Vhc,
  type VhcItem,
  type VhcReport,
} from '@workshop/core/api/vhc-records';
import { changedLine } from '@workshop/core/quote/changes';
import { newLine } from '@workshop/core/quote/lines';
import { withTyres } from '@workshop/core/tyres/quote';
import { sizesAfter } from '@workshop/core/tyres/worn';
import { allSet, stateAfterEdit } from '@workshop/core/vhc/review';
import { editedItem, isVisibleEdit, oneOffItem, withLines } from '@workshop/core/vhc/edits';
import { restOkStep } from '@workshop/core/vhc/rest-ok';
import type { PriceRequest } from '@workshop/core/api/price-requests';
import { newRequest, requestFields, requestsOf } from '@workshop/core/quote/price-request';
import type { Overlay } from '../../services/snapshots/snapshot';

function withReport(vhc: Vhc, changes: Partial<VhcReport>): Vhc {
  const report = { ...vhc.report, ...changes };
  return { ...vhc, report, reports: [...vhc.reports.slice(0, -1), report] };
}

function withItems(vhc: Vhc, items: VhcItem[]): Vhc {
  const edited =
    items.length !== vhc.items.length || items.some((item, index) => isVisibleEdit(vhc.items[index], item));
  const state = edited ? stateAfterEdit(vhc.report.state, allSet(items)) : vhc.report.state;
  return state === vhc.report.state ? { ...vhc, items } : withReport({ ...vhc, items }, { state });
}

const changeItems = (vhc: Vhc, matches: (item: VhcItem) => boolean, change: (item: VhcItem) => VhcItem) =>
  withItems(
    vhc,
    vhc.items.map((item) => (matches(item) ? change(item) : item)),
  );

const without = (item: VhcItem, lineIds: readonly string[]) =>
  item.quoteLines.filter((line) => line.decision === 'approved' || !lineIds.includes(line.id));

export const vhcOverlay: Overlay<'getVhc'> = {
  updateVhcItem: (vhc, { input: { params, body = {} } }) =>
    changeItems(
      vhc,
      (item) => item.id === params.id,
      (item) => editedItem(item, body),
    ),

  markRestOk(vhc, { input: { body } }) {
    const { applies, to } = restOkStep(body.itemIds, body.undo);
    return changeItems(vhc, applies, (item) => ({ ...item, status: to }));
  },

  addFinding: (vhc, { input: { params, body } }) =>
    vhc.items.some((item) => item.id === body.id)
      ? vhc
      : withItems(vhc, [...vhc.items, oneOffItem(body.id, params.id, body)]),

  removeFinding: (vhc, { input: { params } }) =>
    withItems(
      vhc,
      vhc.items.filter((item) => item.id !== params.id),
    ),

  addQuoteLine(vhc, { input: { body }, answer }) {
    const { id, vhcItemId, shown, replaces = [], alternativeTo } = body;
    // An action that an earlier version queued has fewer fields.
    const line = answer ? quoteLine.parse(answer) : shown && newLine(body, pricedWork.parse(shown));
    if (!line) return vhc;
    const beside = (other: QuoteLine): QuoteLine =>
      other.id === alternativeTo && other.decision !== 'approved' ? { ...other, offeredAs: 'choice' } : other;
    return changeItems(
      vhc,
      (item) => item.id === vhcItemId && !item.quoteLineIds.includes(id),
      (item) => withLines(item, [...without(item, replaces).map(beside), line]),
    );
  },

  updateQuoteLine: (vhc, { input: { params, body = {} } }) =>
    changeItems(
      vhc,
      (item) => item.quoteLineIds.includes(params.id),
      (item) =>
        withLines(
          item,
          item.quoteLines.map((line) =>
            line.id === params.id && line.decision !== 'approved' ? changedLine(line, body) : line,
          ),
        ),
    ),

  removeQuoteLine: (vhc, { input: { params } }) =>
    changeItems(
      vhc,
      (item) => item.quoteLineIds.includes(params.id),
      (item) => withLines(item, without(item, [params.id])),
    ),

  askPrice: (vhc, { input: { body } }) =>
    changeItems(
      vhc,
      (item) => item.id === body.vhcItemId && !item.priceRequests.some(({ id }) => id === body.id),
      (item) => ({ ...item, ...requestFields([...requestsOf(item), newRequest(body.id, item.id, body)]) }),
    ),

  withdrawPriceRequest(vhc, { input: { params } }) {
    const stays = ({ id, state }: PriceRequest) => id !== params.id || state !== 'waiting';
    return changeItems(
      vhc,
      (item) => !requestsOf(item).every(stays),
      (item) => ({ ...item, ...requestFields(requestsOf(item).filter(stays)) }),
    );
  },
  quoteTyres: (vhc, { input: { body }, answer }) =>
    withItems(
      vhc,
      vhc.items.map((item) => {
        const wheel = body.wheels.find(({ vhcItemId }) => vhcItemId === item.id);
        return wheel ? withTyres(item, wheelQuote.parse(wheel), answer) : item;
      }),
    ),

  saveTyreSizes: (vhc, { input: { body } }) => ({ ...vhc, tyreSizes: sizesAfter(vhc.tyreSizes, body) }),

  handOverVhc: (vhc) =>
    vhc.report.state === 'reviewed' || vhc.report.state === 'confirmed'
      ? vhc
      : withReport(vhc, { state: 'ready', sendBackNote: null }),
};
