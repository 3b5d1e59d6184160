/** Job numbers as people say them: "one oh four two", "ten forty-two", "one thousand and forty two". */

export const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
export const TEEN_WORDS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
export const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES = new Map<string, number>([
  ...[...DIGIT_WORDS, ...TEEN_WORDS].map((word, value) => [word, value] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + index * 10] as const),
  ['oh', 0],
  ['o', 0],
  ['nought', 0],
]);
const REPEATS = new Map([
  ['double', 2],
  ['triple', 3],
  ['treble', 3],
]);
const SCALES = [
  ['thousand', 3],
  ['hundred', 2],
] as const;

/** Reads groups in a row, so that "ten", "forty two" gives 1042. */
function readGroups(words: string[]): string | undefined {
  let digits = '';
  for (let index = 0; index < words.length; index++) {
    const word = words[index] ?? '';
    const value = VALUES.get(word);
    const following = VALUES.get(words[index + 1] ?? '') ?? Infinity;
    const repeats = REPEATS.get(word);
    if (repeats && following < 10) {
      digits += String(following).repeat(repeats);
      index++;
    } else if (value !== undefined && value >= 20 && following > 0 && following < 10) {
      digits += value + following;
      index++;
    } else if (value !== undefined) digits += value;
    else if (/^\d+$/.test(word)) digits += word;
    else return undefined;
  }
  return digits;
}

/** The digits that the words stand for, or undefined if they are not a number. */
export function readNumber(words: string[]): string | undefined {
  for (const [scale, places] of SCALES) {
    const at = words.indexOf(scale);
    if (at < 0) continue;
    const before = words.slice(0, at).filter((word) => word !== 'a');
    const after = words.slice(words[at + 1] === 'and' ? at + 2 : at + 1);
    const high = before.length > 0 ? readNumber(before) : '1';
    const low = after.length > 0 ? readNumber(after) : '';
    if (high === undefined || low === undefined || low.length > places) return undefined;
    return high + low.padStart(places, '0');
  }
  return readGroups(words) || undefined;
}

function sayGroup(digits: string): string {
  const value = Number(digits);
  if (digits.length === 2 && value < 10) return `zero ${DIGIT_WORDS[value]}`;
  if (value < 20) return [...DIGIT_WORDS, ...TEEN_WORDS][value] ?? '';
  const tens = TENS_WORDS[Math.floor(value / 10) - 2] ?? '';
  return value % 10 === 0 ? tens : `${tens} ${DIGIT_WORDS[value % 10]}`;
}

/** Every way to say the digits singly or in pairs. */
function sayInGroups(digits: string): string[] {
  if (digits === '') return [''];
  const [first = '', second] = digits;
  const heads: [words: string, length: number][] = [[sayGroup(first), 1]];
  if (second && first !== '0') heads.push([sayGroup(first + second), 2]);
  if (second === first) heads.push([`double ${sayGroup(first)}`, 2]);
  if (digits.startsWith(first.repeat(3))) heads.push([`triple ${sayGroup(first)}`, 3]);
  return heads.flatMap(([words, length]) =>
    sayInGroups(digits.slice(length)).map((rest) => `${words} ${rest}`.trim()),
  );
}

function sayInFull(value: number): string {
  if (value < 100) return sayGroup(String(value));
  const [scale, size] = value < 1000 ? ['hundred', 100] : ['thousand', 1000];
  const rest = value % size;
  const head = `${sayInFull(Math.floor(value / size))} ${scale}`;
  return rest === 0 ? head : `${head} ${rest < 100 ? 'and ' : ''}${sayInFull(rest)}`;
}

/** The usual ways to say a number, digit by digit first. Each reads back as the same digits. */
export function waysToSay(digits: string): string[] {
  const ways = sayInGroups(digits);
  if (digits.length <= 6) ways.push(sayInFull(Number(digits)));
  if (/^\d[1-9]00$/.test(digits)) ways.push(`${sayGroup(digits.slice(0, 2))} hundred`);
  return [...new Set(ways)].filter((way) => readNumber(way.split(' ')) === digits);
}
