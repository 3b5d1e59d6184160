import { clientId } from '@workshop/core/api/fields';
import { menuItemFields, type MenuItem, type MenuItemFields } from '@workshop/core/api/menu';
import { allIncluded } from '@workshop/core/quote/included';
import { toDecimal, toMinor } from '@workshop/core/quote/money';
import { fromJson, toFlag, toJson } from '../../platform/database/columns';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';

type MenuRow = Tables['menuItems'];

const toMenuItem = (row: MenuRow): MenuItem => ({
  ...row,
  makes: fromJson(row.makes),
  models: fromJson(row.models),
  fuels: fromJson(row.fuels),
  includes: fromJson(row.includes),
  oncePerJob: row.oncePerJob === 1,
  partsPrice: toDecimal(row.partsPrice),
  labourPrice: toDecimal(row.labourPrice),
  priceOnRequest: row.priceOnRequest === 1,
  outsideVat: row.outsideVat === 1,
  active: row.active === 1,
});

export const toMenuRow = (item: MenuItem): MenuRow => ({
  ...item,
  makes: toJson(item.makes),
  models: toJson(item.models),
  fuels: toJson(item.fuels),
  includes: toJson(item.includes),
  oncePerJob: toFlag(item.oncePerJob),
  partsPrice: toMinor(item.partsPrice),
  labourPrice: toMinor(item.labourPrice),
  priceOnRequest: toFlag(item.priceOnRequest),
  outsideVat: toFlag(item.outsideVat),
  active: toFlag(item.active),
});

const ourMenu = ({ db, dealership }: Work) =>
  db.selectFrom('menuItems').selectAll().where('dealershipId', '=', dealership.id);

// Sorted here, because the two databases order text differently.
const byName = new Intl.Collator('en-GB', { numeric: true });

export async function listMenu(work: Work): Promise<MenuItem[]> {
  const rows = await ourMenu(work).execute();
  return rows.map(toMenuItem).sort((a, b) => byName.compare(a.name, b.name));
}

async function findMenuItem(work: Work, id: string): Promise<MenuItem> {
  const row = await ourMenu(work).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('That menu item');
  return toMenuItem(row);
}

/** By id, what each item says that it includes. */
export async function includesOnMenu(work: Work): Promise<Map<string, string[]>> {
  const rows = await ourMenu(work).clearSelect().select(['id', 'includes']).execute();
  return new Map(rows.map(({ id, includes }) => [id, fromJson(includes)]));
}

/** A menu item as it is quoted, naming all that it includes, however indirectly. */
export async function findWork(work: Work, id: string): Promise<MenuItem> {
  const item = await findMenuItem(work, id);
  if (item.includes.length === 0) return item;
  return { ...item, includes: allIncluded(item.includes, await includesOnMenu(work)) };
}

async function checkIncludes(work: Work, id: string, includes: string[]) {
  const menu = await includesOnMenu(work);
  if (!includes.every((each) => menu.has(each))) throw invalidField('includes', 'Choose items from the menu');
  if (allIncluded(includes, menu).includes(id)) {
    throw invalidField('includes', 'An item cannot include itself, or work that includes it');
  }
}

export const MENU_ITEM_DEFAULTS = {
  makes: [],
  models: [],
  fuels: [],
  includes: [],
  oncePerJob: false,
  priceOnRequest: false,
  outsideVat: false,
  active: true,
} satisfies Partial<MenuItemFields>;

async function createMenuItem(work: Work, id: string, given: Partial<MenuItemFields>): Promise<MenuItem> {
  const taken = await work.db.selectFrom('menuItems').select('id').where('id', '=', id).executeTakeFirst();
  if (taken || given.name === undefined || !clientId.safeParse(id).success) throw notFound('That menu item');
  const fields = menuItemFields.safeParse({
    ...MENU_ITEM_DEFAULTS,
    ...(given.priceOnRequest && { labourMinutes: 0, partsPrice: '0', labourPrice: '0' }),
    ...given,
  });
  if (!fields.success) {
    throw invalidField(
      String(fields.error.issues[0]?.path[0]),
      'A new item needs its minutes and both prices',
    );
  }
  const item = { ...fields.data, id, dealershipId: work.dealership.id };
  const added = await work.db
    .insertInto('menuItems')
    .values(toMenuRow(item))
    .onConflict((existing) => existing.doNothing())
    .executeTakeFirstOrThrow();
  if (!added.numInsertedOrUpdatedRows) throw conflict('id_used', 'That item has just been made. Try again.');
  return findMenuItem(work, id);
}

export async function saveMenuItem(
  work: Work,
  id: string,
  given: Partial<MenuItemFields>,
): Promise<MenuItem> {
  work.changed('menu');
  if (given.includes?.length) await checkIncludes(work, id, given.includes);
  const locked = await work.db
    .selectFrom('menuItems')
    .selectAll()
    .where('id', '=', id)
    .where('dealershipId', '=', work.dealership.id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!locked) return createMenuItem(work, id, given);
  const row = toMenuRow({ ...toMenuItem(locked), ...given });
  if (locked.priceOnRequest && !row.priceOnRequest && !(given.partsPrice && given.labourPrice)) {
    throw invalidField(
      given.partsPrice ? 'labourPrice' : 'partsPrice',
      'Give both prices, now that this item has a set price',
    );
  }
  await work.db.updateTable('menuItems').set(row).where('id', '=', id).execute();
  return toMenuItem(row);
}
