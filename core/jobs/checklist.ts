import type { ChecklistItem, ChecklistTemplate } from '../api/checklist';
import type { Job } from '../api/jobs';
import { counted } from '../text/plural';

type Step = Pick<ChecklistItem, 'key' | 'label' | 'mandatory' | 'done'>;

/** Rounded down, so that 100% always means every item. */
export const percentDone = (items: readonly Step[]) =>
  items.length === 0 ? 100 : Math.floor((100 * items.filter(({ done }) => done).length) / items.length);

export const missingItems = <Item extends Step>(items: readonly Item[]) =>
  items.filter(({ mandatory, done }) => mandatory && !done);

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
