import { expect, test } from 'vitest';
import { customerRedactor, redactorFor } from './redactor';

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
  ['Will O’Day-Ash rang. WILL COLLECTS', '# rang. # COLLECTS'],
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

test.each([
  [
    'Max',
    'Ford',
    'C-Max',
    'Max brings the Ford C-Max, or C MAX, and takes the S-Max',
    '# brings the Ford C-Max, or C MAX, and takes the S-Max',
  ],
  ['Zoë', 'Renault', 'Zoe R135', 'Zoe, ZOË and the Renault Zoe', '#, # and the Renault Zoe'],
  ['Zoe', 'Citroën', 'C3', 'Zoë’s Citroën', '#’s Citroën'],
  [
    'Mercedes',
    'Mercedes-Benz',
    'A 180',
    'Mercedes-Benz for Mercedes-ring first',
    'Mercedes-Benz for #-ring first',
  ],
  ['Jo Ford', 'Ford', 'Ka', 'Mrs Ford, Jo Ford, Ford Ka', 'Mrs #, #, Ford Ka'],
  ['Jo', '', '', 'Ring (01632) 960 111, +353 87 123 4567 or j@work.example', 'Ring #, # or #'],
  ['Jo', '', '', 'Fit 0 986 494 524 and 0242235666, 2@45.00', 'Fit 0 986 494 524 and 0242235666, 2@45.00'],
])('erasing %s, who has a %s %s', (name, make, model, typed, redacted) => {
  const redactor = customerRedactor([name], { anyContact: true, cars: [{ make, model }] });
  expect(redactor.text(typed)).toBe(redacted.replaceAll('#', '[erased]'));
});
