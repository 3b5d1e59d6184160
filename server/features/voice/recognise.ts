import { isDeepStrictEqual } from 'node:util';
import type { Transcript } from '@workshop/core/api/voice';
import { jobNumber, parsePhrase, understand, type PhraseJob } from '@workshop/core/voice/phrase';
import type { Settings } from '../../platform/settings';
import { matchGrammars, type Match } from './decoder';
import { openingFit, weakestDigitFit, wholeFit } from './fit';
import { narrowGrammar, REPLY_GRAMMAR, SOUNDS_GRAMMAR, STRICT_GRAMMAR } from './grammar';

const USUAL_FIT = { whole: 3, opening: 0, toSuggest: -26 };
/** "Clock off" is too short to outscore loose sounds, and it has no job to get wrong. */
const CLOCK_OFF_FIT = { whole: -8, opening: -8, toSuggest: -30 };
const LEAST_DIGIT_FIT = -30;
const LEAST_REPLY_FIT = -21;

/** How far a number that is not on the list must outscore the nearest that is, to be named as not listed. */
const LEAD_TO_NAME = 500;
/** With this lead the nearest job is not worth suggesting, even if noise hides which number was said. */
const LEAD_TO_DOUBT = 1500;

const COMMAND_BEAMS = { sound: 1e-60, word: 1e-40 };
/** Any sound may follow any other, so a path that has fallen behind has no way to win later. */
const SOUND_BEAMS = { sound: 1e-20, word: 1e-15 };

const NOTHING: Transcript = { text: '', sure: false };

/** The narrow grammar may suggest. Acting needs the strict one to have heard the same, and clearly. */
function judge(
  { narrow, strict, sounds }: Partial<Record<'narrow' | 'strict' | 'sounds', Match>>,
  jobs: readonly PhraseJob[],
): Transcript {
  if (!sounds) return NOTHING;
  const needed = ({ text }: Match) => (text === 'clock off' ? CLOCK_OFF_FIT : USUAL_FIT);
  const isClear = (match: Match) =>
    wholeFit(match, sounds) >= needed(match).whole &&
    openingFit(match, sounds) >= needed(match).opening &&
    weakestDigitFit(match, sounds) >= LEAST_DIGIT_FIT;

  const heard = understand(strict?.text ?? '', jobs);
  const lead = (strict?.score ?? 0) - (narrow?.score ?? -Infinity);
  if (strict && heard.kind === 'not_listed') {
    if (isClear(strict) && lead >= LEAD_TO_NAME) return { text: strict.text, sure: true };
    // In noise the strict grammar strings a dozen digits together to fit anything, which casts no doubt.
    const couldBeJob = jobs.some((job) => heard.number.length <= jobNumber(job.plannerRef).length + 1);
    if (lead >= LEAD_TO_DOUBT && couldBeJob) return NOTHING;
  }
  if (!narrow || wholeFit(narrow, sounds) < needed(narrow).toSuggest) return NOTHING;
  const [said, suggested] = [strict, narrow].map((match) => parsePhrase(match?.text ?? ''));
  // To fit a number that is not on the list, the narrow grammar may bend "clock off" into "clock on".
  if (strict && said?.type === 'off' && suggested?.type === 'on' && lead >= LEAD_TO_NAME)
    return { text: strict.text, sure: false };
  return { text: narrow.text, sure: isDeepStrictEqual(said, suggested) && isClear(narrow) };
}

export async function recognise(samples: Int16Array, jobs: readonly PhraseJob[], settings: Settings) {
  const [narrow, strict, sounds] = await matchGrammars(samples, settings, [
    { grammar: narrowGrammar(jobs), beams: COMMAND_BEAMS },
    { grammar: STRICT_GRAMMAR, beams: COMMAND_BEAMS },
    { grammar: SOUNDS_GRAMMAR, beams: SOUND_BEAMS },
  ]);
  return judge({ narrow, strict, sounds }, jobs);
}

/** Hears "yes" or "no", and nothing else. */
export async function recogniseReply(samples: Int16Array, settings: Settings): Promise<Transcript> {
  const [reply, sounds] = await matchGrammars(samples, settings, [
    { grammar: REPLY_GRAMMAR, beams: COMMAND_BEAMS },
    { grammar: SOUNDS_GRAMMAR, beams: SOUND_BEAMS },
  ]);
  if (!reply || !sounds || wholeFit(reply, sounds) < LEAST_REPLY_FIT) return NOTHING;
  const [text] = reply.text.split(' ');
  return text === 'yes' || text === 'no' ? { text, sure: true } : NOTHING;
}
