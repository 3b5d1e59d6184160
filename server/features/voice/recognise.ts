import type { Transcript } from '@workshop/core/api/voice';
import { parsePhrase, understand, type PhraseJob } from '@workshop/core/phrase';
import { isDeepStrictEqual } from 'node:util';
import { matchGrammars, type Match } from './decoder';
import { narrowGrammar, SOUNDS_GRAMMAR, STRICT_GRAMMAR } from './grammar';

/*
 * A match's fit is how much better it scores, per frame of speech, than any run of sounds does. Commands in
 * quiet come out near +15, commands in noise near -4, and other speech near -33.
 */
const USUAL_FIT = { toAct: 2, toSuggest: -26 };
/** "Clock off" is too short to outscore loose sounds, and it has no job to get wrong. */
const CLOCK_OFF_FIT = { toAct: -8, toSuggest: -30 };

/** How far a number that is not on the list must outscore the nearest that is, to be named as not listed. */
const LEAD_TO_NAME = 300;
/** With this lead the nearest job is not worth suggesting, even if noise hides which number was said. */
const LEAD_TO_DOUBT = 1000;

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
    if (fit(strict) >= USUAL_FIT.toAct && lead >= LEAD_TO_NAME) return { text: strict.text, sure: true };
    if (lead >= LEAD_TO_DOUBT) return NOTHING;
  }
  const { toAct, toSuggest } = narrow?.text === 'clock off' ? CLOCK_OFF_FIT : USUAL_FIT;
  if (!narrow || fit(narrow) < toSuggest) return NOTHING;
  const agreed = !!strict && isDeepStrictEqual(parsePhrase(strict.text), parsePhrase(narrow.text));
  return { text: narrow.text, sure: agreed && fit(narrow) >= toAct };
}

export async function recognise(recording: Buffer, jobs: readonly PhraseJob[], modelDir: string) {
  const grammars = [narrowGrammar(jobs), STRICT_GRAMMAR, SOUNDS_GRAMMAR] as const;
  const [narrow, strict, sounds] = await matchGrammars(recording, modelDir, grammars);
  return judge({ narrow, strict, sounds }, jobs);
}
