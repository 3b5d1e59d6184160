import { checklistStep } from '@workshop/core/api/checklist';
import { Button, FormSwitch, FormText, Sheet, useSchemaForm } from '../../components';
import { useChecklistEdits } from './useChecklist';

export function AddItemSheet({ jobId, onClose }: { jobId: string; onClose: () => void }) {
  const edits = useChecklistEdits(jobId);
  const { control, handleSubmit, formState } = useSchemaForm(checklistStep, { label: '', mandatory: false });
  const add = handleSubmit(async (step) => (await edits.add(step)) && onClose());
  return (
    <Sheet
      title="Add an item"
      caption="For this job alone"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Add to checklist" busy={formState.isSubmitting} onPress={add} />}
    >
      <FormText control={control} name="label" label="What is to be done" autoFocus />
      <FormSwitch
        control={control}
        name="mandatory"
        label="Mandatory"
        detail="The job cannot be completed without it"
        last
      />
    </Sheet>
  );
}
