import type { ChecklistEdit, ChecklistItem, ChecklistTemplate } from '../api/checklist';
import type { Job } from '../api/jobs';
import { counted } from '../text/plural';

type Step = Pick<ChecklistItem, 'key' | 'label' | 'mandatory' | 'done' | 'notApplicable'>;

/** An item is open, done or not applicable, so an edit to either field sets both. */
export function outcomeOf({ done, notApplicable }: ChecklistEdit) {
  if (notApplicable) return { done: false, notApplicable };
  return done === undefined ? undefined : { done, notApplicable: null };
}

/** The customer pays for approved work, so only a controller's amendment can drop it. */
export const mayNotApply = ({ origin }: Pick<ChecklistItem, 'origin'>) => origin !== 'approved';

export const applicableItems = <Item extends Step>(items: readonly Item[]) =>
  items.filter(({ notApplicable }) => !notApplicable);

/** Rounded down, so that 100% always means every item that applies. */
export function percentDone(items: readonly Step[]) {
  const applicable = applicableItems(items);
  if (applicable.length === 0) return 100;
  return Math.floor((100 * applicable.filter(({ done }) => done).length) / applicable.length);
}

export const missingItems = <Item extends Step>(items: readonly Item[]) =>
  applicableItems(items).filter(({ mandatory, done }) => mandatory && !done);

interface CompletionBlock {
  code: 'job_cancelled' | 'checklist_incomplete' | 'still_clocked_on';
  message: string;
}

export function completionBlock(
  job: Pick<Job, 'status'>,
  items: readonly Step[],
): CompletionBlock | undefined {
  if (job.status === 'cancelled') return { code: 'job_cancelled', message: 'This job was cancelled.' };
  const [first, ...others] = missingItems(items);
  if (first) {
    const rest = others.length === 0 ? '' : ` and ${counted(others.length, 'more mandatory item')}`;
    return { code: 'checklist_incomplete', message: `Tick “${first.label}”${rest} first.` };
  }
  if (job.status === 'in_progress') return { code: 'still_clocked_on', message: 'Clock off this job first.' };
  return undefined;
}

/** The template that the controller chose for this job, or else the one for its job type. */
export const templateFor = <Template extends Pick<ChecklistTemplate, 'id' | 'jobTypes'>>(
  job: Pick<Job, 'checklistTemplateId' | 'jobType'>,
  templates: readonly Template[],
) =>
  templates.find(({ id }) => id === job.checklistTemplateId) ??
  templates.find(({ jobTypes }) => jobTypes.includes(job.jobType.trim().toLowerCase()));
