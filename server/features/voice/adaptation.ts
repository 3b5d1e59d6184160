/** Brings the acoustic model, which is of average voices in quiet, closer to what it will hear. */

/**
 * Noise flattens speech, so the model's sounds are drawn together and widened to meet it. This is pocketsphinx's
 * MLLR format: one class and three streams (the spectrum, its speed and its acceleration), each with its length,
 * a matrix for the means, their offsets and the variances' scales.
 */
export const NOISE_TRANSFORM = [
  '1 3',
  ...[
    { means: 0.85, variances: 1.6 },
    { means: 0.8, variances: 1.25 },
    { means: 0.8, variances: 1.25 },
  ].flatMap(({ means, variances }) => {
    const row = Array<number>(13).fill(0);
    const matrix = row.map((_, index) => row.with(index, means));
    return [row.length, ...matrix, row, row.map(() => variances)].flat().join(' ');
  }),
].join('\n');

const PITCH_RANGE = { lowest: 70, highest: 250 };
const PITCH_WINDOW_SECONDS = 0.04;
/** Voices up to this pitch, in hertz, suit the model as it is. */
const MODEL_PITCH = 115;
const WIDEST_WARP = 1.17;

/** The delay, in samples, at which the sound is most like itself, and how alike it is there. */
function repeatIn(sound: Int16Array, rate: number) {
  let best = { delay: rate / MODEL_PITCH, likeness: 0 };
  for (let delay = Math.round(rate / PITCH_RANGE.highest); delay < rate / PITCH_RANGE.lowest; delay++) {
    let likeness = 0;
    for (let at = delay; at < sound.length; at++) likeness += (sound[at] ?? 0) * (sound[at - delay] ?? 0);
    // Longer delays overlap less. Making up for all of that would let twice the true delay win.
    likeness /= Math.sqrt(sound.length - delay);
    if (likeness > best.likeness) best = { delay, likeness };
  }
  return best;
}

/** A higher voice comes from a shorter throat, which raises every vowel's frequencies by about this factor. */
export function frequencyWarp(speech: Int16Array, rate: number): number {
  const size = rate * PITCH_WINDOW_SECONDS;
  const repeats = Array.from({ length: speech.length / size / 2 }, (_, index) =>
    repeatIn(speech.subarray(2 * index * size, (2 * index + 1) * size), rate),
  );
  const vowels = repeats.sort((a, b) => b.likeness - a.likeness).slice(0, Math.ceil(repeats.length / 3));
  const middle = vowels.sort((a, b) => a.delay - b.delay)[Math.floor(vowels.length / 2)];
  const pitch = middle ? rate / middle.delay : MODEL_PITCH;
  return Math.min(WIDEST_WARP, Math.max(1, (pitch / MODEL_PITCH) ** 0.3));
}
