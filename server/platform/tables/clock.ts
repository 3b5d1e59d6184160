import type { ClockEvent } from '@workshop/core/api/clock';
import type { ClockType, Flag, Stop } from '@workshop/core/clock/intervals';
import type { EarlierTap } from '@workshop/core/clock/stamp';
import type { Flag as Bit, Json } from '../database/columns';

interface Owned {
  id: string;
  techId: string;
  jobId: string;
  /** The line that the time is booked to. Null on an event that only stops the clock. */
  lineId: string | null;
  sequence: number;
}

export interface ClockTables {
  /** One row for each technician. Whoever changes their time locks it first. */
  technicianClocks: {
    techId: string;
    sequence: number;
    newestAt: number;
    /** No correction reaches past this time. */
    correctedUntil: number;
    /** The latest tap from each of their recent devices, by session. */
    lastTaps: Json<Record<string, EarlierTap>>;
  };
  /** Never changed once written, like the corrections. */
  clockEvents: Owned & {
    type: ClockType;
    reason: Stop | null;
    leavesJobId: string | null;
    at: number;
    deviceTime: number;
    received: number;
    source: ClockEvent['source'];
    flags: Json<Flag[]>;
    /** The controller who clocked the technician off, and why. */
    authorId: string | null;
    note: string | null;
    /** See `Clocking`. */
    yields: Bit;
  };
  /** The latest stop that someone else made of a technician's clock on a job, until they acknowledge it. */
  clockInterruptions: { techId: string; jobId: string; eventId: string };
  clockCorrections: Owned & {
    wasStartedAt: number | null;
    wasEndedAt: number | null;
    startedAt: number;
    endedAt: number;
    stop: Stop;
    /** The latest of its four times. */
    reachesTo: number;
    authorId: string;
    note: string;
    madeAt: number;
  };
  /** Derived from the events and corrections: the time that counts. */
  clockIntervals: Owned & {
    dealershipId: string;
    startedAt: number;
    endedAt: number | null;
    stop: Stop | null;
    /** Null when there is nothing for the controller to check. */
    flags: Json<Flag[]> | null;
    corrected: Bit;
  };
}
