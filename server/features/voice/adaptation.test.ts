import { expect, test } from 'vitest';
import { frequencyWarp } from './adaptation';
import { RATE } from './tools';

test.each([
  [0, 1],
  [90, 1],
  [160, 1.1],
  [250, 1.17],
])('a voice at %i Hz is warped by %f', (pitch, warp) => {
  const buzz = Int16Array.from({ length: RATE }, (_, index) => 8000 * (((index * pitch) / RATE) % 1) - 4000);
  expect(frequencyWarp(pitch ? buzz : buzz.fill(0), RATE)).toBeCloseTo(warp, 1);
});
