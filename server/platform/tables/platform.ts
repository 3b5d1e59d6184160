import type { Json } from '../database/columns';

export interface PlatformTables {
  migrations: { name: string };
  installation: { name: string; value: string };
  /** Each queued write that was applied, with the answer that a repeat gets. */
  actions: { userId: string; id: string; route: string; answer: Json<unknown> | null; at: number };
  /** All that is kept of older ones: their digests, end to end. */
  spentActions: { bucket: number; digests: string };
  /** How long a dealership has chosen to keep videos, and the last cursor that has gone from its feed. */
  retention: { dealershipId: string; videoMonths: number | null; feedPrunedTo: number | null };
  attempts: { key: string; count: number; resetAt: number };
  /** New with each change to the menu or the tyres. */
  menuVersions: { dealershipId: string; version: string };
  /** While a task runs, `runAt` is the end of its lease. */
  tasks: { id: string; kind: string; payload: Json<unknown>; tries: number; runAt: number };
}
