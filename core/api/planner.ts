import { z } from 'zod';
import { done, id, instant, requiredText } from './fields';
import { importRun, leftOutColumn } from './imports';
import { controllers, route } from './route';

const plannerKey = z.object({
  id,
  name: z.string(),
  /** The key's last four characters. The rest is shown only once, when it is made. */
  ending: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type PlannerKey = z.infer<typeof plannerKey>;

export const plannerKeyFields = z.object({
  name: requiredText(60, 'Name the system that will use this key'),
});

export const MOST_WAITING_COUNTED = 10_000;

const plannerStatus = z.object({
  keys: z.array(plannerKey),
  /** On the server. It has a folder inside for each kind of file. */
  folder: z.string(),
  /** Files in the watched folder that are of the wrong type or in the wrong place. */
  ignoredFiles: z.array(z.object({ path: z.string(), message: z.string() })),
  /** What came in by the API or the folder, newest first. */
  syncs: z.array(importRun),
  /** Columns that a controller has set to be left out, each with the field that it would fill. */
  leftOut: z.array(leftOutColumn),
  /** How many entries of the outgoing feed have never been fetched, up to `MOST_WAITING_COUNTED`. */
  feedWaiting: z.number(),
});

/** Admin's side of the planner link. The DMS's own routes take a key, and are in `server/features/planner/`. */
export const plannerRoutes = {
  getPlannerStatus: route({
    method: 'GET',
    path: '/planner-link',
    summary: "The planner's keys, watched folder and latest syncs",
    access: controllers,
    response: plannerStatus,
    follows: 'settings',
  }),
  addPlannerKey: route({
    method: 'POST',
    path: '/planner-link/keys',
    summary: 'Make a key for a DMS. Only this answer holds the key itself.',
    access: controllers,
    body: plannerKeyFields,
    response: plannerKey.extend({ key: z.string() }),
  }),
  revokePlannerKey: route({
    method: 'DELETE',
    path: '/planner-link/keys/:id',
    summary: 'Revoke a key at once',
    access: controllers,
    response: done,
  }),
};
