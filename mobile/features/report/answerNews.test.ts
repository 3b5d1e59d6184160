import { expect, test } from 'vitest';
import { answerNews } from './answerNews';

const pads = {
  reportId: 'first',
  jobId: 'job',
  firstName: 'Jo',
  approvedCount: 1,
  approved: '189.00',
  jobApproved: '189.00',
  minutes: 48,
  taken: ['Pads'],
  later: [],
};
const told = (before, after) => answerNews(before, after, (amount) => `£${amount}`).map(({ words }) => words);

test('a confirmation names what was taken, and what waits for another visit', () => {
  expect(told([], [{ ...pads, later: ['Premium tyre'] }])).toEqual([
    'Jo approved £189.00, adding 48 min: Pads. For another visit: Premium tyre',
  ]);
  expect(told([pads], [pads])).toEqual([]);
});

test('work that takes the place of earlier work is one message, and so is its cancellation', () => {
  const discs = { ...pads, reportId: 'second', approved: '389.00', minutes: 30, taken: ['Pads and discs'] };
  const both = [discs, { ...pads, approved: '0.00', taken: [] }];
  expect(told([pads], both)).toEqual(['Jo approved £389.00, adding 30 min: Pads and discs']);
  expect(told(both, [{ ...discs, approved: '0.00', taken: [] }, pads])).toEqual([
    'the approved work has changed to £189.00: Pads',
  ]);
});

test('an amendment to an answer that had dropped off the list is not told as a new answer', () => {
  expect(told([], [{ ...pads, amended: true }])).toEqual(['the approved work has changed to £189.00: Pads']);
});
