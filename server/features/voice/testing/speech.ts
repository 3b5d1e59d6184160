/** Synthetic speech and workshop noise, for tests and the benchmark. Needs Debian's `flite`. */
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Random } from '../../../testing/random';
import { RATE } from '../tools';

const run = promisify(execFile);
const WAV_HEADER = 44;

export interface Speaker {
  /** One of flite's 16 kHz voices. */
  voice: 'kal16' | 'rms' | 'awb' | 'slt';
  /** Above 1 is slower. */
  stretch?: number;
}

async function inScratchFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'speech-'));
  return work(folder).finally(() => rm(folder, { recursive: true }));
}

export function speak(text: string, { voice, stretch = 1 }: Speaker): Promise<Float32Array> {
  return inScratchFolder(async (folder) => {
    const file = join(folder, 'speech.wav');
    await run('flite', ['-voice', voice, '--setf', `duration_stretch=${stretch}`, '-t', text, '-o', file]);
    const bytes = Uint8Array.from((await readFile(file)).subarray(WAV_HEADER));
    return Float32Array.from(new Int16Array(bytes.buffer), (sample) => sample / 32768);
  });
}

/** Played faster or slower, a voice sounds like a smaller or larger person's. */
export const atSpeed = (sound: Float32Array, speed: number) =>
  Float32Array.from({ length: sound.length / speed }, (_, index) => {
    const [before = 0, after = 0] = sound.subarray(index * speed, index * speed + 2);
    return before + (after - before) * ((index * speed) % 1);
  });

export function withSilence(sound: Float32Array, beforeSeconds: number, afterSeconds: number): Float32Array {
  const start = Math.round(beforeSeconds * RATE);
  const padded = new Float32Array(start + sound.length + Math.round(afterSeconds * RATE));
  padded.set(sound, start);
  return padded;
}

const power = (sound: Float32Array) => sound.reduce((sum, sample) => sum + sample * sample, 0) / sound.length;

/** Hiss, rumble, a compressor's hum and the odd dropped spanner, at unit power. */
export function workshopNoise(length: number, random: Random): Float32Array {
  const hum = 90 + random() * 60;
  const hiss = 0.1 + random() * 0.5;
  let rumble = 0;
  let clank = { level: 0, pitch: 0 };
  const noise = Float32Array.from({ length }, (_, index) => {
    const white = random() * 2 - 1;
    const turn = (2 * Math.PI * index) / RATE;
    rumble = 0.9 * rumble + 0.3 * white;
    if (random() < 0.5 / RATE) clank = { level: 2, pitch: 900 + random() * 2500 };
    clank.level *= 0.9985;
    return hiss * white + rumble + 0.2 * Math.sin(turn * hum) + clank.level * Math.sin(turn * clank.pitch);
  });
  const scale = 1 / Math.sqrt(power(noise));
  return noise.map((sample) => sample * scale);
}

/** The ratio is taken against the speech while it sounds, so the silence around it does not flatter it. */
export function withNoise(sound: Float32Array, snrDb: number, random: Random): Float32Array {
  const sounding = (sample: number) => Math.abs(sample) > 0.02;
  const speech = sound.subarray(sound.findIndex(sounding), sound.findLastIndex(sounding));
  const level = Math.sqrt(power(speech) / 10 ** (snrDb / 10));
  return workshopNoise(sound.length, random).map((noise, index) => (sound[index] ?? 0) + noise * level);
}

function toPcm(sound: Float32Array): Buffer {
  return Buffer.from(Int16Array.from(sound, (sample) => Math.max(-1, Math.min(1, sample)) * 32767).buffer);
}

const CODECS = {
  /** What phones record. */
  m4a: ['-c:a', 'aac', '-b:a', '48k'],
  /** What Chromium records. */
  webm: ['-c:a', 'libopus', '-b:a', '48k'],
  /** What Chromium's fake microphone plays. */
  wav: ['-ar', '48000'],
};

export function encode(sound: Float32Array, format: keyof typeof CODECS): Promise<Buffer> {
  return inScratchFolder(async (folder) => {
    const file = join(folder, `speech.${format}`);
    const input = ['-f', 's16le', '-ar', String(RATE), '-i', '-'];
    const encoding = run('ffmpeg', ['-v', 'error', ...input, ...CODECS[format], file]);
    encoding.child.stdin?.end(toPcm(sound));
    await encoding;
    return readFile(file);
  });
}

/** A recording of the words in a quiet room, with a breath before and after. */
export const recordingOf = async (words: string, format: keyof typeof CODECS = 'm4a', silenceAfter = 0.5) =>
  encode(withSilence(await speak(words, { voice: 'rms' }), 0.4, silenceAfter), format);
