import type { BrowserContext } from '@playwright/test';
import type { TestServer } from '../../server/testing/test-server';

/** Playwright's Date makes a plain date for a subclass too, so `TZDate` would show every time in UTC. */
const KEEP_DATE_SUBCLASSES = `Date = new Proxy(Date, {
  construct: (Base, values, { prototype }) => Object.setPrototypeOf(new Base(...values), prototype),
})`;

/** The server's clock and every device's, moved together. Timers keep to real time. */
export function sharedClock({ clock }: TestServer) {
  const errors = new Map<BrowserContext, number>();
  let frozen = false;

  function align(context: BrowserContext, ahead = 0) {
    const time = clock.now() + ahead + (errors.get(context) ?? 0);
    return frozen ? context.clock.setFixedTime(time) : context.clock.setSystemTime(time);
  }

  const alignAll = (ahead = 0) => Promise.all([...errors.keys()].map((context) => align(context, ahead)));

  /** Devices go first. One that heard the server's new time before its own moved would count the jump twice. */
  async function advance(milliseconds: number) {
    await alignAll(milliseconds);
    clock.advance(milliseconds);
  }

  async function setFrozen(value: boolean) {
    clock.setTicking(!(frozen = value));
    await alignAll();
  }

  return {
    now: clock.now,
    advance,
    set: (time: number) => advance(time - clock.now()),
    /** For exact readings. Animations and debounced searches read the date, so they stall until `resume`. */
    freeze: () => setFrozen(true),
    resume: () => setFrozen(false),
    /** Puts a device on this clock, `wrongBy` milliseconds ahead of the server. */
    async join(context: BrowserContext, wrongBy = 0) {
      errors.set(context, wrongBy);
      context.once('close', () => errors.delete(context));
      await align(context);
      await context.addInitScript(KEEP_DATE_SUBCLASSES);
    },
  };
}
