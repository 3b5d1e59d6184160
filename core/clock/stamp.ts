import { DAY, MINUTE } from '../time/calendar';
import type { TapTiming } from '../time/taps';

/** A slow request makes the two offsets differ by its delay. More than this means that the clock was changed. */
const OFFSET_TOLERANCE = MINUTE;

/** A phone that has lost power can start up believing that it is decades ago. */
const OLDEST_TAP = 366 * DAY;

interface Stamp {
  at: number;
  /** The phone's clock could not be trusted, so the controller should look at the interval. */
  doubtful: boolean;
}

export interface EarlierTap {
  at: number;
  deviceTime: number;
}

/** Whether the event says when it was tapped. One that does not is stamped as it arrives. */
export const isTimed = ({ deviceTime, clockOffset, sentAt }: TapTiming): boolean =>
  deviceTime !== undefined && (clockOffset !== undefined || sentAt !== undefined);

/**
 * When a tap happened, in server time. The offset known at the tap is preferred. The offset at
 * sending reveals a changed clock, and is used when only it puts the tap after the device's
 * previous one and in the past.
 */
export function stampTap(timing: TapTiming, received: number, previous?: EarlierTap): Stamp {
  if (!isTimed(timing)) return { at: received, doubtful: false };
  const deviceTime = Date.parse(timing.deviceTime ?? '');
  const offsets = [timing.clockOffset, timing.sentAt && received - Date.parse(timing.sentAt)];
  const readings = offsets.flatMap((offset) =>
    typeof offset === 'number' ? [Math.round(deviceTime + offset)] : [],
  );
  const clockChanged = Math.max(...readings) - Math.min(...readings) > OFFSET_TOLERANCE;

  // With a steady clock, an earlier device time means that the event was overtaken on its way here.
  const follows = previous && (clockChanged || deviceTime >= previous.deviceTime);
  const earliest = follows ? Math.min(previous.at, received) : -Infinity;
  const fitted = readings
    .filter((reading) => reading > received - OLDEST_TAP)
    .map((reading) => {
      const at = Math.min(Math.max(reading, earliest), received);
      return { at, moved: Math.abs(at - reading) };
    });

  const believable = fitted.find(({ moved }) => moved <= OFFSET_TOLERANCE);
  if (believable) return { at: believable.at, doubtful: clockChanged };
  const [nearest] = fitted.sort((a, b) => a.moved - b.moved);
  return { at: nearest?.at ?? received, doubtful: true };
}
