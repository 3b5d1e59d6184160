import type { OneOffLine, PricedWork } from '@workshop/core/api/vhc';
import type { QuoteLine } from '@workshop/core/api/vhc-records';
import { fitsVehicle } from '@workshop/core/quote/menu';
import { toMinor } from '@workshop/core/quote/money';
import { priceMenuItem, priceWork } from '@workshop/core/quote/lines';
import { isFinding } from '@workshop/core/vhc/findings';
import { toFlag } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict, notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import { presentJob } from '../jobs/read';
import { findMenuItem } from '../menu/menu';
import { vhcEdited } from '../inspection/edited';
import { lockItem } from '../inspection/items';
import { toQuoteLine } from '../vhc/queries';

const MAX_LINES = 20;

interface NewLine {
  id: string;
  vhcItemId: string;
  menuItemId?: string;
  replaces?: string[];
  shown?: Pick<PricedWork, 'priceTotal'>;
}

async function deleteLines({ db }: UserWork, lines: QuoteLine[]) {
  for (const { id, decision } of lines) {
    if (decision === 'approved') {
      throw conflict('line_approved', 'The customer has approved this work. A controller can cancel it.');
    }
    await db.deleteFrom('quoteLines').where('id', '=', id).execute();
  }
}

async function addLine(work: UserWork, line: NewLine, price: (job: JobRow) => Promise<PricedWork>) {
  const { db } = work;
  const { id, vhcItemId, menuItemId, replaces = [], shown } = line;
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

  const priced = await price(job);
  const priceTotal = toMinor(priced.priceTotal);
  const priceShown = shown && toMinor(shown.priceTotal);
  const row = await db
    .insertInto('quoteLines')
    .values(({ selectFrom }) => ({
      ...priced,
      id,
      jobId: job.id,
      vhcItemId,
      menuItemId,
      position: selectFrom('quoteLines')
        .select(({ eb, fn }) => eb(fn.coalesce(fn.max('position'), eb.lit(0)), '+', 1).as('next'))
        .where('jobId', '=', job.id),
      priceTotal,
      vat: toMinor(priced.vat),
      priceShown: priceShown === priceTotal ? null : priceShown,
      needsParts: toFlag(priced.needsParts),
    }))
    .onConflict((existing) => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw conflict('id_used', 'That id belongs to another line.');
  if (work.user.role === 'controller' && item.priceRequest !== null) {
    await db.updateTable('vhcItems').set({ priceRequest: null }).where('id', '=', vhcItemId).execute();
  }
  await vhcEdited(work, job);
  return toQuoteLine(row);
}

export const quoteMenuItem = (work: UserWork, line: NewLine & { menuItemId: string }) =>
  addLine(work, line, async (job) => {
    const menuItem = await findMenuItem(work, line.menuItemId);
    if (!menuItem.active) throw conflict('off_menu', `${menuItem.name} is no longer on the menu.`);
    if (menuItem.priceOnRequest) {
      throw conflict('price_on_request', `${menuItem.name} has no set price. Ask for a price instead.`);
    }
    const { vehicle } = await presentJob(work, job);
    if (!fitsVehicle(vehicle)(menuItem)) {
      throw conflict('wrong_vehicle', `${menuItem.name} is not priced for this make and model.`);
    }
    return priceMenuItem(menuItem, work.dealership);
  });

export const quoteOneOff = (work: UserWork, line: OneOffLine & Pick<NewLine, 'id' | 'vhcItemId'>) =>
  addLine(work, line, async () => priceWork(line, toMinor(line.price), work.dealership));

export async function removeLine(work: UserWork, id: string) {
  const found = await work.db
    .selectFrom('quoteLines')
    .select('vhcItemId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!found) throw notFound('That line');
  const { job, item } = await lockItem(work, found.vhcItemId);
  await deleteLines(
    work,
    item.quoteLines.filter((line) => line.id === id),
  );
  await vhcEdited(work, job);
}
