import { MINUTE, SECOND } from '@workshop/core/calendar';
import { countdownAt, workedAt, type Timed } from '@workshop/core/clock/countdown';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../contexts/session';

/**
 * Whole steps since `origin`, in server time; 0 with no origin. Time is read, never counted, so a timer
 * that stopped in the background loses nothing. Call it in a leaf: a tick renders the caller again.
 */
function useStepsSince(origin: number | null, step: number): number {
  const { connection } = useSession();
  const subscribe = useCallback(
    (changed: () => void) => {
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
    },
    [connection, origin, step],
  );
  return useSyncExternalStore(subscribe, () =>
    origin === null ? 0 : Math.floor((connection.serverNow() - origin) / step),
  );
}

/** The server's time, to the minute. */
export const useMinute = () => useStepsSince(0, MINUTE) * MINUTE;

/** Ticks on the job's own second, and only while it runs. */
export function useCountdown(job: Timed) {
  const since = job.runningSince === null ? null : Date.parse(job.runningSince);
  const origin = since === null ? null : since - workedAt(job, since);
  const seconds = useStepsSince(origin, SECOND);
  return countdownAt(job, (origin ?? 0) + seconds * SECOND);
}
