import { SECOND } from '../time/calendar';

/** Letters and digits alone, in capitals. Labels and people often leave out the rest, so codes are matched by this. */
export const bareKey = (code: string) => code.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');

const DIGITS_WITH_POINTS = /\d+(?:[.,]\d+)*|[^\d]+/g;
/** The points in `11.42.7.953.129` only space it out. One that stands alone among digits is a decimal point. */
const DECIMAL = /^\d+[.,]\d+$/;

/** What makes a part the same part: `1k0-698-151-a` → `1K0698151A`, but `F-7.5` → `F7.5`, which is not `F75`. */
export function partKey(partNumber: string): string {
  if (!/[.,]/.test(partNumber)) return bareKey(partNumber);
  return partNumber.replace(DIGITS_WITH_POINTS, (run) =>
    DECIMAL.test(run) ? run.replace(',', '.') : bareKey(run),
  );
}

/** UPC, EAN and GS1 codes are one number with more or fewer leading zeros, so all are padded to 14 digits. */
export function barcodeKey(barcode: string): string {
  const key = bareKey(barcode);
  return /^\d{8,14}$/.test(key) ? key.padStart(14, '0') : key;
}

export interface Reading {
  by: 'barcode' | 'partNumber';
  /** A `barcodeKey` or a `partKey`. */
  key: string;
}

const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const GS1_TRADE_ITEM = /(?:^\W?01\)?|\/01\/)(\d{14})/;
/** Motor-trade labels put `P` or `1P` before the part number. */
const PART_NUMBER_PREFIX = /^1?P/;

/** What a scanner's raw text may mean, most literal first, so that an exact match wins over a stripped prefix. */
export function readingsOf(scanned: string): Reading[] {
  const code = scanned.trim().replace(SYMBOLOGY_PREFIX, '');
  const labelFields = code.split(/\p{Cc}/u).map(partKey);
  const readings: Reading[] = [
    { by: 'barcode', key: barcodeKey(code) },
    { by: 'partNumber', key: partKey(code) },
    { by: 'barcode', key: GS1_TRADE_ITEM.exec(code)?.[1] ?? '' },
    ...labelFields
      .filter((field) => PART_NUMBER_PREFIX.test(field))
      .map((field): Reading => ({ by: 'partNumber', key: field.replace(PART_NUMBER_PREFIX, '') })),
  ];
  return readings.filter(({ key }) => key !== '');
}

interface Scannable {
  partNumber: string;
  barcode: string | null;
  onHand: number | null;
}

/** The order in which to offer the items that fit a reading: its exact spelling, then what is in stock. */
export function bestFirst<Item extends Scannable>({ key }: Reading, items: Item[]): Item[] {
  const rank = ({ partNumber, onHand }: Item) =>
    partKey(partNumber) === key ? 0 : (onHand ?? 0) > 0 ? 1 : 2;
  return [...items].sort((a, b) => rank(a) - rank(b) || a.partNumber.localeCompare(b.partNumber));
}

/** Every item that the scan's most literal reading fits, best first. */
export function matchScan<Item extends Scannable>(scanned: string, items: readonly Item[]): Item[] {
  for (const reading of readingsOf(scanned)) {
    const matches = items.filter(({ barcode, partNumber }) =>
      reading.by === 'barcode'
        ? barcodeKey(barcode ?? '') === reading.key
        : bareKey(partNumber) === bareKey(reading.key),
    );
    if (matches.length > 0) return bestFirst(reading, matches);
  }
  return [];
}

const OUT_OF_VIEW = 2 * SECOND;

/** A camera reports a code for as long as it sees it. This says whether a sighting is a new scan. */
export function createScanGate() {
  const lastSeen = new Map<string, number>();
  return (code: string, now: number): boolean => {
    const isNew = now - (lastSeen.get(code) ?? -Infinity) > OUT_OF_VIEW;
    lastSeen.set(code, now);
    return isNew;
  };
}
