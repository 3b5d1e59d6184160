import type { PointerEvent } from 'react';
import type { Press } from './primitives';

const SLOP = 10;
/** A touch this soon after scrolling may be meant only to stop it. */
const SCROLL_REST_MS = 150;

let scrolledAt = -Infinity;
let down: Pick<PointerEvent, 'pageX' | 'pageY' | 'timeStamp'> | undefined;

addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true, passive: true });

/**
 * Presses as the finger lifts, as a phone does. A browser first plays the touch again as six mouse events.
 * Whatever is not plainly a tap is left for the browser to judge, and may still become a click.
 */
export const quickTap = (onPress: (press: Press) => void) => ({
  onPointerDown(event: PointerEvent) {
    down = event.pointerType === 'touch' && event.isPrimary ? event : undefined;
  },
  onPointerUp(event: PointerEvent) {
    const start = down;
    down = undefined;
    if (!start || !event.isPrimary || scrolledAt > start.timeStamp - SCROLL_REST_MS) return;
    if (Math.hypot(event.pageX - start.pageX, event.pageY - start.pageY) > SLOP) return;
    // Not through React, as the press may have removed the element by then.
    event.target.addEventListener('touchend', (end) => end.preventDefault(), { once: true });
    onPress(event);
  },
});
