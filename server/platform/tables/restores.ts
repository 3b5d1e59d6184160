export interface RestoreTables {
  /** Each time that a dealership was put back to a backup. A planned move is not one. */
  restores: {
    dealershipId: string;
    restoredAt: number;
    backupTakenAt: number;
    /** The last cursor that the backup's feed had given out. */
    feedEndsAt: number;
    /** When a controller took the notice off the board. */
    closedAt: number | null;
  };
  /** What may have been stopped since the backup. `id` is that of a user, a planner key, or a job whose link is open. */
  restoreHolds: { id: string; dealershipId: string };
}
