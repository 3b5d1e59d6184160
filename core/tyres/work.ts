import type { Vehicle } from '../api/jobs';
import type { MenuItem } from '../api/menu';
import type { QuoteLine, VhcItem } from '../api/vhc-records';
import { menuFor } from '../quote/fitment';

const A_TYRE = /\b(t[yi]res?|puncture)\b|\b\d{3}\/\d\d ?Z?R ?\d\d/i;
const BESIDE_A_TYRE = /\bt[yi]res? (valves?|pressures?|sensors?|sealant|disposal|rotation|insurance)\b/i;

/** A tyre, or its repair. A menu does not say which of its items those are, so the name decides. */
export const isTyreWork = ({ tyre, name }: Pick<QuoteLine, 'tyre' | 'name'>) =>
  tyre !== null || A_TYRE.test(name.replace(BESIDE_A_TYRE, ''));

const ALIGNMENT = /^((four|two|[24]|front|full|laser|wheels?)\W*)*(alignment|tracking|geometry)\b/i;
const NO_ADJUSTMENT = /\b(check|device|system|unit)\b(?!.*adjust)/i;

export const isAlignment = ({ name }: { name: string }) => ALIGNMENT.test(name) && !NO_ADJUSTMENT.test(name);

/** The alignment to offer with tyres: of all four wheels, where the menu has that for this vehicle. */
export function alignmentFor(menu: readonly MenuItem[], vehicle: Vehicle): MenuItem | undefined {
  const found = menuFor(vehicle, menu).filter((item) => isAlignment(item) && !item.priceOnRequest);
  return found.find(({ name }) => /\b(four|4)\W*wheel/i.test(name)) ?? found[0];
}

/** The customer has agreed what is to be done about this tyre. */
export const isSettled = ({ quoteLines }: VhcItem) =>
  quoteLines.some(
    (line) => line.decision === 'approved' && (line.offeredAs === 'choice' || isTyreWork(line)),
  );

/** What was quoted for a wheel by other means than "Quote tyres". */
export const otherWork = ({ quoteLines }: VhcItem) =>
  quoteLines.filter((line) => !line.tyre && !isAlignment(line));
