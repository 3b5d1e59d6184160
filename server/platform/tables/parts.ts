import type { Part, PartReturn, PartsRequest } from '@workshop/core/api/parts';
import type { Flag } from '../database/columns';

export interface PartsTables {
  parts: Omit<Part, 'issuedAt' | 'onHand' | 'returns'> & {
    partKey: string;
    issuedAt: number | null;
    at: number;
    /** The entry that tells the DMS of its issue. */
    feedEntryId: string | null;
    /** The first of the rows that one prepared quantity has been split into. */
    splitFrom: string | null;
    /** Kept rather than deleted, since an issue made offline may still be on its way. */
    removedAt: number | null;
  };
  partReturns: PartReturn & { jobId: string; partId: string; at: number };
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
    awaitsParts: Flag;
  };
}
