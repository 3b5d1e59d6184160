import { useSyncExternalStore } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { coveredSpot, REACH } from './doubleTap';
import { Box } from './primitives';

/** Covers the spot that was just tapped. It goes last in whatever fills the window. */
export function TapShield() {
  const { x, y } = useSyncExternalStore(coveredSpot.subscribe, coveredSpot.get);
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
