import * as Speech from 'expo-speech';

export const stopSpeaking = () => Speech.stop().catch(() => undefined);

/** Replaces whatever is being said. Nothing waits for it: a device may have no voice at all. */
export function say(words: string): void {
  // Android takes all of 'en-GB' as a language's name, and would fall back to the phone's own, whatever that is.
  void stopSpeaking().then(() => Speech.speak(words, { language: 'en' }));
}
