import type { FollowUpChanges } from '@workshop/core/api/follow-ups';

export interface FollowUpTables {
  /** What the controller has added to a declined finding. Most findings have no row. */
  followUps: {
    reportId: string;
    itemId: string;
    jobId: string;
    dueDate: string | null;
    note: string | null;
    outcome: NonNullable<FollowUpChanges['outcome']> | null;
    changedBy: string;
    changedAt: number;
  };
}
