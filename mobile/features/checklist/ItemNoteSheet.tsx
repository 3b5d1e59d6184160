import { CHECKLIST_NOTE_LIMIT, type ChecklistItem } from '@workshop/core/api/checklist';
import { text } from '@workshop/core/api/fields';
import { z } from 'zod';
import { Button, FormText, Sheet, useSchemaForm } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useChecklistEdits } from './useChecklist';

const noteForm = z.object({ note: text(CHECKLIST_NOTE_LIMIT) });

export function ItemNoteSheet({ item, onClose }: { item: ChecklistItem; onClose: () => void }) {
  const edits = useChecklistEdits(item.jobId);
  const { control, handleSubmit, formState } = useSchemaForm(noteForm, { note: item.note ?? '' });
  const save = handleSubmit(async ({ note }) => (await edits.note(item, note)) && onClose());
  const remove = useCommand(
    (call) => call('removeChecklistItem', { params: { id: item.jobId, key: item.key } }),
    { onSuccess: onClose },
  );
  const removable = useProfile().user.role === 'controller' && item.origin === 'job';
  return (
    <Sheet
      title={item.label}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Save note" onPress={save} />}
    >
      <FormText
        control={control}
        name="note"
        label="Note"
        multiline
        autoFocus
        counter={CHECKLIST_NOTE_LIMIT}
      />
      {removable && (
        <Button
          variant="link"
          tone="urgent"
          label="Remove this item"
          busy={remove.isPending}
          onPress={remove.mutate}
        />
      )}
    </Sheet>
  );
}
