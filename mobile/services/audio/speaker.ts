import { SECOND } from '@workshop/core/time/calendar';
import * as Speech from 'expo-speech';

export const stopSpeaking = () => Speech.stop().catch(() => undefined);

/** A device with no voice may never report that it has finished. */
const LONGEST_WAIT = 6 * SECOND;

/** Replaces whatever is being said, and resolves once the words are over. No clocking waits for that. */
export async function say(words: string): Promise<void> {
  await stopSpeaking();
  return new Promise((resolve) => {
    const limit = setTimeout(resolve, LONGEST_WAIT);
    function end() {
      clearTimeout(limit);
      resolve();
    }
    // Android takes all of 'en-GB' as a language's name, and would fall back to the phone's own, whatever that is.
    Speech.speak(words, { language: 'en', onDone: end, onStopped: end, onError: end });
  });
}
