/** Finds speech in a recording from its loudness alone. The phone stops on it, and the server trims to it. */

/** Levels are in dB below full scale, one for each step of this many milliseconds. */
export const LEVEL_STEP = 50;

const QUIETEST_SPEECH = -55;
const LEAST_RISE = 8;
/** Weak consonants lie this far under the vowels. */
const WIDEST_RANGE = 25;
/** Anything briefer is a tap on the phone or a dropped spanner. */
const FEWEST_LOUD_STEPS = 5;

/** The steps from the first loud one to just after the last. Loud is judged against the room, whatever its level. */
export function speechSpan(levels: readonly number[]): { start: number; end: number } | undefined {
  // A recorder reports no sound at all until it has started, which says nothing of the room.
  const started = levels.findIndex((level) => level > -120);
  const sorted = levels.slice(Math.max(0, started)).sort((a, b) => a - b);
  const room = sorted[Math.floor(sorted.length * 0.1)];
  const voice = sorted.at(-3);
  if (room === undefined || voice === undefined) return undefined;
  if (voice < QUIETEST_SPEECH || voice - room < LEAST_RISE) return undefined;

  const threshold = Math.max(room + (voice - room) * 0.35, voice - WIDEST_RANGE);
  const loud = levels.flatMap((level, step) => (level > threshold ? step : []));
  if (loud.length < FEWEST_LOUD_STEPS) return undefined;
  return { start: loud[0] ?? 0, end: (loud.at(-1) ?? 0) + 1 };
}

const SILENCE_THAT_ENDS_SPEECH = 450;
const LONGEST_WAIT_FOR_SPEECH = 5000;
export const LONGEST_RECORDING = 8000;

export function hasFinishedSpeaking(levels: readonly number[]): boolean {
  const span = speechSpan(levels);
  if (!span) return levels.length * LEVEL_STEP >= LONGEST_WAIT_FOR_SPEECH;
  return (levels.length - span.end) * LEVEL_STEP >= SILENCE_THAT_ENDS_SPEECH;
}
