import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { transact } from '../../../platform/work';
import { test as base } from '../../../testing/fixtures';
import { readFeed } from '../../planner/feed';
import { editedWorkbook } from '../testing/edited-workbook';
import { sendFile } from '../testing/send-file';

const test = base.extend({
  shelf: async ({ server, controller, tech }, use) => {
    const params = { id: (await tech.job('1042')).id };
    await use({
      send: (...rows) =>
        sendFile(server, controller, 'stock', ['Part No,Description,Qty,Bin,Counted At', ...rows].join('\n')),
      onHand: async (barcode) => (await tech.call('findStockItem', { query: { barcode } })).onHand,
      readFeed: () =>
        transact(server.services, controller, (work) => readFeed(work, 'a key', { after: 0, limit: 100 })),
      async issue(partNumber) {
        const { id } = await tech.call('addPart', { params, body: { id: randomUUID(), partNumber, qty: 1 } });
        await tech.call('issuePart', { params: { id }, body: {} });
      },
    });
  },
});

test("a part's bins add up, and a row that is only repeated counts once", async ({ shelf }) => {
  const rows = [
    'OF-220,Filter,4,A1',
    'W1,Wiper,5,A1',
    'of 220,Filter,6,B2',
    'W1,Wiper,5,B2',
    'B1,Bulb,2',
    'B1,Bulb,2',
  ];
  expect(await shelf.send(...rows)).toMatchObject({
    created: 3,
    rejected: [],
    notes: [expect.stringMatching(/^Row 7, Qty: .*counted once/)],
  });
  expect(await Promise.all(['OF-220', 'W1', 'B1'].map(shelf.onHand))).toEqual([10, 10, 2]);
  expect(await shelf.send(...rows)).toMatchObject({ unchanged: 3 });

  expect(await shelf.send('OF-220,Filter,4,A1', 'OF-220,Filter,six,B2')).toMatchObject({ rejectedRows: 2 });
  expect(await shelf.onHand('OF-220')).toBe(10);

  const { notes } = await shelf.send('OF-220,Filter,,A1', 'OF-220,Filter,6,B2');
  expect([notes, await shelf.onHand('OF-220')]).toEqual([
    [expect.stringMatching(/^Row 2, Qty: This is blank/)],
    6,
  ]);
});

test('F-7.5 and F-75 are imported and issued apart', async ({ shelf }) => {
  const { created, rejected } = await shelf.send('F-7.5,Fuse,3', 'F-75,Maxi fuse,8', '#,None,1');
  expect([created, rejected]).toEqual([
    2,
    [{ row: 4, column: 'Part No', message: 'A part number needs a letter or a digit.' }],
  ]);
  await shelf.issue('F-7.5');
  expect([await shelf.onHand('F7.5'), await shelf.onHand('F75')]).toEqual([2, 8]);
});

test.for([
  ['the DMS cannot know of the issue', 2, () => ''],
  ['the feed was read', 3, async (shelf) => (await shelf.readFeed()) && ''],
  ['the issue was yesterday', 3, (_, clock) => (clock.advance(DAY), '')],
  ['it was counted after the issue', 3, (_, clock) => (clock.advance(HOUR), '03/02/2027 09:30')],
  ['it was counted before the issue', 2, () => '03/02/2027 08:30'],
])(
  '3 sent, one issued, and 3 sent again when %s gives %i',
  async ([, onHand, meanwhile], { shelf, server }) => {
    await shelf.send('Z1,Bulb,3');
    await shelf.issue('Z1');
    await shelf.send(`Z1,Bulb,3,,${await meanwhile(shelf, server.clock)}`);
    expect(await shelf.onHand('Z1')).toBe(onHand);
  },
);

test('an issue comes off a repeated figure once, and only while it is unread', async ({ shelf }) => {
  await shelf.send('Z1,Bulb,5');
  await shelf.issue('Z1');
  await shelf.readFeed();
  await shelf.issue('Z1');
  await shelf.send('Z1,Bulb,5');
  expect(await shelf.onHand('Z1')).toBe(4);
  await shelf.send('Z1,Bulb,3');
  await shelf.send('Z1,Bulb,3');
  expect(await shelf.onHand('Z1')).toBe(3);
});

test('a formula with no stored value is a problem on its cell', async ({ server, controller }) => {
  const data = [
    ['Part No', 'Description', 'Qty'],
    ['Z1', 'Bulb', 7],
  ];
  const file = await editedWorkbook(
    data,
    'worksheets/sheet1',
    /<c r="C2".*?<\/c>/,
    '<c r="C2"><f>3+4</f></c>',
  );
  expect((await sendFile(server, controller, 'stock', file)).rejected).toEqual([
    { row: 2, column: 'Qty', message: expect.stringContaining('formula has no stored value') },
  ]);
});
