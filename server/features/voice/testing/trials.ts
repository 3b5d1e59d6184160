/** Seeded trials for the recogniser: a job list, something said, and what should come of it. */
import { jobNumber, type PhraseJob } from '@workshop/core/voice/phrase';
import { waysToSay } from '@workshop/core/voice/spoken-number';
import { between, pick, type Random } from '../../../testing/random';
import { atSpeed, speak, withNoise, withSilence, workshopNoise, type Speaker } from './speech';
import { RATE } from '../tools';

export type TrialKind = 'command' | 'unlisted job' | 'other speech' | 'noise';

interface Trial {
  kind: TrialKind;
  jobs: PhraseJob[];
  said: string;
  sound: Float32Array;
}

interface Material {
  voices: Speaker['voice'][];
  /** The range of speeds that the voices are played at. */
  speeds: [number, number];
  /** Job numbers start with one of these digits. */
  leadingDigits: string;
  otherSpeech: string[];
}

/** The grammars, pronunciations and thresholds were chosen on this material alone. */
export const TUNING: Material = {
  voices: ['kal16', 'rms', 'slt'],
  speeds: [0.92, 1.22],
  leadingDigits: '1357',
  otherSpeech: [
    'pass me the ten mil',
    'has anyone seen the torque wrench',
    'the clock on the wall is wrong',
    'what time is lunch',
    'do not clock on next job',
    'lock on the next door',
    'good job',
    'the next job is a clutch',
    'block one is free',
    'knock off at five',
    'it needs four new tyres',
    'parts are on the way',
    'call John on #',
    'who has got job #',
    'stock number #',
    'back on job #',
    'I will clock on in a minute',
    'cough',
    'yes please',
    'of course',
  ],
};

/** Another voice, and other numbers and remarks, kept for measuring. */
export const HELD_OUT: Material = {
  voices: ['awb'],
  speeds: [0.94, 1.15],
  leadingDigits: '24689',
  otherSpeech: [
    'can you bring the ramp down',
    'where are the keys for the blue one',
    'the customer is waiting in reception',
    'I am on the next job after this',
    'did you clock on this morning',
    'there is a knock on the near side',
    'check on job # for me',
    'the mileage is #',
    'lock up bay #',
    'it is on order #',
    'talk to Don about #',
    'put the kettle on',
    'top off the oil',
    'the brakes are gone',
    'mind the doors',
    'four o clock on Monday',
    'hang on',
    'thanks Bob',
    'we are out of screen wash',
    'drop off next door',
  ],
};

/** Six jobs with neighbouring numbers, as a planner issues them: the hardest kind to tell apart. */
function jobList(random: Random, { leadingDigits }: Material): PhraseJob[] {
  const scale = random() < 0.7 ? 1000 : 10_000;
  let number = Math.floor((Number(pick(random, leadingDigits)) + random() * 0.95) * scale);
  return ['in_progress', 'paused', 'allocated', 'allocated', 'allocated', 'allocated'].map((status) => {
    number += pick(random, [1, 1, 2, 3, 7]);
    return { plannerRef: `${scale > 1000 ? 'WIP-' : ''}${number}`, status };
  });
}

/** Digit by digit, in pairs or in full. Mixtures such as "one zero forty two" come up as well. */
function sayNumber(random: Random, digits: string): string {
  const ways = waysToSay(digits);
  const way = pick(random, [ways[0], ways.at(-1), pick(random, ways)]) ?? '';
  return random() < 0.6 ? way.replaceAll('zero', 'oh') : way;
}

function command(random: Random, jobs: PhraseJob[]): string {
  const share = random();
  if (share < 0.6) {
    const number = sayNumber(random, jobNumber(pick(random, jobs.slice(1)).plannerRef));
    return `${pick(random, ['clock on job', 'clock on job', 'clock onto job', 'clock on'])} ${number}`;
  }
  if (share < 0.8) return pick(random, ['clock on next job', 'clock onto the next job please']);
  return pick(random, ['clock off', 'pause awaiting parts', 'pause awaiting authority', 'pause for a break']);
}

/** A number that differs from a listed one in a single digit. */
function nearMiss(random: Random, jobs: PhraseJob[]): string {
  const numbers = jobs.map((job) => jobNumber(job.plannerRef));
  const digits = [...pick(random, numbers)];
  digits[Math.floor(between(random, 1, digits.length))] = pick(random, '0123456789');
  return numbers.includes(digits.join('')) ? nearMiss(random, jobs) : digits.join('');
}

export async function makeTrial(
  kind: TrialKind,
  snrDb: number | 'clean',
  material: Material,
  random: Random,
): Promise<Trial> {
  const jobs = jobList(random, material);
  if (kind === 'noise') {
    const level = between(random, 0.005, 0.2);
    const noise = workshopNoise(Math.round(between(random, 1, 4) * RATE), random);
    return { kind, jobs, said: '', sound: noise.map((sample) => sample * level) };
  }
  const said = {
    command: () => command(random, jobs),
    'unlisted job': () => `clock on job ${sayNumber(random, nearMiss(random, jobs))}`,
    'other speech': () =>
      pick(random, material.otherSpeech).replace('#', () =>
        sayNumber(random, jobNumber(pick(random, jobs).plannerRef)),
      ),
  }[kind]();
  const speaker = { voice: pick(random, material.voices), stretch: between(random, 0.85, 1.2) };
  const words = atSpeed(await speak(said, speaker), between(random, ...material.speeds));
  const speech = withSilence(words, between(random, 0.2, 0.9), 0.4);
  const sound = snrDb === 'clean' ? speech : withNoise(speech, snrDb, random);
  const loudness = between(random, 0.25, 1);
  return { kind, jobs, said, sound: sound.map((sample) => sample * loudness) };
}
