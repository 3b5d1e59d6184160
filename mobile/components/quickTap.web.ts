import type { Press } from './primitives';

// Presses a `quick` button as the finger lifts, as a phone does. Left alone, a browser first plays the touch again as
// mouse events, and React handles each event twice. Whatever is not plainly a tap may still become the browser's click.

const SLOP = 10;
/** A touch this soon after scrolling may be meant only to stop it. */
const SCROLL_REST_MS = 150;
const TOUCH_EVENTS = ['touchstart', 'touchmove', 'touchend', 'touchcancel'];
const POINTER_EVENTS = [
  'pointerover',
  'pointerdown',
  'gotpointercapture',
  'pointerup',
  'lostpointercapture',
  'pointerout',
];

const presses = new WeakMap<Element, (press: Press) => void>();
let scrolledAt = -Infinity;
let down: PointerEvent | undefined;

const keepFromReact = (event: Event) => event.stopPropagation();

/** The ref for a quick button. */
export const quickTap = (onPress: (press: Press) => void) => (button: HTMLButtonElement | null) => {
  if (!button) return;
  if (!presses.has(button)) {
    for (const type of TOUCH_EVENTS) button.addEventListener(type, keepFromReact, { passive: true });
  }
  presses.set(button, onPress);
};

function pressOf({ target }: Event) {
  const button = target instanceof Element ? target.closest('button:enabled') : null;
  return button && presses.get(button);
}

function lifted(up: PointerEvent, start: PointerEvent) {
  if (up.pointerId !== start.pointerId || scrolledAt > start.timeStamp - SCROLL_REST_MS) return;
  if (Math.hypot(up.pageX - start.pageX, up.pageY - start.pageY) > SLOP) return;
  const press = pressOf(start);
  if (!press) return;
  // On the element itself, as the press may have taken it out of the page by then.
  start.target?.addEventListener('touchend', (end) => end.preventDefault(), { once: true });
  press({ nativeEvent: up });
}

const FIRST = { capture: true, passive: true };
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), FIRST);
addEventListener(
  'pointerdown',
  (event) => (down = event.pointerType === 'touch' && event.isPrimary ? event : undefined),
  FIRST,
);
addEventListener('pointerup', (event) => down && lifted(event, down), FIRST);
for (const type of POINTER_EVENTS)
  addEventListener(type, (event) => pressOf(event) && keepFromReact(event), FIRST);
