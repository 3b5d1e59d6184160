import { expect, test } from 'vitest';
import { redactorFor } from './redactor';

const { text, json, clues } = redactorFor(
  {
    names: ['Will', 'Will O’Neil (Jr.)', 'urgent', '7'],
    emails: ['will+car@mail.example'],
    phones: ['07700900123'],
  },
  '#',
);

test.each([
  ['Told Will that it will pass', 'Told # that it will pass'],
  ['WILL, not William', '#, not William'],
  ['Signed by will  o’neil (jr.) today', 'Signed by # today'],
  ['Write to Will+Car@Mail.example.', 'Write to #.'],
  ['Ring 07700 900123 or +44 (0)7700 900-123 or +447700900123', 'Ring # or # or #'],
  ['Part 107700900123, 7 mm', 'Part 107700900123, 7 mm'],
])('%s becomes %s', (typed, redacted) => {
  expect(text(typed)).toBe(redacted);
  if (typed !== redacted) expect(clues.some((clue) => typed.toLowerCase().includes(clue))).toBe(true);
});

test('JSON keeps its keys, statuses and amounts, whatever name the customer typed', () => {
  const stored = { Will: 7, status: 'urgent', price: '7.00', confirmedName: 'urgent', notes: ['Ask\nWill'] };
  expect(JSON.parse(json(JSON.stringify(stored)))).toEqual({
    ...stored,
    confirmedName: '#',
    notes: ['Ask\n#'],
  });
});
