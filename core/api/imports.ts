import { z } from 'zod';
import { clientId, done, id, instant, requiredText, text } from './fields';
import { controllers, route } from './route';

export const importKinds = ['jobs', 'menu', 'stock', 'tyres', 'vehicles', 'history'] as const;
export const importKind = z.enum(importKinds, `Use one of: ${importKinds.join(', ')}`);
export type ImportKind = z.infer<typeof importKind>;

export const MAX_IMPORT_BYTES = 64 * 1024 * 1024;
export const IMPORT_TOO_LARGE = 'The file is larger than 64 MB. Split it up.';

const rejection = z.object({ row: z.number(), column: z.string(), message: z.string() });
export type Rejection = z.infer<typeof rejection>;

export const importResult = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** At most a thousand problems. A row may have several. */
  rejected: z.array(rejection),
  rejectedRows: z.number(),
  /** What was assumed about the file, for a person to check. */
  notes: z.array(z.string()),
  /** Headings that matched no field, so that their columns were not imported. */
  ignoredColumns: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResult>;

export const importPreview = z.object({
  columns: z.array(
    z.object({
      heading: z.string(),
      field: z.string().nullable(),
      /** The column's first value, and what it is taken to mean where that is not plain. */
      example: z.string(),
      readAs: z.string().nullable(),
    }),
  ),
  /** What must be put right in the headings before any row can be read. */
  problem: z.string().nullable(),
  result: importResult.nullable(),
});
export type ImportPreview = z.infer<typeof importPreview>;

const headingChoice = z.object({ heading: requiredText(200), field: text(100).nullable() });
export type HeadingChoice = z.infer<typeof headingChoice>;

export const leftOutColumn = z.object({ kind: importKind, heading: z.string(), field: z.string() });
export type LeftOutColumn = z.infer<typeof leftOutColumn>;

function parseJson(typed: string): unknown {
  try {
    return JSON.parse(typed);
  } catch {
    return undefined;
  }
}

export const importQuery = z.object({
  dryRun: z.stringbool().default(false),
  /** Given by a client that wants to follow the progress. */
  runId: clientId.optional(),
  fileName: text(255).default(''),
  /** Matches for this file's headings. An import remembers them for later files, and a preview does not. */
  headings: z
    .string()
    .transform(parseJson)
    .pipe(z.array(headingChoice, 'Must be a JSON array of {heading, field}').max(200))
    .optional(),
});

const importFormat = z.object({
  kind: importKind,
  fields: z.array(
    z.object({ name: z.string(), label: z.string(), example: z.string(), required: z.boolean() }),
  ),
  /** A CSV file with every heading and no rows. */
  template: z.string(),
});
export type ImportFormat = z.infer<typeof importFormat>;

export const importRun = z.object({
  id,
  kind: importKind,
  source: z.enum(['upload', 'command', 'api', 'folder']),
  fileName: z.string(),
  startedAt: instant,
  rowsDone: z.number(),
  /** Null while the file is being read. */
  rowCount: z.number().nullable(),
  result: importResult.nullable(),
  /** Why the file as a whole was refused, or the import stopped. */
  failure: z.string().nullable(),
});
export type ImportRun = z.infer<typeof importRun>;

const plannerName = z.object({
  id,
  /** As the planner wrote it. Null if it is a deleted account's. */
  name: z.string().nullable(),
  techId: id.nullable(),
  jobsWaiting: z.number(),
});
export type PlannerName = z.infer<typeof plannerName>;

/** The routes that take a file as their body are `POST /imports/{kind}` and `POST /imports/{kind}/preview`. */
export const importRoutes = {
  listImportFormats: route({
    method: 'GET',
    path: '/import-formats',
    summary: 'The columns of each kind of import, with a template',
    access: controllers,
    response: z.array(importFormat),
    follows: 'settings',
  }),
  chooseImportHeading: route({
    method: 'PUT',
    path: '/import-headings',
    summary:
      'Say which field a heading holds, or that its column is left out. Every later import remembers it.',
    access: controllers,
    body: headingChoice.extend({ kind: importKind }),
    response: done,
  }),
  listPlannerNames: route({
    method: 'GET',
    path: '/planner-names',
    summary:
      "The planner's names for technicians that open jobs are waiting on, and those that have been matched",
    access: controllers,
    response: z.array(plannerName),
    follows: 'settings',
  }),
  matchPlannerName: route({
    method: 'PUT',
    path: '/planner-names/:id',
    summary: 'Say which technician a name means. Its waiting jobs are allocated at once.',
    access: controllers,
    body: z.object({ techId: id.nullable() }),
    response: done,
  }),
  getImportRun: route({
    method: 'GET',
    path: '/import-runs/:id',
    summary: 'How far an import has got, and its result',
    access: controllers,
    response: importRun,
    follows: 'settings',
  }),
};
