import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import type { TemplateItem } from '@workshop/core/api/vhc-template';
import { toDecimal } from '@workshop/core/quote/money';
import { requestFields } from '@workshop/core/quote/price-request';
import { fromJson } from '../../platform/database/columns';
import type { Database } from '../../platform/database/open';
import { notFound } from '../../platform/refusals';
import type { QuoteLineRow, VhcItemRow } from '../../platform/tables/vhc';
import { loadPriceRequests } from './price-requests';

const toDecimalOrNull = (amount: number | null) => (amount === null ? null : toDecimal(amount));

export const toQuoteLine = (row: QuoteLineRow): QuoteLine => ({
  ...row,
  priceTotal: toDecimal(row.priceTotal),
  vat: toDecimal(row.vat),
  priceShown: toDecimalOrNull(row.priceShown),
  priceBefore: toDecimalOrNull(row.priceBefore),
  vatBefore: toDecimalOrNull(row.vatBefore),
  includes: fromJson(row.includes),
  oncePerJob: row.oncePerJob === 1,
  tyre: row.tyre && fromJson(row.tyre),
  needsParts: row.needsParts === 1,
});

/** Each version's entries by key. An item that was dropped and put back has an older version than the rest. */
async function definitionsOf(db: Database, rows: VhcItemRow[]) {
  const ids = [...new Set(rows.flatMap((row) => row.templateId ?? []))];
  const versions = ids.length
    ? await db.selectFrom('vhcTemplates').select(['id', 'items']).where('id', 'in', ids).execute()
    : [];
  return new Map<string | null, Map<string | null, TemplateItem>>(
    versions.map(({ id, items }) => [id, new Map(fromJson(items).map((item) => [item.key, item]))]),
  );
}

/** The same vehicle's readings on earlier days, latest first. */
const earlierReadings = (db: Database, jobId: string) =>
  db
    .selectFrom('jobs as now')
    .innerJoin('jobs as earlier', 'earlier.vehicleId', 'now.vehicleId')
    .innerJoin('vhcItems', 'vhcItems.jobId', 'earlier.id')
    .select(['key', 'value', 'unit', 'earlier.plannedDate as date'])
    .where('now.id', '=', jobId)
    .whereRef('earlier.plannedDate', '<', 'now.plannedDate')
    .where('value', 'is not', null)
    .$narrowType<{ value: number }>()
    .orderBy('earlier.plannedDate', 'desc')
    .execute();

async function presentItems(db: Database, jobId: string, rows: VhcItemRow[]): Promise<VhcItem[]> {
  const definitions = await definitionsOf(db, rows);
  const earlier = await earlierReadings(db, jobId);
  const lines = await db
    .selectFrom('quoteLines')
    .selectAll()
    .where('jobId', '=', jobId)
    .orderBy('position')
    .execute();
  const photos = await db
    .selectFrom('media')
    .select(['id', 'vhcItemId'])
    .where('jobId', '=', jobId)
    .where('kind', '=', 'photo')
    .where('removedAt', 'is', null)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const requests = await loadPriceRequests(db, jobId);
  return rows.map((row) => {
    const {
      gauge = null,
      readyNotes = [],
      workKeywords = [],
    } = definitions.get(row.templateId)?.get(row.key) ?? {};
    const quoteLines = lines.filter((line) => line.vhcItemId === row.id).map(toQuoteLine);
    const last = earlier.find(({ key, unit }) => key === row.key && unit === row.unit);
    return {
      ...row,
      ...requestFields(requests.filter(({ vhcItemId }) => vhcItemId === row.id)),
      gauge,
      readyNotes,
      workKeywords,
      readings: row.readings === null ? null : fromJson(row.readings),
      lastVisit: last ? { value: last.value, date: last.date } : null,
      photoIds: photos.filter((photo) => photo.vhcItemId === row.id).map(({ id }) => id),
      quoteLineIds: quoteLines.map(({ id }) => id),
      quoteLines,
    };
  });
}

/** In the order in which they are inspected. The caller has checked access to the job. */
export async function loadItems(db: Database, jobId: string): Promise<VhcItem[]> {
  const rows = await db
    .selectFrom('vhcItems')
    .selectAll()
    .where('jobId', '=', jobId)
    .orderBy('position')
    .execute();
  return presentItems(db, jobId, rows);
}

export async function loadItem(db: Database, id: string): Promise<{ row: VhcItemRow; item: VhcItem }> {
  const row = await db.selectFrom('vhcItems').selectAll().where('id', '=', id).executeTakeFirst();
  const [item] = row ? await presentItems(db, row.jobId, [row]) : [];
  if (!row || !item) throw notFound('That item');
  return { row, item };
}
