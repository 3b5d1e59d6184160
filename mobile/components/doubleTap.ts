import type { Press, TouchableProps } from './primitives';
import { observable } from './prompts';

const DOUBLE_TAP_MS = 350;
const QUICKEST_SECOND_TAP_MS = 70;
/** How far the second half of a gloved double tap may land from the first. */
export const REACH = 28;

const AWAY = { x: -REACH, y: -REACH };
export const coveredSpot = observable(AWAY);
let lastQuickTap = AWAY;
let timers: ReturnType<typeof setTimeout>[] = [];

/**
 * Wraps a press so that a double tap counts once. The first tap often puts a new button under the thumb,
 * such as Send on the preview, and the second would press it unseen. Taps elsewhere are not held up.
 * Covering the spot takes a frame, so after a `quick` press it is at first only kept from other buttons.
 */
export const shielded =
  (onPress: () => void, { quick, repeatable }: Pick<TouchableProps, 'quick' | 'repeatable'> = {}) =>
  (press?: Press) => {
    const { pageX: x, pageY: y } = press?.nativeEvent ?? {};
    if (!x || !y) return onPress();
    if (Math.abs(x - lastQuickTap.x) < REACH && Math.abs(y - lastQuickTap.y) < REACH) return;
    onPress();
    if (repeatable) return;
    const cover = () => coveredSpot.set({ x, y });
    timers.forEach(clearTimeout);
    timers = [setTimeout(() => coveredSpot.set((lastQuickTap = AWAY)), DOUBLE_TAP_MS)];
    if (!quick) return cover();
    lastQuickTap = { x, y };
    timers.push(setTimeout(cover, QUICKEST_SECOND_TAP_MS));
  };
