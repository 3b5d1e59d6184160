import { SECOND } from '../time/calendar';

/** A part number without its spacing, punctuation or letter case: `1k0-698-151-a` → `1K0698151A`. */
export const partKey = (partNumber: string) => partNumber.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');

/** UPC, EAN and GS1 codes are one number with more or fewer leading zeros, so all are padded to 14 digits. */
export function barcodeKey(barcode: string): string {
  const key = partKey(barcode);
  return /^\d{8,14}$/.test(key) ? key.padStart(14, '0') : key;
}

interface Reading {
  by: 'barcode' | 'partNumber';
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

export function matchScan<Item extends { partNumber: string; barcode: string | null }>(
  scanned: string,
  items: readonly Item[],
) {
  for (const { by, key } of readingsOf(scanned)) {
    const match = items.find(
      (item) => key === (by === 'barcode' ? barcodeKey(item.barcode ?? '') : partKey(item.partNumber)),
    );
    if (match) return match;
  }
  return undefined;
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
