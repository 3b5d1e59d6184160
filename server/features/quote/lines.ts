import type { LineChanges, OneOffLine, PricedWork } from '@workshop/core/api/vhc';
import type { QuoteLine } from '@workshop/core/api/vhc-records';
import { fitsVehicle } from '@workshop/core/quote/fitment';
import { changedLine, lineErrors, sameTerms } from '@workshop/core/quote/changes';
import { MOST_MONEY, toDecimal, toMinor, toMinorOrNull } from '@workshop/core/quote/money';
import { type LineRequest, newLine, priceMenuItem, priceOneOff } from '@workshop/core/quote/lines';
import { unitPriceOf } from '@workshop/core/quote/pricing';
import { isFinding, linesTotal } from '@workshop/core/vhc/findings';
import { toFlag, toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict, forbidden, invalidField, notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import { presentJob } from '../jobs/read';
import { findWork } from '../menu/menu';
import { vhcEdited } from '../inspection/edited';
import { lockItem } from '../inspection/items';
import { toQuoteLine } from '../vhc/queries';

const MAX_LINES = 20;

interface NewLine extends LineRequest {
  shown?: Pick<PricedWork, 'priceTotal'>;
}

export function refuseIfApproved({ decision }: QuoteLine) {
  if (decision === 'approved') {
    throw conflict('line_approved', 'The customer has approved this work. A controller can cancel it.');
  }
}

async function deleteLines({ db }: UserWork, lines: QuoteLine[]) {
  for (const line of lines) {
    refuseIfApproved(line);
    await db.deleteFrom('quoteLines').where('id', '=', line.id).execute();
  }
}

/** The columns that a change to a line can touch. */
export const termColumns = (line: QuoteLine) => ({
  qty: line.qty,
  offeredAs: line.offeredAs,
  priceTotal: toMinor(line.priceTotal),
  vat: toMinor(line.vat),
  labourMinutes: line.labourMinutes,
  priceShown: toMinorOrNull(line.priceShown),
  priceBefore: toMinorOrNull(line.priceBefore),
  vatBefore: toMinorOrNull(line.vatBefore),
  discountPercent: line.discountPercent,
  discountReason: line.discountReason,
  includes: toJson(line.includes),
  oncePerJob: toFlag(line.oncePerJob),
  availability: line.availability,
});

/** The line as changed, unless the change is not this user's to make or passes a limit. */
export async function checkedChange(work: UserWork, jobId: string, line: QuoteLine, changes: LineChanges) {
  const { role } = work.user;
  const errors = lineErrors(line, changes, role);
  if (errors.discount && role !== 'controller') throw forbidden(`${errors.discount}.`);
  for (const [field, message] of Object.entries(errors)) throw invalidField(field, message);

  const changed = changedLine(line, changes);
  const rows = await work.db.selectFrom('quoteLines').selectAll().where('jobId', '=', jobId).execute();
  const others = rows.filter(({ id }) => id !== line.id).map(toQuoteLine);
  const hasChosen = others.some(
    (other) =>
      other.vhcItemId === line.vhcItemId && other.offeredAs === 'choice' && other.decision === 'approved',
  );
  if (hasChosen && [line, changed].some(({ offeredAs }) => offeredAs === 'choice')) {
    throw conflict(
      'choice_made',
      'The customer has made their choice for this item. A controller can amend it.',
    );
  }
  const stored = rows.find(({ id }) => id === line.id);
  const grows = !stored || toMinor(changed.priceTotal) > stored.priceTotal;
  if (grows && linesTotal([...others, changed]) > MOST_MONEY) {
    throw conflict('quote_too_large', `A job's quote can come to ${toDecimal(MOST_MONEY)} at most.`);
  }
  // Saying that cheap work includes dear work would be a technician's way to cut a price.
  const added = changed.includes.filter((key) => !line.includes.includes(key));
  const dearer = others.find(
    (other) => added.includes(other.workKey ?? '') && unitPriceOf(other) > unitPriceOf(line),
  );
  if (dearer && role !== 'controller') {
    throw forbidden(`${dearer.name} costs more than ${line.name}, so only a controller can include it.`);
  }
  return changed;
}

/** Every line is added here. `price` gives the work for a quantity of one. */
export async function addLine(work: UserWork, line: NewLine, price: (job: JobRow) => Promise<PricedWork>) {
  const { db } = work;
  const { id, vhcItemId, menuItemId, replaces = [], shown, qty, offeredAs, discount } = line;
  const { job, item } = await lockItem(work, vhcItemId);
  const repeated = item.quoteLines.find((each) => each.id === id);
  if (repeated) return repeated;
  if (!isFinding(item.status)) {
    throw conflict('not_a_finding', `Mark ${item.label} as Recommended or Urgent before adding work.`);
  }
  const replaced = item.quoteLines.filter((each) => replaces.includes(each.id));
  if (item.quoteLines.length - replaced.length >= MAX_LINES) {
    throw conflict('too_many_lines', `An item can have ${MAX_LINES} lines at most.`);
  }
  await deleteLines(work, replaced);
  const alternative = item.quoteLines.find((each) => each.id === line.alternativeTo);
  if (alternative && offeredAs === 'choice') await changeLine(work, alternative.id, { offeredAs });

  const one = newLine({ id, vhcItemId, menuItemId }, await price(job));
  const priced = await checkedChange(work, job.id, one, { qty, offeredAs, discount });
  const differs = shown && toMinor(shown.priceTotal) !== unitPriceOf(priced);
  const row = await db
    .insertInto('quoteLines')
    .values(({ selectFrom }) => ({
      ...priced,
      ...termColumns(priced),
      jobId: job.id,
      position: selectFrom('quoteLines')
        .select(({ eb, fn }) => eb(fn.coalesce(fn.max('position'), eb.lit(0)), '+', 1).as('next'))
        .where('jobId', '=', job.id),
      priceShown: differs ? toMinor(shown.priceTotal) * priced.qty : null,
      tyre: priced.tyre && toJson(priced.tyre),
      needsParts: toFlag(priced.needsParts),
    }))
    .onConflict((existing) => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw conflict('id_used', 'That id belongs to another line.');
  await vhcEdited(work, job);
  return toQuoteLine(row);
}

export const quoteMenuItem = (
  work: UserWork,
  line: NewLine & { menuItemId: string },
  price = priceMenuItem,
) =>
  addLine(work, line, async (job) => {
    const menuItem = await findWork(work, line.menuItemId);
    if (!menuItem.active) throw conflict('off_menu', `${menuItem.name} is no longer on the menu.`);
    if (menuItem.priceOnRequest) {
      throw conflict('price_on_request', `${menuItem.name} has no set price. Ask for a price instead.`);
    }
    const { vehicle } = await presentJob(work, job);
    if (!fitsVehicle(vehicle)(menuItem)) {
      throw conflict('wrong_vehicle', `${menuItem.name} is not priced for this make, model and fuel.`);
    }
    return price(menuItem, work.dealership);
  });

export const quoteOneOff = (work: UserWork, line: OneOffLine & LineRequest) =>
  addLine(work, line, async () => priceOneOff(line, work.dealership));

export async function lockLine(work: UserWork, id: string) {
  const found = await work.db
    .selectFrom('quoteLines')
    .select('vhcItemId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!found) throw notFound('That line');
  const { job, item } = await lockItem(work, found.vhcItemId);
  const line = item.quoteLines.find((each) => each.id === id);
  if (!line) throw notFound('That line');
  return { job, line };
}

export async function changeLine(work: UserWork, id: string, changes: LineChanges): Promise<QuoteLine> {
  const { job, line } = await lockLine(work, id);
  refuseIfApproved(line);
  const changed = await checkedChange(work, job.id, line, changes);
  await work.db.updateTable('quoteLines').set(termColumns(changed)).where('id', '=', id).execute();
  if (!sameTerms(line, changed)) await vhcEdited(work, job);
  return changed;
}

export async function removeLine(work: UserWork, id: string) {
  const { job, line } = await lockLine(work, id);
  await deleteLines(work, [line]);
  await vhcEdited(work, job);
}
