import { CHECKLIST_NOTE_LIMIT, notApplicableReason, type ChecklistItem } from '@workshop/core/api/checklist';
import { text } from '@workshop/core/api/fields';
import { mayNotApply } from '@workshop/core/jobs/checklist';
import { Button, TextSheet } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useChecklist, useChecklistEdits } from './useChecklist';

const noteText = text(CHECKLIST_NOTE_LIMIT);

export function ItemNoteSheet({ item: opened, onClose }: { item: ChecklistItem; onClose: () => void }) {
  const item = useChecklist(opened.jobId).data?.find(({ key }) => key === opened.key) ?? opened;
  const edits = useChecklistEdits(item.jobId);
  const remove = useCommand(
    (call) => call('removeChecklistItem', { params: { id: item.jobId, key: item.key } }),
    { onSuccess: onClose },
  );
  const removable = useProfile().user.role === 'controller' && item.origin === 'job';
  const notApplicable = mayNotApply(item)
    ? {
        label: 'Not applicable',
        schema: notApplicableReason,
        onSave: (reason: string) => edits.notApplicable(item, reason),
      }
    : undefined;
  return (
    <TextSheet
      multiline
      title={item.label}
      label="Note"
      hint={notApplicable && 'Or say why it does not apply to this vehicle'}
      saveLabel="Save note"
      schema={noteText}
      saved={item.note}
      onSave={(note) => edits.note(item, note)}
      other={notApplicable}
      onClose={onClose}
    >
      {removable && (
        <Button
          variant="link"
          tone="urgent"
          label="Remove this item"
          busy={remove.isPending}
          onPress={remove.mutate}
        />
      )}
    </TextSheet>
  );
}
