import { aLine, anItem } from '@workshop/core/testing/vhc';
import { withLines } from '@workshop/core/vhc/edits';
import { expect, it } from 'vitest';
import { newsForController, newsForTechnician } from './news';

const vhc = (report, item = anItem()) => ({
  report: { state: 'ready', sendBackNote: null, ...report },
  items: [item],
});
const told = (before, after) => newsForTechnician(before, after, 'AB12 CDE')?.message;

it('tells a technician of what the controller did, once', () => {
  const back = vhc({ state: 'draft', sendBackNote: 'Add a photo' });
  const asking = vhc({}, anItem({ priceRequest: 'Caliper' }));
  expect(told(vhc(), back)).toBe('AB12 CDE was sent back: Add a photo');
  expect(told(back, back)).toBeUndefined();
  expect(told(vhc(), vhc({ state: 'reviewed' }))).toBe('AB12 CDE is reviewed and ready to send');
  expect(told(asking, vhc({}, withLines(anItem(), [aLine()])))).toBe(
    'AB12 CDE has its price for Front brake pads',
  );
  expect(told(asking, vhc())).toBeUndefined();
});

it('tells a controller of a hand-over or a price request, but not of their own rewording', () => {
  const queue = (state, ...priceRequests) => [
    { job: { id: 'job', vehicle: { registration: 'AB12CDE' } }, state, priceRequests },
  ];
  expect(newsForController([], queue('ready')).message).toBe('AB12 CDE is ready for review');
  expect(newsForController(queue('ready'), queue('ready', 'Caliper')).message).toBe(
    'AB12 CDE needs a price: Caliper',
  );
  expect(newsForController(queue('reviewed'), queue('ready'))).toBeUndefined();
});
