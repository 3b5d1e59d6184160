import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatClipLength, formatSize, tidyFileName } from './limits';

test.each([
  ['C:\\Users\\sam\\Invoice 12.pdf', 'Invoice 12.pdf'],
  ['../../etc/passwd', 'passwd'],
  [' line\r\nbreak\0.pdf ', 'linebreak.pdf'],
  ['photo\u202efdp.exe', 'photofdp.exe'],
  ['Zoë’s 🚗.png', 'Zoë’s 🚗.png'],
])('tidies the file name %j', (given, tidied) => expect(tidyFileName(given)).toBe(tidied));

test('keeps any name short and well formed, with its extension, and the same when tidied again', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (stem) => {
      const name = tidyFileName(`${stem}.pdf`);
      expect([...name].length).toBeLessThanOrEqual(120);
      expect([name.isWellFormed(), name.endsWith('.pdf'), tidyFileName(name)]).toEqual([true, true, name]);
    }),
    { seed: 1 },
  );
});

test('words lengths and sizes', () => {
  expect([0, 0.4, 59.9, 60, 180].map(formatClipLength)).toEqual(['0:00', '0:01', '0:59', '1:00', '3:00']);
  expect([1, 2048, 20 * 2 ** 20].map(formatSize)).toEqual(['1 KB', '2 KB', '20.0 MB']);
});
