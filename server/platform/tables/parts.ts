import type { Part, PartsRequest } from '@workshop/core/api/parts';
import type { Flag } from '../database/columns';

export interface PartsTables {
  parts: Omit<Part, 'issuedAt' | 'onHand'> & {
    partKey: string;
    issuedAt: number | null;
    at: number;
    /** The entry that tells the DMS of its issue. */
    feedEntryId: string | null;
  };
  partsRequests: Omit<PartsRequest, 'at'> & { at: number };
  partsNotes: {
    id: string;
    jobId: string;
    /** The place in the thread, by arrival. */
    position: number;
    authorId: string | null;
    fromParts: Flag;
    text: string;
    at: number;
    readByParts: Flag;
    readByTechnician: Flag;
  };
}
