import { useSyncExternalStore } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Box, type Press } from './primitives';
import { observable } from './prompts';

const DOUBLE_TAP_MS = 350;
const QUICKEST_SECOND_TAP_MS = 70;
/** How far the second half of a gloved double tap may land from the first. */
const REACH = 28;

const AWAY = { x: -REACH, y: -REACH };
const lastTap = observable(AWAY);
let lastQuickTap = AWAY;
let timers: ReturnType<typeof setTimeout>[] = [];

/**
 * Wraps a press so that a double tap counts once. The first tap often puts a new button under the thumb,
 * such as Send on the preview, and the second would press it unseen. Taps elsewhere are not held up.
 * Covering the spot takes a frame, so after a `quick` press it is at first only kept from other shielded presses.
 */
export const shielded = (onPress: () => void, quick?: boolean) => (press?: Press) => {
  const { pageX: x, pageY: y } = press?.nativeEvent ?? {};
  if (!x || !y) return onPress();
  if (Math.abs(x - lastQuickTap.x) < REACH && Math.abs(y - lastQuickTap.y) < REACH) return;
  onPress();
  const cover = () => lastTap.set({ x, y });
  timers.forEach(clearTimeout);
  timers = [setTimeout(() => lastTap.set((lastQuickTap = AWAY)), DOUBLE_TAP_MS)];
  if (!quick) return cover();
  lastQuickTap = { x, y };
  timers.push(setTimeout(cover, QUICKEST_SECOND_TAP_MS));
};

/** Covers the spot that was just tapped. It goes last in whatever fills the window. */
export function TapShield() {
  const { x, y } = useSyncExternalStore(lastTap.subscribe, lastTap.get);
  // It waits off the screen, since moving it costs far less than adding it.
  return (
    <Box
      aria-hidden
      collapsable={false}
      style={[styles.shield, { transform: [{ translateX: x }, { translateY: y }] }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    top: -REACH,
    left: -REACH,
    width: 2 * REACH,
    height: 2 * REACH,
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
});
