import type { Activity } from '@workshop/core/api/day';
import type { Flag } from '@workshop/core/clock/intervals';
import type { DayCorrection } from '@workshop/core/day/corrections';
import type { DayMark } from '@workshop/core/day/spans';
import type { Json } from '../database/columns';

export interface DayTables {
  /** Never changed once written, like the corrections. Both take their `sequence` from the technician's clock. */
  dayEvents: DayMark & {
    id: string;
    techId: string;
    deviceTime: number;
    received: number;
    flags: Json<Flag[]>;
  };
  dayCorrections: DayCorrection & {
    id: string;
    dealershipId: string;
    techId: string;
    authorId: string;
    note: string;
    madeAt: number;
  };
  /** A dealership with no row has the default activities. */
  activityLists: {
    dealershipId: string;
    version: number;
    items: Json<Activity[]>;
    retired: Json<Activity[]>;
  };
}
