import { useSyncExternalStore } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { observable } from './prompts';

const DOUBLE_TAP_MS = 350;
/** How far the second half of a gloved double tap may land from the first. */
const REACH = 28;

const lastTap = observable<{ x: number; y: number } | null>(null);
let lifting: ReturnType<typeof setTimeout> | undefined;

/**
 * Wraps a press so that a double tap counts once. The first tap often puts a new button under the thumb,
 * such as Send on the preview, and the second would press it unseen. Taps elsewhere are not held up.
 */
export const shielded = (onPress: () => void) => (event?: GestureResponderEvent) => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A press from a keyboard or a screen reader has no place.
  if (x && y) {
    lastTap.set({ x, y });
    clearTimeout(lifting);
    lifting = setTimeout(() => lastTap.set(null), DOUBLE_TAP_MS);
  }
  onPress();
};

/** Covers the spot that was just tapped. It goes last in whatever fills the window. */
export function TapShield() {
  const tap = useSyncExternalStore(lastTap.subscribe, lastTap.get);
  if (!tap) return null;
  const size = { width: 2 * REACH, height: 2 * REACH };
  return (
    <View
      aria-hidden
      collapsable={false}
      style={{ position: 'absolute', left: tap.x - REACH, top: tap.y - REACH, ...size }}
    />
  );
}
