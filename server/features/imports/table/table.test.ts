import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { UNCALCULATED } from '../cells/cell';
import { editedWorkbook } from '../testing/edited-workbook';
import { parseTable } from './parse-table';
import { readTable } from './read-table';
import { rowsOf } from './table';

const fields = [
  { field: 'partNumber', headings: ['Part No', 'Code'] },
  { field: 'description', headings: [] },
  { field: 'onHand', headings: ['Qty'], shows: 'decimalMark' },
  { field: 'counted', headings: [], shows: 'contraryDate' },
];
const request = (bytes, chosen = []) => ({
  bytes: Buffer.from(bytes),
  fields,
  chosen,
  calendar: { dateOrder: 'unset' },
});
const read = (...args) => parseTable(request(...args));
const rows = (table) => table.pages.flatMap(rowsOf);
const matched = (table) => table.columns.map(({ field }) => field);

const clean = 'Part No,Description,Qty\nA1,"Citroën filter, £5 – €6",2\nB2,,3\n';

test.each([
  ['UTF-8', clean],
  ['UTF-8 with a byte-order mark', `\ufeff${clean}`],
  ['UTF-16', encode(clean, 'utf16')],
  ['UTF-16 big-endian', encode(clean, 'utf16be', { addBOM: true })],
  ['Windows-1252', encode(clean, 'win1252')],
  ['decomposed accents', clean.normalize('NFD')],
  ['mixed line ends', clean.replace('\n', '\r\n').replace('2\n', '2\r')],
  ['semicolons', clean.replace(/,(?! )/g, ';')],
  ['tabs', clean.replace(/,(?! )/g, '\t')],
  ['bars', clean.replace(/,(?! )/g, '|')],
  ['spaces after separators', clean.replace(/,(?! )/g, ', ')],
  ['spaces around separators', clean.replace(/,(?! )/g, ' , ')],
])('%s gives the same table', async (_, bytes) => {
  const table = await read(bytes);
  expect(matched(table)).toEqual(['partNumber', 'description', 'onHand']);
  expect(rows(table)).toEqual([
    [2, ['A1', 'Citroën filter, £5 – €6', '2']],
    [3, ['B2', '', '3']],
  ]);
});

test('an accent far down a long file still decides its encoding', async () => {
  const text = `Code,Description\n${'A1,Oil filter element with seal\n'.repeat(9000)}Z9,Citroën\n`;
  for (const encoding of ['utf8', 'win1252']) {
    expect(rows(await read(encode(text, encoding))).at(-1)).toEqual([9002, ['Z9', 'Citroën']]);
  }
});

test("a report's furniture is skipped, and rows keep the numbers that a spreadsheet shows", async () => {
  const report =
    'Stock list\nCode,Leeds\n\nPART #,Description,Qty\n---,---,---\nA1,"Two\nlines",2\n,,\nPART #,Description,Qty\nTOTAL,17" wheel,3\nTotal,,5\n';
  expect(rows(await read(report))).toEqual([
    [6, ['A1', 'Two\nlines', '2']],
    [9, ['TOTAL', '17" wheel', '3']],
  ]);
});

test('quotation marks inside a value are part of it', async () => {
  expect(rows(await read('Code,Description\nA1,17" wheel\nB2,"Sport" mat\n'))).toEqual([
    [2, ['A1', '17" wheel']],
    [3, ['B2', '"Sport" mat']],
  ]);
});

test('the better heading wins a field, and a chosen heading beats both', async () => {
  const file = 'Code,part_number,Bestand\nx,A1,2\n';
  expect(matched(await read(file))).toEqual([null, 'partNumber', null]);
  const chosen = [
    ['CODE', 'partNumber'],
    ['bestand', 'onHand'],
  ];
  expect(matched(await read(file, chosen))).toEqual(['partNumber', null, 'onHand']);
});

