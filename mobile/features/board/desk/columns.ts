import type { Span } from '@workshop/core/clock/corrections';
import { TOUCH_TARGET } from '../../../styles';
import { lengthOf } from './blocks';

/** Every row is this tall, with its line, which is how a drag knows the row that it is over. */
export const ROW_HEIGHT = TOUCH_TARGET + 1;

export const COLUMNS = {
  name: { width: 130, paddingRight: 8 },
  now: { width: 140, paddingRight: 8, alignItems: 'flex-start' },
  day: { flex: 1, alignSelf: 'stretch' },
  free: { width: 56, alignItems: 'flex-end' },
} as const;

/** A length of time as a share of the day's column. */
export const across = (axis: Span, ms: number) => `${(100 * ms) / lengthOf(axis)}%` as const;
