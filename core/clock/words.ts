import type { PauseReason } from '../api/jobs';
import type { Flag, ImposedStop, Stop } from './intervals';

export const PAUSE_WORDS: Record<PauseReason, string> = {
  awaiting_parts: 'Awaiting parts',
  awaiting_authority: 'Awaiting authority',
  break: 'Break',
};

export const STOP_WORDS: Record<Stop, string> = {
  ...PAUSE_WORDS,
  off: 'Clocked off',
  pause: 'Paused',
  switched: 'Went to another job',
  line: 'Went to another line',
  controller: 'Clocked off by a controller',
  moved: 'Paused when the job was reallocated',
  cancelled: 'Paused when the job was cancelled',
  completed: 'Paused as the job was complete',
  postponed: 'Paused when the job was moved to a later day',
};

export const FLAG_WORDS: Record<Flag, string> = {
  clock_changed: "The phone's clock was changed",
  overnight: 'Left running overnight',
  stated: 'Finish time given afterwards',
  moved: 'The job had been reallocated',
  cancelled: 'The job had been cancelled',
  completed: 'The job had been completed',
  postponed: 'The job had been moved to a later day',
  controller: "Work went on after a controller's clock-off",
};

/** Each follows "Job 1042". */
export const IMPOSED_WORDS: Record<ImposedStop, string> = {
  controller: 'was clocked off',
  moved: 'was taken off your list',
  cancelled: 'was cancelled',
  completed: 'was completed',
  postponed: 'was moved to a later day',
};
