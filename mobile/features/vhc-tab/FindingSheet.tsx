import { newFinding } from '@workshop/core/api/vhc';
import { MAX_NOTE } from '@workshop/core/api/vhc-template';
import { Button, FormSegmented, FormText, Sheet, useSchemaForm } from '../../components';
import { useSession } from '../../contexts/session';
import { useInspection } from '../vhc/inspection';
import { addFinding } from '../vhc/intents';
import { statusOption } from '../vhc/statusLook';

const options = newFinding.shape.status.options.map(statusOption);

export function FindingSheet({ jobId, onClose }: { jobId: string; onClose: () => void }) {
  const { enqueue, goTo } = useInspection();
  const { device } = useSession();
  const { control, handleSubmit, formState } = useSchemaForm(newFinding, { label: '', note: '' });
  const save = handleSubmit(async (finding) => {
    const id = device.newId();
    if (!(await enqueue(addFinding(jobId, id, finding)))) return;
    onClose();
    goTo(id);
  });
  return (
    <Sheet
      title="Add a finding"
      caption="Something that is not on the list"
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Add finding" busy={formState.isSubmitting} onPress={save} />}
    >
      <FormText
        control={control}
        name="label"
        label="What you found"
        placeholder="Loose heat shield"
        autoFocus
      />
      <FormSegmented control={control} name="status" label="Status" options={options} />
      <FormText control={control} name="note" label="Note for the customer" multiline counter={MAX_NOTE} />
    </Sheet>
  );
}
