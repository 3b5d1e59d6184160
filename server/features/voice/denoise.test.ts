import { expect, test } from 'vitest';
import { seededRandom } from '../../testing/random';
import { denoise } from './denoise';
import { withSilence, workshopNoise } from './testing/speech';
import { RATE } from './tools';

const tone = Float32Array.from({ length: RATE }, (_, index) => 8000 * Math.sin(index / 3));
const wanted = withSilence(tone, 0.5, 0.5);
const errorIn = (sound) => wanted.reduce((sum, sample, index) => sum + (sample - sound[index]) ** 2, 0);

test('most of the noise goes and the sound stays, even when the recorder starts late', () => {
  const noise = workshopNoise(wanted.length, seededRandom(1)).fill(0, 0, RATE / 4);
  const noisy = Int16Array.from(wanted, (sample, index) => sample + 1000 * noise[index]);
  expect(errorIn(denoise(noisy))).toBeLessThan(errorIn(noisy) / 4);
});

test.each([0, 100, RATE])('%i samples of silence come back as they were', (length) => {
  expect(denoise(new Int16Array(length))).toEqual(new Int16Array(length));
});
