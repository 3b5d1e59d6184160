import { newRequest } from '@workshop/core/quote/price-request';
import { aLine, anItem } from '@workshop/core/testing/vhc';
import { expect, it } from 'vitest';
import { newsForController, newsForTechnician } from './news';

const vhc = (report, item = anItem()) => ({
  report: { state: 'ready', sendBackNote: null, ...report },
  reports: [{ findings: [], ...report }],
  items: [item],
});
const told = (before, after) => newsForTechnician(before, after, 'AB12 CDE')?.message;

it('tells a technician of what the controller did, once', () => {
  const back = vhc({ state: 'draft', sendBackNote: 'Add a photo' });
  expect(told(vhc(), back)).toBe('AB12 CDE was sent back: Add a photo');
  expect(told(back, back)).toBeUndefined();
  expect(told(vhc(), vhc({ state: 'reviewed' }))).toBe('AB12 CDE is reviewed and ready to send');
});

it('tells a technician how a request was settled, and takes no other line for its price', () => {
  const withRequest = (fields, report = {}) => {
    const request = { ...newRequest('request', 'item', { note: 'Caliper' }), ...fields };
    return vhc(report, anItem({ priceRequests: [request], quoteLines: [aLine()] }));
  };
  const [asking, priced] = [withRequest({}), { state: 'priced', lineId: 'line' }];
  expect(told(vhc(), asking)).toBeUndefined();
  expect(told(asking, withRequest(priced))).toBe('AB12 CDE has its price for Caliper');
  expect(told(withRequest(priced), withRequest(priced))).toBeUndefined();
  expect(told(asking, withRequest(priced, { sentAt: '2027-02-03T09:00:00Z' }))).toContain('send again');
  expect(told(asking, withRequest({ state: 'dismissed', reason: 'Obsolete.' }))).toBe(
    'AB12 CDE gets no price for Caliper. Obsolete.',
  );
});

it('tells a controller of a hand-over or a price request, but not of their own rewording', () => {
  const queue = (state, ...priceRequests) => [
    { job: { id: 'job', vehicle: { registration: 'AB12CDE' } }, state, priceRequests, pricedByParts: [] },
  ];
  expect(newsForController([], queue('ready')).message).toBe('AB12 CDE is ready for review');
  expect(newsForController(queue('ready'), queue('ready', 'Caliper')).message).toBe(
    'AB12 CDE needs a price: Caliper',
  );
  const answered = [{ ...queue('ready', 'Caliper')[0], pricedByParts: ['Caliper'] }];
  expect(newsForController(queue('ready', 'Caliper'), answered).message).toBe(
    'AB12 CDE has a parts price to accept: Caliper',
  );
  expect(newsForController(queue('reviewed'), queue('ready'))).toBeUndefined();
});
