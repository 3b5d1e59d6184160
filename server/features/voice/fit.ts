/*
 * A fit is how much better some words score, per frame of speech, than any run of sounds does. Commands in quiet
 * come out near +15, commands in noise near 0, and other speech near -25.
 */
import { readNumber } from '@workshop/core/voice/spoken-number';
import type { Match, Segment } from './decoder';

const wordsOf = ({ segments }: Match) => segments.filter(({ word }) => word);
const frames = (segments: Segment[]) => segments.reduce((sum, { start, end }) => sum + end - start, 0);

function scoreUntil({ segments }: Match, frame: number): number {
  const share = ({ start, end }: Segment) =>
    end <= frame ? 1 : Math.max(0, (frame - start) / (end - start));
  return segments.reduce((sum, segment) => sum + segment.score * share(segment), 0);
}

export const wholeFit = (match: Match, sounds: Match) =>
  (match.score - sounds.score) / frames(wordsOf(match));

/** Of the first two words alone. A long number fits so well that it would carry "stock number…" as "clock onto…". */
export function openingFit(match: Match, sounds: Match): number {
  const opening = wordsOf(match).slice(0, 2);
  const end = opening.at(-1)?.end ?? 0;
  return (scoreUntil(match, end) - scoreUntil(sounds, end)) / frames(opening);
}

/** Of the digit that fits worst. The other words of a command would carry one that was misheard. */
export function weakestDigitFit(match: Match, sounds: Match): number {
  const digits = match.segments.filter(({ word }) => word && readNumber([word]));
  const fit = ({ score, start, end }: Segment) =>
    (score - scoreUntil(sounds, end) + scoreUntil(sounds, start)) / (end - start);
  return Math.min(...digits.map(fit));
}
