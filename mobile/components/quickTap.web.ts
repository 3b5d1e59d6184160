import type { Press } from './primitives';

// Presses a `quick` button as the finger lifts, as a phone does. Left alone, a browser first plays the touch again as
// mouse events, and React handles each event twice. Whatever is not plainly a tap may still become the browser's click.

const SLOP = 10;
/** A touch this soon after scrolling may be meant only to stop it. */
const SCROLL_REST_MS = 150;
const KEPT_FROM_REACT = [
  'pointerover',
  'gotpointercapture',
  'lostpointercapture',
  'pointerout',
  'touchstart',
  'touchmove',
  'touchcancel',
];

const presses = new WeakMap<Element, (press: Press) => void>();
let scrolledAt = -Infinity;
let down: PointerEvent | undefined;

/** The ref for a quick button. It lets go again, as the same element may next be a button that is not quick. */
export const quickTap = (onPress: (press: Press) => void) => (button: HTMLButtonElement) => {
  presses.set(button, onPress);
  return () => void presses.delete(button);
};

function pressOf({ target }: Event) {
  const button = target instanceof Element ? target.closest('button') : null;
  return button && presses.get(button);
}

function keepFromReact(event: Event) {
  if (pressOf(event)) event.stopPropagation();
}

function lifted(up: PointerEvent, start: PointerEvent) {
  if (up.pointerId !== start.pointerId || scrolledAt > start.timeStamp - SCROLL_REST_MS) return;
  if (Math.hypot(up.pageX - start.pageX, up.pageY - start.pageY) > SLOP) return;
  const press = pressOf(start);
  if (!press) return;
  // On the element itself, as the press may have taken it out of the page by then.
  start.target?.addEventListener('touchend', withoutClick, { once: true });
  press({ nativeEvent: up });
}

function withoutClick(end: Event) {
  end.preventDefault();
  end.stopPropagation();
}

const FIRST = { capture: true, passive: true };
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), FIRST);
addEventListener(
  'pointerdown',
  (event) => {
    keepFromReact(event);
    down = event.pointerType === 'touch' && event.isPrimary ? event : undefined;
  },
  FIRST,
);
addEventListener(
  'pointerup',
  (event) => {
    keepFromReact(event);
    if (down) lifted(event, down);
  },
  FIRST,
);
for (const type of KEPT_FROM_REACT) addEventListener(type, keepFromReact, FIRST);
