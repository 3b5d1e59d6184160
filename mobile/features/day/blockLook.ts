import type { Span } from '@workshop/core/clock/corrections';
import type { Doing } from '@workshop/core/day/spans';

export const BLOCK_INKS = {
  worked: 'ok',
  running: 'onFill',
  overrun: 'onFill',
  close: 'recommended',
  late: 'urgent',
  toCome: 'action',
  heldUp: 'recommended',
  other: 'text',
} as const;

export interface Block extends Span {
  look: keyof typeof BLOCK_INKS;
  label?: string;
}

/** Idle time is the strip's own ground, and has no block. */
export function lookOf({ kind, reason }: Doing, goingOn: boolean): Block['look'] | undefined {
  if (kind === 'job') return goingOn ? 'running' : 'worked';
  if (kind === 'activity' || reason === 'break') return 'other';
  return reason ? 'heldUp' : undefined;
}
