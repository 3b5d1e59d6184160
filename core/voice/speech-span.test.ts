import { expect, test } from 'vitest';
import { hasFinishedSpeaking, LEVEL_STEP, speechSpan } from './speech-span';

/** Levels from pairs of milliseconds and decibels, with a little wobble. */
const levels = (...stretches) =>
  stretches.flatMap(([ms, level]) =>
    Array.from({ length: ms / LEVEL_STEP }, (_, step) => level + (step % 3)),
  );

/** The milliseconds after which a phone that hears these levels stops. */
const stopsAfter = (all) =>
  (all.findIndex((_, step) => hasFinishedSpeaking(all.slice(0, step + 1))) + 1) * LEVEL_STEP;

test.each([
  ['a quiet room', -65, -25],
  ['a loud workshop', -30, -16],
  ['a microphone that gates its noise', -160, -20],
])('in %s, recording stops 450 ms after the last word', (_, room, voice) => {
  const heard = levels([600, room], [1500, voice], [2000, room]);
  expect(speechSpan(heard)).toEqual({ start: 12, end: 42 });
  expect(stopsAfter(heard)).toBe(2550);
});

test('a breath between words does not stop it', () => {
  expect(stopsAfter(levels([300, -50], [700, -20], [350, -50], [900, -20], [1000, -50]))).toBe(2700);
});

test('speech that starts at once is found', () => {
  expect(stopsAfter(levels([1500, -20], [1000, -50]))).toBe(1950);
});

test.each([
  ['silence', levels([6000, -160])],
  ['steady noise, after a slow start', levels([300, -160], [6000, -30])],
  ['one clang', levels([500, -50], [150, -10], [6000, -50])],
])('%s is not speech, and is given five seconds', (_, heard) => {
  expect(speechSpan(heard)).toBeUndefined();
  expect(stopsAfter(heard)).toBe(5000);
});
