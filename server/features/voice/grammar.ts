/** The grammars that pocketsphinx listens with, in JSGF, and the words they need. */
import { jobNumber, type PhraseJob } from '@workshop/core/voice/phrase';
import { DIGIT_WORDS, TEEN_WORDS, TENS_WORDS, waysToSay } from '@workshop/core/voice/spoken-number';
import { NOT_REPLIES, PHONES } from './lexicon';

/** Longer references are listened for by their last digits alone, which is how people say them. */
const LONGEST_SAID_WHOLE = 7;
const ENDING_LENGTH = 4;

const anyOf = (options: readonly string[]) => `(${options.join(' | ')})`;

const commands = (rules: string) => `#JSGF V1.0;
grammar commands;
public <command> = (<on> | <off> | <pause>) [please];
<on> = clock [me] (on | onto) <target>;
<named> = [the] next [job] | [job [number]] <number>;
<off> = clock [me] off [job [<number>]];
<pause> = pause [[the] job] [(awaiting | waiting for | for) (parts | authority) | [for [a]] break | for lunch];
${rules}
`;

/** Commands with any number at all, so a job that is not on the list is heard as itself. */
export const STRICT_GRAMMAR = commands(`<target> = [<named>];
<number> = <groups> | <whole>;
<unit> = ${anyOf(DIGIT_WORDS.slice(1))};
<pair> = ${anyOf(TEEN_WORDS)} | ${anyOf(TENS_WORDS)} [<unit>];
<groups> = ([double | triple] (zero | <unit>) | <pair>)+;
<small> = <unit> | <pair>;
<whole> = <small> (thousand [<unit> hundred] | hundred [[and] <small>] thousand [<unit> hundred] | hundred) [[and] <small>];`);

function spokenNumbers(jobs: readonly PhraseJob[]): string {
  const numbers = jobs
    .map((job) => jobNumber(job.plannerRef))
    .flatMap((number) => [
      number.length <= LONGEST_SAID_WHOLE ? number : '',
      number.length > ENDING_LENGTH + 1 ? number.slice(-ENDING_LENGTH) : '',
    ])
    .filter(Boolean);
  const ways = [...new Set(numbers)].flatMap(waysToSay).map((way) => way.replaceAll(' and ', ' [and] '));
  // A rule cannot be empty, and no job is numbered zero.
  return ways.length > 0 ? anyOf(ways) : 'zero';
}

/** Commands with these jobs' numbers only. It copes with noise, but hears a job in almost anything. */
export function narrowGrammar(jobs: readonly PhraseJob[]): string {
  const running = jobs.some((job) => job.status === 'in_progress');
  // Noise hides the end of "clock off", and someone who is clocked on has no cause to say "clock on" alone.
  return commands(`<target> = ${running ? '<named>' : '[<named>]'};
<number> = ${spokenNumbers(jobs)};`);
}

/** The answer to "Did you mean…?", or any other word. */
export const REPLY_GRAMMAR = `#JSGF V1.0;
grammar reply;
public <reply> = yes [please] | no | ${anyOf(NOT_REPLIES)};
`;

/** Any run of speech sounds: the yardstick for how well the recording can be matched at all. */
export const SOUNDS_GRAMMAR = `#JSGF V1.0;
grammar sounds;
public <sounds> = ${anyOf(PHONES.map((phone) => `_${phone}`))}+;
`;