test.each([
  ['Code;Qty\nA;1,250\nB;2,5', { decimalMark: ',' }],
  ['Code;Qty\nA;1,250\nB;2.5', { decimalMark: '.' }],
  ['Code;Qty\nA;1,250', { decimalMark: null }],
  ['Code,Qty\nA,"1,250"', { decimalMark: '.' }],
  ['Code,Counted\nA,2/3/27\nB,2/13/27', { contraryDate: '2/13/27' }],
])('%j shows its conventions', async (file, conventions) => {
  expect((await read(file)).conventions).toMatchObject(conventions);
});

test('a workbook is read in its own process, from whichever sheet has the table', async () => {
  const data = [
    ['Stock list'],
    [],
    [null, 'Code', 'Qty', 'Counted', 'At'],
    [
      null,
      'A1',
      1.25,
      { value: new Date('2027-02-03'), format: 'mm/dd/yyyy' },
      { value: 1.5 / 24, format: 'h:mm' },
    ],
  ];
  const bytes = await writeWorkbook([
    { data: [['Read me']], sheet: 'Notes' },
    { data, sheet: 'Stock' },
  ]).toBuffer();
  expect(rows(await readTable(request(bytes)))).toEqual([[4, ['', 'A1', 1.25, '2027-02-03 00:00', '1:30']]]);
});

test.each([
  ['<c r="B2" t="e"><v>#N/A</v></c>', '#N/A'],
  ['<c r="B2"><f>3+4</f></c>', UNCALCULATED],
  ['<c r="B2" t="n"><f>3+4</f><v></v></c>', UNCALCULATED],
  ['<c r="B2" t="str"><f t="shared" si="0"/></c>', UNCALCULATED],
  ['<c r="B2"><f>3+4</f><v /></c>', UNCALCULATED],
  ['<c r="B2"><f>3+4</f><v>7</v></c>', 7],
  ['<c r="B2" t="str"><f>""</f><v></v></c>', undefined],
])("a workbook's cell %s is %s", async (xml, value) => {
  const bytes = await editedWorkbook(
    [
      ['Code', 'Qty'],
      ['A1', 7],
    ],
    'worksheets/sheet1',
    /<c r="B2".*?<\/c>/,
    xml,
  );
  expect(rows(await read(bytes))[0][1][1] || undefined).toBe(value);
});

test.each(['1', 'true'])('a workbook with date1904="%s" gives the date that Excel shows', async (flag) => {
  const data = [
    ['Code', 'Counted'],
    ['A1', { value: 44_931, format: 'dd/mm/yyyy' }],
  ];
  const bytes = await editedWorkbook(
    data,
    'workbook',
    /<workbookPr[^>]*>/,
    `<workbookPr date1904="${flag}"/>`,
  );
  expect(rows(await read(bytes))).toEqual([[2, ['A1', '2027-01-06 00:00']]]);
});

test('dates that could be either way round get a note, unless one proves the order', async () => {
  expect((await read('Code,Counted\nA,2/3/2027')).notes).toEqual([
    'Dates are read day first, so "2/3/2027" is 2 Mar 2027.',
  ]);
  expect((await read('Code,Counted\nA,2/3/2027\nB,13/3/2027')).notes).toEqual([]);
});

function zipClaiming(size) {
  const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(400_000) }));
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['nothing', '', 'empty'],
  ['blank lines', '\n\n,,\n', 'empty'],
  ['an open quotation mark', 'Code,Description\nA1,Fine\nB2,"Cut sh', 'Row 3'],
  [
    'an old .xls workbook',
    Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]),
    'not a CSV file',
  ],
  ['another kind of archive', zipClaiming(400_000), 'not an .xlsx workbook'],
  ['a workbook that unpacks too far', zipClaiming(245_000_000), 'more than 100 MB'],
  [
    'a workbook with too many rows',
    zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from('<row></row>'.repeat(250_001)) }, { level: 0 }),
    'more than 250,000 rows',
  ],
  ['too many columns', `Code${',x'.repeat(200)}`, 'more than 200 columns'],
])('%s is refused with its cause', async (_, bytes, cause) => {
  await expect(read(bytes)).rejects.toThrow(cause);
});
