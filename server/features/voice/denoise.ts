/**
 * A Wiener filter for steady noise. It has the whole recording, so it knows the room's noise from the first word,
 * where ffmpeg's filters must learn it as they go.
 */
import FFT from 'fft.js';

const FRAME = 512;
const HOP = 256;
/** The share of frames, quietest first, that is taken to hold only noise. */
const QUIET_SHARE = 0.25;
/** Cutting deeper takes weak consonants away with the noise. */
const LEAST_GAIN = 0.15;
/** How much of a frequency's estimate comes from the frame before. It stops leftover noise from warbling. */
const MEMORY = 0.88;

const fft = new FFT(FRAME);
const WINDOW = Float32Array.from({ length: FRAME }, (_, index) => Math.sin((Math.PI * index) / FRAME));
const BINS = FRAME / 2 + 1;
const windowed = new Float32Array(FRAME);

function frameAt(samples: Int16Array, start: number) {
  const spectrum = new Float32Array(2 * FRAME);
  for (let at = 0; at < FRAME; at++) windowed[at] = (WINDOW[at] ?? 0) * (samples[start + at] ?? 0);
  fft.realTransform(spectrum, windowed);
  const power = new Float32Array(BINS);
  let energy = 0;
  for (let bin = 0; bin < BINS; bin++) {
    power[bin] = (spectrum[2 * bin] ?? 0) ** 2 + (spectrum[2 * bin + 1] ?? 0) ** 2;
    energy += power[bin] ?? 0;
  }
  return { start, spectrum, power, energy };
}

function noiseIn(frames: ReturnType<typeof frameAt>[]): Float32Array {
  // A recorder gives zeros until it has started, which say nothing of the room.
  const heard = frames.filter(({ energy }) => energy > 0).sort((a, b) => a.energy - b.energy);
  const quiet = heard.slice(0, heard.length * QUIET_SHARE);
  return new Float32Array(BINS).map((_, bin) =>
    quiet.reduce((sum, { power }) => sum + (power[bin] ?? 0) / quiet.length, 1),
  );
}

export function denoise(samples: Int16Array): Int16Array {
  const frames = Array.from({ length: (samples.length + FRAME) / HOP }, (_, index) =>
    frameAt(samples, (index + 1) * HOP - FRAME),
  );
  const noise = noiseIn(frames);
  const lastRatio = new Float32Array(BINS);
  const sound = new Float32Array(2 * FRAME);
  const cleaned = new Float32Array(samples.length);

  for (const { start, spectrum, power } of frames) {
    for (let bin = 0; bin < BINS; bin++) {
      const overNoise = (power[bin] ?? 0) / (noise[bin] ?? 1);
      const ratio = MEMORY * (lastRatio[bin] ?? 0) + (1 - MEMORY) * Math.max(0, overNoise - 1);
      const gain = Math.max(LEAST_GAIN, ratio / (1 + ratio));
      lastRatio[bin] = gain * gain * overNoise;
      spectrum[2 * bin] = gain * (spectrum[2 * bin] ?? 0);
      spectrum[2 * bin + 1] = gain * (spectrum[2 * bin + 1] ?? 0);
    }
    fft.completeSpectrum(spectrum);
    fft.inverseTransform(sound, spectrum);
    for (let at = Math.max(0, start); at < Math.min(samples.length, start + FRAME); at++) {
      cleaned[at] = (cleaned[at] ?? 0) + (WINDOW[at - start] ?? 0) * (sound[2 * (at - start)] ?? 0);
    }
  }
  const clipped = new Int16Array(cleaned.length);
  for (let at = 0; at < cleaned.length; at++) {
    clipped[at] = Math.max(-32768, Math.min(32767, ((cleaned[at] ?? 0) * 2 * HOP) / FRAME));
  }
  return clipped;
}
