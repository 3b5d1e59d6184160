import { hash } from 'node:crypto';
import { fromJson, toFlag, toJson, type Json } from '../../../platform/database/columns';
import type { Tables } from '../../../platform/tables';
import { plain, type CellReader } from '../cells/cell';
import { text, yesOrNo } from '../cells/words';
import type { Fields, Kind } from '../kind';
import { into, saveAll } from './bulk';
import { hoursField, minutesField, moneyField } from './common-fields';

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
  },
  labourHours: {
    ...hoursField,
    label: 'Labour hours',
    headings: ['Labour Hrs', 'Labor Hours', 'Hours', 'Hrs', 'Time Hrs'],
    insteadOf: 'labourMinutes',
  },
  partsPrice: {
    ...moneyField,
    label: 'Parts price',
    headings: ['Parts £', 'Part Price', 'Parts Total', 'Parts Value', 'Parts'],
    required: true,
  },
  labourPrice: {
    ...moneyField,
    label: 'Labour price',
    headings: ['Labour £', 'Labor Price', 'Labour Total', 'Labour Value', 'Labour Charge'],
    required: true,
  },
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
type Values = Partial<Omit<MenuRow, 'id' | 'dealershipId'>>;

const EVERY = toJson<string[]>([]);

/** The same work is priced apart for different vehicles, so those are part of an item's name. */
function keyOf({ name = '', makes = EVERY, models = EVERY }: Values): string {
  const parts = [plain(name), ...[makes, models].map((list) => fromJson(list).map(plain).sort())];
  return hash('sha1', JSON.stringify(parts));
}

const flag = (value: boolean | null | undefined) => (typeof value === 'boolean' ? toFlag(value) : undefined);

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
        const items = new Map<string, Values>(found.map((item) => [item.id, item]));
        const plans = entries.map(({ key, values, changed, incomplete }) => {
          const id = idOf(key);
          const existing = items.get(id);
          if (existing) return { existing, row: { ...existing, ...changed } };
          return (
            incomplete ?? {
              existing,
              row: { id, dealershipId: dealership.id, outsideVat: 0, active: 1, ...values } as Values,
            }
          );
        });
        return saveAll(plans, into(work, 'menuItems', ['id']));
      },
    };
  },
};
