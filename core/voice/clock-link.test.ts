import { expect, test } from 'vitest';
import { wordsOfLink } from './clock-link';

test.each([
  ['workshop-technician://clock/next', 'clock on next job'],
  ['workshop-technician://clock/off/', 'clock off'],
  ['https://workshop.example/app/clock/pause', 'pause'],
  ['workshop-technician://clock/pause?from=siri&reason=awaiting_parts', 'pause awaiting parts'],
  ['workshop-technician://clock/pause?reason=bored', 'pause'],
  ['workshop-technician://clock/office', undefined],
  ['https://workshop.example/app/jobs/1?back=/app/clock/off', undefined],
])('%s stands for %s', (url, words) => expect(wordsOfLink(url)).toBe(words));
