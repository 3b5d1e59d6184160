import type { Listener } from '../listener';

/** Hears these phrases in turn, with no microphone or server. An error among them is thrown. */
export const fixedListener = (...phrases: (string | Error)[]): Listener => ({
  async listen() {
    const phrase = phrases.shift() ?? '';
    if (phrase instanceof Error) throw phrase;
    return phrase;
  },
});
