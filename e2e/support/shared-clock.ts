import type { BrowserContext } from '@playwright/test';
import type { TestServer } from '../../server/testing/test-server';

/** The server's clock and every device's, moved together. Timers keep to real time. */
export function sharedClock({ clock }: TestServer) {
  const errors = new Map<BrowserContext, number>();
  let frozen = false;

  function align(context: BrowserContext) {
    const time = clock.now() + (errors.get(context) ?? 0);
    return frozen ? context.clock.setFixedTime(time) : context.clock.setSystemTime(time);
  }

  async function change(move: () => void) {
    move();
    await Promise.all([...errors.keys()].map(align));
  }

  const setFrozen = (value: boolean) => change(() => clock.setTicking(!(frozen = value)));

  return {
    now: clock.now,
    advance: (milliseconds: number) => change(() => clock.advance(milliseconds)),
    set: (time: number) => change(() => clock.set(time)),
    /** For exact readings. Animations and debounced searches read the date, so they stall until `resume`. */
    freeze: () => setFrozen(true),
    resume: () => setFrozen(false),
    /** Puts a device on this clock, `wrongBy` milliseconds ahead of the server. */
    join(context: BrowserContext, wrongBy = 0) {
      errors.set(context, wrongBy);
      context.once('close', () => errors.delete(context));
      return align(context);
    },
  };
}
