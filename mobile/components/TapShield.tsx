import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { coverWholeReach, useTapGuard } from './doubleTap';

/** Keeps the second half of a double tap from text fields and links too. It goes last in the topmost layer. */
export function TapShield() {
  const covered = useTapGuard((guard) => guard.covered);
  useLayoutEffect(() => {
    coverWholeReach();
    return coverWholeReach;
  }, []);
  if (!covered) return null;
  const { left, top, right, bottom } = covered;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={{ position: 'absolute', left, top, width: right - left, height: bottom - top }}
    />
  );
}
