import type { Tyre } from '@workshop/core/tyres/list';
import type { Flag } from '../database/columns';

export interface TyreTables {
  tyres: Tyre & { id: string; dealershipId: string; active: Flag };
  /** Follows from `tyres`, and is kept so that each phone's fetch need not read the whole list. */
  tyreShortlists: { dealershipId: string; size: string; tyres: string };
  vehicleTyres: {
    vehicleId: string;
    front: string;
    /** Null while it is the same as the front. */
    rear: string | null;
    /** The visit on which the sizes were entered. */
    jobId: string;
    tappedAt: number;
  };
}
