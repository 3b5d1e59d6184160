import { expect, test } from 'vitest';
import { sendBlocker, stateAfterEdit } from './review';

test.each([
  ['unset', 'reviewed', 'technician', false, 'Set all items'],
  ['not_checked', 'draft', 'technician', false, null],
  ['ok', 'ready', 'technician', true, 'A controller must review it first'],
  ['ok', 'reviewed', 'technician', true, null],
  ['ok', 'draft', 'controller', false, 'Mark it reviewed first'],
  ['ok', 'reviewed', 'controller', false, null],
])('an item %s, a report %s, a %s, review required %s: %s', (status, state, role, requireReview, blocker) => {
  expect(sendBlocker({ items: [{ status: 'urgent' }, { status }], state, role, requireReview })).toBe(
    blocker,
  );
});

test('needs a new review after an edit', () => {
  expect(stateAfterEdit('reviewed', true)).toBe('ready');
  expect(stateAfterEdit('ready', false)).toBe('draft');
  expect(stateAfterEdit('draft', true)).toBe('draft');
  expect(stateAfterEdit('sent', false)).toBe('sent');
});
