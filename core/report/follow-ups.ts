import type { EarlierWork } from '../api/follow-ups';
import type { MenuItem } from '../api/menu';
import type { VhcItem } from '../api/vhc-records';
import { addDays, type Day } from '../time/calendar';
import type { Severity } from '../vhc/findings';
import { lineName } from './offer';

const DAYS_UNTIL_DUE: Record<Severity, number> = { urgent: 7, recommended: 60 };

export const usualDueDate = (status: Severity, offeredOn: Day): Day =>
  addDays(offeredOn, DAYS_UNTIL_DUE[status]);

const sameWords = (a: string, b: string) => a.trim().toLowerCase() === b.trim().toLowerCase();

type Named = Pick<VhcItem, 'key' | 'label'>;

/** Whether two visits' items are the same part of the car. A one-off finding has only its name to go by. */
export const isSameItem = (a: Named, b: Named) =>
  (a.key !== null && a.key === b.key) || sameWords(a.label, b.label);

/** Today's menu items for earlier work, and the names of lines that the vehicle's menu no longer prices. */
export function requote({ lines }: Pick<EarlierWork, 'lines'>, menu: readonly MenuItem[]) {
  const found = lines.map(({ name, menuItemId, qty = 1 }) => {
    const work = menu.find(({ id }) => id === menuItemId) ?? menu.find((item) => sameWords(item.name, name));
    return work && !work.priceOnRequest ? { work, qty: work.oncePerJob ? 1 : qty } : lineName({ name, qty });
  });
  return {
    priced: found.filter((line) => typeof line !== 'string'),
    offMenu: found.filter((line) => typeof line === 'string'),
  };
}
