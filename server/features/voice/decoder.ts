/** Runs pocketsphinx on one recording, in a folder that lasts as long as the request. */
import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { LEVEL_STEP, speechSpan } from '@workshop/core/voice/speech-span';
import { withScratch } from '../../platform/scratch';
import type { Settings } from '../../platform/settings';
import { frequencyWarp, NOISE_TRANSFORM } from './adaptation';
import { denoise } from './denoise';
import { DICTIONARY } from './lexicon';
import { flags, RATE, TIME_LIMIT_MS } from './tools';

const SAMPLES_PER_STEP = (RATE * LEVEL_STEP) / 1000;
const STEPS_AROUND_SPEECH = 4;
/** pocketsphinx names the scores that it logs by a counter, so the recording takes the same name. */
const UTTERANCE = '000000000';

/** A word or a silence. Frames are hundredths of a second. */
export interface Segment {
  word?: string;
  start: number;
  end: number;
  score: number;
}

export interface Match {
  text: string;
  /** A log likelihood: higher is better, and comparable between grammars on one recording. */
  score: number;
  segments: Segment[];
}

/** Silence costs as much to search as speech does, and pocketsphinx finds words even in a muted microphone. */
function trimToSpeech(samples: Int16Array): Int16Array | undefined {
  const steps = (from: number, to: number) =>
    samples.subarray(Math.max(0, from) * SAMPLES_PER_STEP, to * SAMPLES_PER_STEP);
  const levels = Array.from({ length: samples.length / SAMPLES_PER_STEP }, (_, step) => {
    const energy = steps(step, step + 1).reduce((sum, sample) => sum + (sample / 32768) ** 2, 0);
    return Math.max(-160, 10 * Math.log10(energy / SAMPLES_PER_STEP));
  });
  const span = speechSpan(levels);
  return span && steps(span.start - STEPS_AROUND_SPEECH, span.end + STEPS_AROUND_SPEECH);
}

/** A line is `id S n T score A n L n`, then `start acoustic language word` for each word, then the end. */
function readMatch(line: string): Match | undefined {
  const segments = [...line.matchAll(/ (\d+) (-?\d+) -?\d+ (?:([a-z_]\w*)\S*|[<([]\S+)(?= (\d+))/g)].map(
    ([, start, score, word, end]) => ({ word, start: Number(start), end: Number(end), score: Number(score) }),
  );
  const text = segments.flatMap(({ word }) => word ?? []).join(' ');
  return text ? { text, score: Number(/ T (-?\d+)/.exec(line)?.[1]), segments } : undefined;
}

export interface Search {
  grammar: string;
  /** How unlikely a path may become, against the best, before it is dropped: within a word, and at its end. */
  beams: { sound: number; word: number };
}

type Searches = readonly [Search, ...Search[]];

async function searchIn(folder: string, speech: Int16Array, modelDir: string, [first, ...others]: Searches) {
  const write = (name: string, content: string | Int16Array) => writeFile(path.join(folder, name), content);

  async function search(name: string, { grammar, beams }: Search, source: Record<string, string>) {
    await write(`${name}.gram`, grammar);
    const files = { hmm: modelDir, dict: 'words', ctl: 'list', cepdir: '.', logfn: `${name}.log` };
    // Scoring every sound in every frame is what makes the grammars' scores comparable.
    const scoring = { compallsen: 'yes', bestpath: 'no', remove_silence: 'no', silprob: 0.3 };
    const pruning = { beam: beams.sound, pbeam: beams.sound, wbeam: beams.word };
    const options = { ...files, ...scoring, ...pruning, ...source, jsgf: `${name}.gram`, hypseg: name };
    await promisify(execFile)('pocketsphinx_batch', flags(options), {
      cwd: folder,
      timeout: TIME_LIMIT_MS,
      killSignal: 'SIGKILL',
    });
    return readMatch(await readFile(path.join(folder, name), 'utf8'));
  }

  await Promise.all([
    write(`${UTTERANCE}.raw`, speech),
    write('list', UTTERANCE),
    write('words', DICTIONARY),
    write('transform', NOISE_TRANSFORM),
  ]);
  const adapted = { mllr: 'transform', warp_params: frequencyWarp(speech, RATE).toFixed(2) };
  // Scoring the sounds is most of the work, so the first search logs its scores and the others reuse them.
  const match = await search('first', first, { adcin: 'yes', cepext: '.raw', senlogdir: '.', ...adapted });
  const reuse = { senin: 'yes', cepext: '.sen' };
  const rest = await Promise.all(others.map((other, index) => search(`other${index}`, other, reuse)));
  return [match, ...rest];
}

/** The best match of each search, in order. */
export async function matchGrammars(samples: Int16Array, settings: Settings, searches: Searches) {
  const speech = trimToSpeech(denoise(samples));
  if (!speech) return [];
  return withScratch({ settings }, (folder) => searchIn(folder, speech, settings.speechModelDir, searches));
}
