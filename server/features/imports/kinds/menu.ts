import { hash } from 'node:crypto';
import { fromJson, toFlag, toJson, type Json } from '../../../platform/database/columns';
import type { Tables } from '../../../platform/tables';
import { plain, type CellReader } from '../cells/cell';
import { text, yesOrNo } from '../cells/words';
import { Problem, type Entry, type Fields, type Kind } from '../kind';
import { into, saveAll } from './bulk';
import { hoursField, minutesField } from './common-fields';
import { priceFields, pricingFor, type Prices } from './menu-prices';

const names: CellReader<Json<string[]>> = (cell, context) => {
  const list = text(1000)(cell, context)
    .split(/[,;|/\n]/)
    .map((name) => name.trim());
  return toJson(list.filter((name) => !/^(\*|-|any|all( makes| models)?)?$/i.test(name)));
};

const fields = {
  name: {
    label: 'Name',
    read: text(200),
    headings: ['Menu Item', 'Menu Name', 'Menu Description', 'Description', 'Item', 'Operation', 'Work'],
    example: 'Front brake pads, fitted',
    identifies: true,
  },
  makes: {
    label: 'Makes',
    read: names,
    headings: ['Make', 'Manufacturer', 'Franchise'],
    example: 'Ford, Kia',
    strict: true,
  },
  models: { label: 'Models', read: names, headings: ['Model'], example: 'Focus, Ceed', strict: true },
  labourMinutes: {
    ...minutesField,
    label: 'Labour minutes',
    headings: ['Labour Mins', 'Labor Minutes', 'Minutes', 'Mins', 'Time Mins'],
    required: true,
    unless: 'price',
  },
  labourHours: {
    ...hoursField,
    label: 'Labour hours',
    headings: ['Labour Hrs', 'Labor Hours', 'Hours', 'Hrs', 'Time Hrs'],
    insteadOf: 'labourMinutes',
  },
  ...priceFields,
  outsideVat: {
    label: 'Outside VAT',
    read: yesOrNo,
    headings: ['VAT Exempt', 'No VAT'],
    example: 'no',
    strict: true,
  },
  active: { label: 'Active', read: yesOrNo, headings: ['Enabled', 'In Use'], example: 'yes', strict: true },
} satisfies Fields;

type MenuRow = Tables['menuItems'];
type Details = Partial<
  Pick<MenuRow, 'name' | 'makes' | 'models' | 'labourMinutes' | 'outsideVat' | 'active'>
>;
type Values = Details & Prices;

const EVERY = toJson<string[]>([]);

/** The same work is priced apart for different vehicles, so those are part of an item's name. */
function keyOf({ name = '', makes = EVERY, models = EVERY }: Details): string {
  const parts = [plain(name), ...[makes, models].map((list) => fromJson(list).map(plain).sort())];
  return hash('sha1', JSON.stringify(parts));
}

const flag = (value: boolean | null | undefined) => (typeof value === 'boolean' ? toFlag(value) : undefined);

function planFor(
  entry: Entry<Values>,
  existing: MenuRow | undefined,
  ids: Pick<MenuRow, 'id' | 'dealershipId'>,
) {
  const pricing = pricingFor(entry, existing);
  if (pricing instanceof Problem) return pricing;
  const { price, ...given } = existing ? entry.changed : entry.values;
  const { partsPrice, labourPrice, priceOnRequest } = pricing;
  if (!existing && given.labourMinutes === undefined && !priceOnRequest) {
    if (!price) return new Problem('labourMinutes', 'Labour minutes is missing.');
    entry.note?.('price', 'No labour time is given, so approving this work adds no time to the job.');
  }
  const blank = {
    ...ids,
    name: '',
    makes: EVERY,
    models: EVERY,
    fuels: toJson([]),
    includes: toJson([]),
    oncePerJob: 0,
    labourMinutes: 0,
    outsideVat: 0,
    active: 1,
  } as const;
  return { existing, row: { ...(existing ?? blank), ...given, partsPrice, labourPrice, priceOnRequest } };
}

export const menu: Kind<typeof fields, Values> = {
  fields,
  batchRows: 250,
  async begin({ db, dealership }) {
    const present = await db
      .selectFrom('menuItems')
      .select(['id', 'name', 'makes', 'models'])
      .where('dealershipId', '=', dealership.id)
      .orderBy('active')
      .execute();
    const idsByKey = new Map(present.map((item) => [keyOf(item), item.id]));
    // An id made from the key still finds an imported item after it has been renamed in Admin.
    const idOf = (key: string) => idsByKey.get(key) ?? hash('sha1', dealership.id + key).slice(0, 32);

    return {
      identify({ makes, models, outsideVat, active, ...rest }) {
        const values = {
          ...rest,
          makes: makes ?? EVERY,
          models: models ?? EVERY,
          outsideVat: flag(outsideVat),
          active: flag(active),
        };
        return { key: keyOf(values), values };
      },
      async save(work, entries) {
        const ids = entries.map(({ key }) => idOf(key));
        const found = await work.db.selectFrom('menuItems').selectAll().where('id', 'in', ids).execute();
        const items = new Map(found.map((item) => [item.id, item]));
        const plans = entries.map((entry) => {
          const id = idOf(entry.key);
          return planFor(entry, items.get(id), { id, dealershipId: dealership.id });
        });
        return saveAll(plans, into(work, 'menuItems', ['id']));
      },
    };
  },
};
