import type { GestureResponderEvent, View } from 'react-native';
import { create } from 'zustand';

// A tap often puts a new button under the thumb, such as Send on the preview, and the second half of a gloved
// double tap would press it unseen. So the spot that was tapped takes no taps for a moment.

const DOUBLE_TAP_MS = 350;
/** How far the second half of a double tap may land from the first. */
const REACH = 28;

interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `reach` lies around the last tap, and `covered` is the part of it that takes no taps. */
export const useTapGuard = create<{ reach?: Area; covered?: Area }>(() => ({}));
let release: ReturnType<typeof setTimeout> | undefined;

/** A press from a keyboard or a screen reader has no place. */
function placeOf(press?: GestureResponderEvent) {
  const { pageX: x, pageY: y } = press?.nativeEvent ?? {};
  return x && y ? { x, y } : undefined;
}

const overlap = (one: Area, other: Area) => ({
  left: Math.max(one.left, other.left),
  top: Math.max(one.top, other.top),
  right: Math.min(one.right, other.right),
  bottom: Math.min(one.bottom, other.bottom),
});

export function isSecondTap(press: GestureResponderEvent): boolean {
  const place = placeOf(press);
  const { covered } = useTapGuard.getState();
  if (!place || !covered) return false;
  const { x, y } = place;
  return x >= covered.left && x < covered.right && y >= covered.top && y < covered.bottom;
}

/** Covers the tapped spot, as far as the control's own edges, so that its neighbours still work. */
export function guardTap(press: GestureResponderEvent, control?: View | null): void {
  const place = placeOf(press);
  if (!place) return;
  const { x, y } = place;
  const reach = { left: x - REACH, top: y - REACH, right: x + REACH, bottom: y + REACH };
  useTapGuard.setState({ reach, covered: control ? overlap(reach, control.getBoundingClientRect()) : reach });
  clearTimeout(release);
  release = setTimeout(() => useTapGuard.setState({}, true), DOUBLE_TAP_MS);
}

/** When a sheet or a question comes or goes, the control has no neighbours left: all around it is new. */
export const coverWholeReach = () => useTapGuard.setState(({ reach }) => ({ covered: reach }));
