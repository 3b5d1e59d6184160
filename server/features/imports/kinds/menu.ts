import { hash } from 'node:crypto';
import { fuels, type Fuel } from '@workshop/core/api/vhc-template';
import { knownFuel } from '@workshop/core/vehicles/fuel';
import { fromJson, toFlag, toJson, type Json } from '../../../platform/database/columns';
import type { Tables } from '../../../platform/tables';
import { includesOnMenu } from '../../menu/menu';
import { CellError, plain, quoted, type CellReader } from '../cells/cell';
import { text, yesOrNo } from '../cells/words';
import { Problem, type Entry, type Fields, type Kind } from '../kind';
import { into, saveAll } from './bulk';
import { hoursField, minutesField } from './common-fields';
import { IncludedWork } from './menu-includes';
import { priceFields, pricingFor, type Prices } from './menu-prices';

const names: CellReader<Json<string[]>> = (cell, context) => {
  const list = text(1000)(cell, context)
    .split(/[,;|/\n]/)
    .map((name) => name.trim());
  return toJson(list.filter((name) => !/^(\*|-|any|all( makes| models)?)?$/i.test(name)));
};

/** "All" is every fuel, which overrules what the item's name suggests. */
const fuelNames: CellReader<Json<Fuel[]>> = (cell, context) => {
  const named = fromJson(names(cell, context))
    .flatMap((name) => name.split(/ (?:and|or|&) /i))
    .map((name) => {
      const fuel = knownFuel(name);
      if (!fuel) throw new CellError(`${quoted(name)} is not petrol, diesel, hybrid or electric.`);
      return fuel;
    });
  return toJson(
    plain(cell) === '-' ? [] : fuels.filter((fuel) => named.length === 0 || named.includes(fuel)),
  );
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
  fuels: {
    label: 'Fuels',
    read: fuelNames,
    headings: ['Fuel', 'Fuel Type', 'Fuel Types'],
    example: 'Petrol, Diesel, Hybrid, Electric',
  },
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
  includes: {
    label: 'Includes',
    read: text(2000),
    headings: ['Included Items', 'Included Work'],
    example: '-',
  },
  oncePerJob: {
    label: 'Once per job',
    read: yesOrNo,
    headings: ['Once', 'Charge Once', 'Once Only'],
    example: 'yes',
  },
  active: { label: 'Active', read: yesOrNo, headings: ['Enabled', 'In Use'], example: 'yes', strict: true },
} satisfies Fields;

type MenuRow = Tables['menuItems'];
type Details = Partial<
  Pick<MenuRow, 'name' | 'makes' | 'models' | 'labourMinutes' | 'outsideVat' | 'active' | 'oncePerJob'>
>;
/** Null for a blank cell. */
type Lists = { [Name in 'fuels' | 'includes']?: MenuRow[Name] | null };
type Values = Details & Lists & Prices;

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
  const { price, fuels, includes, ...given } = existing ? entry.changed : entry.values;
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
  const base = existing ?? blank;
  const lists = {
    fuels: fuels === null ? blank.fuels : (fuels ?? base.fuels),
    includes: includes === null ? blank.includes : (includes ?? base.includes),
  };
  return { existing, row: { ...base, ...given, ...lists, partsPrice, labourPrice, priceOnRequest } };
}

export const menu: Kind<typeof fields, Values> = {
  fields,
  batchRows: 250,
  async begin(work) {
    const { db, dealership } = work;
    const present = await db
      .selectFrom('menuItems')
      .select(['id', 'name', 'makes', 'models'])
      .where('dealershipId', '=', dealership.id)
      .orderBy('active')
      .execute();
    const idsByKey = new Map(present.map((item) => [keyOf(item), item.id]));
    // An id made from the key still finds an imported item after it has been renamed in Admin.
    const idOf = (key: string) => idsByKey.get(key) ?? hash('sha1', dealership.id + key).slice(0, 32);
    const included = new IncludedWork(await includesOnMenu(work));
    for (const { name, id } of present) included.know(name, id);

    return {
      lookingAhead: {
        column: 'includes',
        by: ['name', 'makes', 'models'],
        see: ({ name, makes, models }) =>
          included.know(name, idOf(keyOf({ name, makes: makes ?? EVERY, models: models ?? EVERY }))),
      },
      identify({ makes, models, outsideVat, active, oncePerJob, includes: named, ...rest }, note) {
        const values = {
          ...rest,
          makes: makes ?? EVERY,
          models: models ?? EVERY,
          outsideVat: flag(outsideVat),
          active: flag(active),
          oncePerJob: flag(oncePerJob),
        };
        const key = keyOf(values);
        if (named === undefined) return { key, values };
        if (named === null || /^(-|none)$/i.test(named))
          return { key, values: { ...values, includes: null } };
        const ids = included.resolve(idOf(key), named, note);
        return { key, values: { ...values, includes: ids && toJson(ids) } };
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
