import { describe, expect, test } from 'vitest';
import { aLine, anItem, tread } from '../testing/vhc';
import { editedItem, editErrors } from './edits';

const tyre = anItem({ label: 'Tyre', gauge: tread, readings: [4, 5, 6], value: 4, note: 'Cracked' });

describe('an edit', () => {
  test('changes only the fields that it carries', () => {
    expect(editedItem(tyre, { status: 'ok', note: undefined })).toEqual({ ...tyre, status: 'ok' });
  });

  test('keeps the value and the three readings in step', () => {
    expect(editedItem(tyre, { readings: [4, 1.5, null] }).value).toBe(1.5);
    expect(editedItem(tyre, { readings: [null, null, null] }).value).toBeNull();
    expect(editedItem(tyre, { value: 2 })).toMatchObject({ value: 2, readings: null });
  });

  test('drops the reason for not checking once the item is checked', () => {
    const skipped = anItem({ status: 'not_checked', note: 'No key' });
    expect(editedItem(skipped, { status: 'ok' }).note).toBeNull();
    expect(editedItem(skipped, { status: 'urgent', note: 'Worn' }).note).toBe('Worn');
  });

  test('brings back the note that the reason took the place of', () => {
    const skipped = editedItem(tyre, { status: 'not_checked', note: 'No key' });
    expect(editedItem(editedItem(skipped, { note: 'Too full' }), { status: 'urgent' })).toEqual(tyre);
  });

  test('keeps a good reading on approved work, which stays a finding', () => {
    const approved = { ...tyre, quoteLines: [aLine({ decision: 'approved' })] };
    const changes = { readings: [8, 8, 8], status: 'ok' };
    expect(editErrors(approved, changes)).toEqual({});
    expect(editedItem(approved, changes)).toMatchObject({ value: 8, status: 'urgent' });
  });

  test.each([
    [tyre, { value: 25 }, 'value'],
    [tyre, { readings: [1, -1, 1] }, 'readings'],
    [anItem(), { value: 2 }, 'value'],
    [anItem(), { readings: [null, null, null] }, 'readings'],
    [anItem(), { status: 'not_checked' }, 'note'],
    [anItem({ status: 'not_checked', note: 'No key' }), { note: '' }, 'note'],
    [anItem(), { label: 'Renamed' }, 'label'],
    [anItem({ quoteLines: [aLine({ decision: 'approved' })] }), { status: 'ok' }, 'status'],
  ])('is refused by field (%#)', (item, changes, field) => {
    expect(Object.keys(editErrors(item, changes))).toEqual([field]);
  });

  test('is accepted when it is sound', () => {
    expect(editErrors(tyre, { readings: [0, null, 20], status: 'not_checked' })).toEqual({});
    expect(editErrors(anItem(), { value: null })).toEqual({});
  });
});
