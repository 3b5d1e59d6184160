import type { ChecklistEdit, ChecklistItem } from '@workshop/core/api/checklist';
import { outcomeOf } from '@workshop/core/jobs/checklist';
import { useEnqueue, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import type { Overlay } from '../../services/snapshots/snapshot';

export const checklistOverlay: Overlay<'getChecklist'> = {
  tickChecklistItem: (items, { input: { params, body = {} } }) =>
    items.map((item) =>
      item.key === params.key
        ? {
            ...item,
            ...outcomeOf(body),
            note: body.note === undefined ? item.note : body.note || null,
          }
        : item,
    ),
  addChecklistItem: (items, { jobId, input: { body } }) =>
    items.some(({ key }) => key === body.key)
      ? items
      : [
          ...items,
          { ...body, jobId, origin: 'job', done: false, notApplicable: null, note: null, by: null, at: null },
        ],
};

export const useChecklist = (jobId: string) =>
  useServerData('getChecklist', { params: { id: jobId } }, { overlay: checklistOverlay });

export function useChecklistEdits(jobId: string) {
  const enqueue = useEnqueue();
  const { device } = useSession();
  const edit = ({ key }: ChecklistItem, body: ChecklistEdit, summary: string) =>
    enqueue({
      route: 'tickChecklistItem',
      input: { params: { id: jobId, key }, body },
      jobId,
      summary,
      needs: [key],
    });
  return {
    tick: (item: ChecklistItem, done: boolean) =>
      edit(item, { done }, `${done ? 'Ticked' : 'Unticked'} “${item.label}”`),
    note: (item: ChecklistItem, note: string) =>
      edit(item, { note }, `Note on “${item.label}”: ${note || 'cleared'}`),
    notApplicable: (item: ChecklistItem, reason: string) =>
      edit(item, { notApplicable: reason }, `“${item.label}” does not apply: ${reason}`),
    add(step: Pick<ChecklistItem, 'label' | 'mandatory'>) {
      const key = device.newId();
      const input = { params: { id: jobId }, body: { ...step, key } };
      return enqueue({
        route: 'addChecklistItem',
        input,
        jobId,
        summary: `Added “${step.label}” to the checklist`,
        creates: key,
      });
    },
  };
}
