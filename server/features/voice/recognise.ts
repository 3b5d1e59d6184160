import type { Transcript } from '@workshop/core/api/voice';
import { parsePhrase, understand, type PhraseJob } from '@workshop/core/phrase';
import { isDeepStrictEqual } from 'node:util';
import { matchGrammars, type Match } from './decoder';
import { narrowGrammar, SOUNDS_GRAMMAR, STRICT_GRAMMAR } from './grammar';

/*
 * A match's fit is how much better it scores, per frame of speech, than any run of sounds does. Commands in
 * quiet come out near +15, commands in noise near -4, and other speech near -33.
 */
const FIT_TO_ACT = 2;
/** "Clock off" is too short to outscore loose sounds, and it has no job to get wrong. */
const FIT_TO_CLOCK_OFF = -8;
const FIT_TO_SUGGEST = -18;

/* How far a number that is not on the list must outscore the nearest that is, before it is believed. */
const LEAD_WHEN_CLEAR = 300;
const LEAD_IN_NOISE = 1000;

const NOTHING: Transcript = { text: '', sure: false };

/** The narrow grammar may suggest. Acting needs the strict one to have heard the same, and clearly. */
function judge(
  { narrow, strict, sounds }: Partial<Record<'narrow' | 'strict' | 'sounds', Match>>,
  jobs: readonly PhraseJob[],
): Transcript {
  if (!sounds) return NOTHING;
  const fit = (match: Match) => (match.score - sounds.score) / match.spokenFrames;

  if (strict && understand(strict.text, jobs).kind === 'not_listed') {
    const lead = strict.score - (narrow?.score ?? -Infinity);
    if (fit(strict) >= FIT_TO_ACT && lead >= LEAD_WHEN_CLEAR) return { text: strict.text, sure: true };
    if (fit(strict) >= FIT_TO_SUGGEST && lead >= LEAD_IN_NOISE) return { text: strict.text, sure: false };
  }
  if (!narrow || fit(narrow) < FIT_TO_SUGGEST) return NOTHING;
  const agreed = !!strict && isDeepStrictEqual(parsePhrase(strict.text), parsePhrase(narrow.text));
  const needed = narrow.text === 'clock off' ? FIT_TO_CLOCK_OFF : FIT_TO_ACT;
  return { text: narrow.text, sure: agreed && fit(narrow) >= needed };
}

export async function recognise(recording: Buffer, jobs: readonly PhraseJob[], modelDir: string) {
  const grammars = [narrowGrammar(jobs), STRICT_GRAMMAR, SOUNDS_GRAMMAR] as const;
  const [narrow, strict, sounds] = await matchGrammars(recording, modelDir, grammars);
  return judge({ narrow, strict, sounds }, jobs);
}
