import { dayAt, MINUTE, SECOND, type Day } from '@workshop/core/time/calendar';
import { countdownAt, workedAt, type Timed } from '@workshop/core/clock/countdown';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useProfile } from './serverData';
import { useSession } from './session';

/**
 * Reads a plain value from the server's time at each `step` after `origin`, and renders the caller again
 * when it differs. Time is read, never counted, so a timer that stopped in the background loses nothing.
 */
function useReading<Value>(origin: number | null, step: number, read: (now: number) => Value): Value {
  const { connection } = useSession();
  const subscribe = (changed: () => void) => {
    if (origin === null) return () => undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = () => {
      clearTimeout(timer);
      changed();
      timer = setTimeout(tick, step - (Math.abs(connection.serverNow() - origin) % step));
    };
    tick();
    const stopFollowingOffset = connection.state.subscribe(tick);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      stopFollowingOffset();
      appState.remove();
    };
  };
  return useSyncExternalStore(subscribe, () => read(connection.serverNow()));
}

export const useEachMinute = <Value extends string | number | boolean | undefined>(
  read: (now: number) => Value,
) => useReading(0, MINUTE, read);

/** The server's time, to the minute. */
export const useMinute = () => useEachMinute((now) => now - (now % MINUTE));

export function useToday(): Day {
  const { timeZone } = useProfile().dealership;
  return useEachMinute((now) => dayAt(now, timeZone));
}

/** Ticks on the job's own second, and only while someone's clock runs. Call it in a leaf, as each tick renders the caller. */
export function useCountdown(job: Timed) {
  const latest = job.running.at(-1);
  const since = latest ? Date.parse(latest.since) : null;
  const origin = since === null ? null : since - workedAt(job, since);
  const lastTick = useReading(origin, SECOND, (now) =>
    origin === null ? 0 : now - ((now - origin) % SECOND),
  );
  return countdownAt(job, lastTick);
}
