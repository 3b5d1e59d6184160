import { notCheckedReason, type ItemChanges, type NewFinding } from '../api/vhc';
import type { QuoteLine, VhcItem } from '../api/vhc-records';
import { termsOf } from '../quote/changes';
import { lowestReading, readingError } from './measurement';
import { hasApprovedWork, isFinding } from './findings';

export const ONE_OFF_GROUP = 'Other findings';

/** The reasons offered for "Not checked". The customer reads them. */
export const notCheckedReasons = [
  'Not fitted to this vehicle.',
  'The locking wheel nut key was not in the car.',
  'We could not reach it without removing other parts.',
  'The car was too full for us to reach it.',
];

/** Messages for the fields that cannot be changed in this way. Empty when the edit is sound. */
export function editErrors(item: VhcItem, changes: ItemChanges): Record<string, string> {
  const errors: Record<string, string> = {};
  const { gauge } = item;
  const measured = { value: [changes.value], readings: changes.readings ?? [] };
  for (const [field, readings] of Object.entries(measured)) {
    for (const reading of readings) {
      if (typeof reading !== 'number') continue;
      const error = gauge ? readingError(reading, gauge) : `${item.label} takes no measurement`;
      if (error) errors[field] = error;
    }
  }
  if (changes.readings && !gauge?.threeReadings)
    errors.readings = `${item.label} does not take three readings`;
  if (changes.label !== undefined && item.key !== null)
    errors.label = 'Only a one-off finding can be renamed';

  const { status, note } = editedItem(item, changes);
  if (changes.status && !isFinding(status) && hasApprovedWork(item)) {
    errors.status = 'The customer has approved work on this item. Ask a controller to cancel that first';
  }
  const reason = status === 'not_checked' && notCheckedReason.safeParse(note ?? '').error?.issues[0];
  if (reason) errors.note = reason.message;
  return errors;
}

/** Spells out what an edit implies, so that each field can then be set by itself. */
export function completeChanges(item: VhcItem, changes: ItemChanges) {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const complete: Partial<Pick<VhcItem, keyof ItemChanges | 'keptNote'>> = Object.fromEntries(given);
  if (changes.note === '') complete.note = null;
  if (changes.readings) complete.value = lowestReading(changes.readings);
  else if (changes.value !== undefined) complete.readings = null;
  // A good reading cannot undo an approval, but it is still the reading.
  const measured = complete.value !== undefined;
  if (measured && complete.status && !isFinding(complete.status) && hasApprovedWork(item))
    delete complete.status;

  // The reason for not checking stands in for the note, and would be wrong on a checked item.
  const [wasSkipped, isSkipped] = [item.status, complete.status ?? item.status].map(
    (status) => status === 'not_checked',
  );
  if (isSkipped && !wasSkipped) complete.keptNote = item.note;
  if (wasSkipped && !isSkipped) {
    complete.keptNote = null;
    if (changes.note === undefined) complete.note = item.keptNote;
  }
  return complete;
}

export const editedItem = (item: VhcItem, changes: ItemChanges): VhcItem => ({
  ...item,
  ...completeChanges(item, changes),
});

export const withLines = (item: VhcItem, quoteLines: QuoteLine[]): VhcItem => ({
  ...item,
  quoteLines,
  quoteLineIds: quoteLines.map((line) => line.id),
});

export const oneOffItem = (id: string, jobId: string, { label, status, note }: NewFinding): VhcItem => ({
  id,
  jobId,
  key: null,
  group: ONE_OFF_GROUP,
  label,
  status,
  note: note || null,
  keptNote: null,
  value: null,
  unit: null,
  gauge: null,
  readings: null,
  lastVisit: null,
  readyNotes: [],
  workKeywords: [],
  priceRequest: null,
  priceRequests: [],
  changedAfter: null,
  photoIds: [],
  quoteLineIds: [],
  quoteLines: [],
  customerDecision: 'pending',
});

/** Once the customer has answered, the finding is part of the record. */
export const canRemove = (item: VhcItem): boolean =>
  item.key === null && item.customerDecision === 'pending' && !hasApprovedWork(item);

const seenByCustomer = (item?: VhcItem) =>
  item && [item.label, item.status, item.note, item.value, ...item.quoteLines.map(termsOf)];

/** Whether the customer would notice the difference, in which case a review no longer holds. */
export const isVisibleEdit = (before: VhcItem | undefined, after: VhcItem): boolean =>
  before !== after && JSON.stringify(seenByCustomer(before)) !== JSON.stringify(seenByCustomer(after));
