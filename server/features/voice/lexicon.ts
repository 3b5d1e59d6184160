/**
 * Pronunciations for the command words, in the acoustic model's phones. The model is American, so British
 * forms (no R after a vowel, a rounded O) are listed beside its own. A list this short loads in no time,
 * where the model's dictionary of 134,000 words would be read on every request.
 */
const WORDS: Record<string, string> = {
  a: 'AH, EY',
  and: 'AH N D, AE N D, AH N',
  authority: 'AH TH AO R AH T IY, AO TH AA R IH T IY',
  awaiting: 'AH W EY T IH NG',
  break: 'B R EY K',
  clock: 'K L AA K, K L AO K',
  double: 'D AH B AH L',
  for: 'F AO R, F ER, F AO, F AH',
  hundred: 'HH AH N D R AH D, HH AH N D R IH D, HH AH N D ER D',
  job: 'JH AA B, JH AO B',
  lunch: 'L AH N CH',
  me: 'M IY',
  next: 'N EH K S T, N EH K S',
  number: 'N AH M B ER, N AH M B AH',
  off: 'AO F, AA F',
  on: 'AA N, AO N',
  onto: 'AA N T UW, AO N T UW, AA N T AH, AO N T AH',
  parts: 'P AA R T S, P AA T S',
  pause: 'P AO Z, P AA Z',
  please: 'P L IY Z',
  the: 'DH AH, DH IY',
  thousand: 'TH AW Z AH N D, TH AW Z AH N',
  triple: 'T R IH P AH L, T R EH B AH L',
  waiting: 'W EY T IH NG',
  // "Oh" and "nought" are listed as ways to say zero, so no grammar has to spell out each mixture.
  zero: 'Z IH R OW, Z IY R OW, OW, N AO T',
  one: 'W AH N, W AA N',
  two: 'T UW',
  three: 'TH R IY',
  four: 'F AO R, F AO',
  five: 'F AY V',
  six: 'S IH K S',
  seven: 'S EH V AH N',
  eight: 'EY T',
  nine: 'N AY N',
  ten: 'T EH N',
  eleven: 'IH L EH V AH N, IY L EH V AH N',
  twelve: 'T W EH L V',
  thirteen: 'TH ER T IY N',
  fourteen: 'F AO R T IY N, F AO T IY N',
  fifteen: 'F IH F T IY N',
  sixteen: 'S IH K S T IY N',
  seventeen: 'S EH V AH N T IY N',
  eighteen: 'EY T IY N',
  nineteen: 'N AY N T IY N',
  twenty: 'T W EH N T IY, T W EH N IY',
  thirty: 'TH ER T IY, TH ER D IY',
  forty: 'F AO R T IY, F AO T IY',
  fifty: 'F IH F T IY',
  sixty: 'S IH K S T IY',
  seventy: 'S EH V AH N T IY, S EH V AH N IY',
  eighty: 'EY T IY',
  ninety: 'N AY N T IY',
};

const REPLY_WORDS = {
  yes: 'Y EH S',
  no: 'N OW, N OW P, N AA',
};

/**
 * These give other speech something better than "yes" to be heard as. Rhymes such as "guess" are left out: noise hides
 * the first sound of a word, so they would take most real yeses.
 */
const DECOYS = {
  cancel: 'K AE N S AH L',
  chest: 'CH EH S T',
  hello: 'HH AH L OW',
  here: 'HH IY R, HH IY AH',
  hey: 'HH EY',
  is: 'IH Z',
  it: 'IH T',
  just: 'JH AH S T',
  not: 'N AA T',
  press: 'P R EH S',
  stop: 'S T AA P',
  test: 'T EH S T',
  that: 'DH AE T',
  there: 'DH EH R, DH EH',
  this: 'DH IH S',
  what: 'W AH T, W AA T',
  wrong: 'R AO NG',
  yellow: 'Y EH L OW',
  yesterday: 'Y EH S T ER D EY, Y EH S T AH D EY',
  yet: 'Y EH T',
  you: 'Y UW, Y UW Z',
};

export const NOT_REPLIES = Object.keys({ ...WORDS, ...DECOYS });

export const PHONES =
  'AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH UH UW V W Y Z ZH'.split(
    ' ',
  );

/** In pocketsphinx's format. Each phone is also a word of its own, `_AA`, for the sounds grammar. */
export const DICTIONARY = [
  ...Object.entries({ ...WORDS, ...REPLY_WORDS, ...DECOYS }).flatMap(([word, ways]) =>
    ways.split(', ').map((phones, index) => `${word}${index > 0 ? `(${index + 1})` : ''} ${phones}`),
  ),
  ...PHONES.map((phone) => `_${phone} ${phone}`),
  '',
].join('\n');
