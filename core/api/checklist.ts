import { z } from 'zod';
import { clientId, done, id, instant, requiredText, text } from './fields';
import { job } from './jobs';
import { controllers, roles, route, workshop } from './route';

const checklistItem = z.object({
  jobId: id,
  key: z.string(),
  label: z.string(),
  mandatory: z.boolean(),
  /** From the template, added for this job alone, or extra work that the customer approved. */
  origin: z.enum(['template', 'job', 'approved']),
  done: z.boolean(),
  notApplicable: z.string().nullable().default(null).describe('Why it does not apply, in place of a tick'),
  note: z.string().nullable(),
  by: id.nullable(),
  at: instant.nullable(),
});
export type ChecklistItem = z.infer<typeof checklistItem>;

export const CHECKLIST_NOTE_LIMIT = 500;

export const notApplicableReason = requiredText(CHECKLIST_NOTE_LIMIT, 'Say why it does not apply');

const checklistEdit = z
  .object({
    done: z.boolean(),
    notApplicable: notApplicableReason,
    note: text(CHECKLIST_NOTE_LIMIT).nullable(),
  })
  .partial();
export type ChecklistEdit = z.infer<typeof checklistEdit>;

export const checklistStep = z.object({
  label: requiredText(200, 'Say what is to be done'),
  mandatory: z.boolean(),
});

export const checklistTemplateFields = z.object({
  name: requiredText(100, 'Give the checklist a name'),
  jobTypes: z.array(requiredText(50).toLowerCase()).max(50),
  items: z
    .array(checklistStep.extend({ key: id }))
    .min(1, 'Add at least one item')
    .max(200, 'Use at most 200 items')
    .refine(
      (items) => new Set(items.map(({ key }) => key)).size === items.length,
      'Each item needs its own key',
    ),
});

const checklistTemplate = z.object({
  id,
  dealershipId: id,
  name: z.string(),
  jobTypes: z.array(z.string()),
  items: z.array(z.object({ key: z.string(), label: z.string(), mandatory: z.boolean() })),
});
export type ChecklistTemplate = z.infer<typeof checklistTemplate>;

const versionedTemplate = checklistTemplate.extend({ itemsVersion: z.string() });
export type VersionedTemplate = z.infer<typeof versionedTemplate>;

const templateChanges = checklistTemplateFields
  .extend({
    itemsVersion: z.string().max(64).describe('That of the items that were edited. A stale one is refused.'),
  })
  .partial();
export type TemplateChanges = z.infer<typeof templateChanges>;

export const checklistRoutes = {
  getChecklist: route({
    method: 'GET',
    path: '/jobs/:id/checklist',
    summary: "A job's checklist",
    access: roles,
    response: z.array(checklistItem),
    stored: true,
    aspect: 'checklist',
  }),
  tickChecklistItem: route({
    method: 'PUT',
    path: '/jobs/:id/checklist/:key',
    summary: 'Tick a checklist item, say why it does not apply, or change its note',
    access: workshop,
    body: checklistEdit,
    response: checklistItem,
    lane: 'edits',
    aspect: 'checklist',
  }),
  addChecklistItem: route({
    method: 'POST',
    path: '/jobs/:id/checklist',
    summary: 'Add a checklist item for this job alone',
    access: workshop,
    body: checklistStep.extend({ key: clientId }),
    response: checklistItem,
    lane: 'edits',
  }),
  removeChecklistItem: route({
    method: 'DELETE',
    path: '/jobs/:id/checklist/:key',
    summary: 'Remove an item that was added for this job alone',
    access: controllers,
    response: done,
  }),
  chooseChecklist: route({
    method: 'PUT',
    path: '/jobs/:id/checklist-template',
    summary: "Choose a job's checklist template, or null for that of its job type",
    access: controllers,
    body: z.object({ checklistTemplateId: id.nullable() }),
    response: job,
  }),
  completeJob: route({
    method: 'POST',
    path: '/jobs/:id/complete',
    summary: 'Complete a job that is clocked off and has its mandatory items done',
    access: workshop,
    body: z.object({
      noVhcReason: requiredText(200)
        .optional()
        .describe('Needed if its type requires a VHC that is not done'),
    }),
    response: job,
    lane: 'edits',
  }),
  reopenJob: route({
    method: 'POST',
    path: '/jobs/:id/reopen',
    summary: 'Reopen a completed job',
    access: controllers,
    response: job,
  }),
  listChecklistTemplates: route({
    method: 'GET',
    path: '/checklist-templates',
    summary: "The dealership's checklist templates",
    access: controllers,
    response: z.array(versionedTemplate),
    follows: 'settings',
  }),
  saveChecklistTemplate: route({
    method: 'PUT',
    path: '/checklist-templates/:id',
    summary:
      'Change a checklist template, or make one from a name and items. Jobs that have begun keep their items.',
    access: controllers,
    body: templateChanges,
    response: versionedTemplate,
  }),
  deleteChecklistTemplate: route({
    method: 'DELETE',
    path: '/checklist-templates/:id',
    summary: 'Delete a checklist template',
    access: controllers,
    response: done,
  }),
};
