import { sidewall } from '@workshop/core/api/tyres';
import type { TyreSizes } from '@workshop/core/api/vhc-records';
import { SIZE_EXAMPLE, tidySidewall } from '@workshop/core/tyres/size';
import { z } from 'zod';
import { Button, FormText, Sheet, useSchemaForm } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { saveSizes } from './intents';

const size = sidewall.transform(tidySidewall);
const schema = z.object({
  front: size,
  rear: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(size.nullable()),
});

interface Props {
  jobId: string;
  sizes: TyreSizes | null;
  onSaved: () => void;
  onClose: () => void;
}

export function TyreSizeSheet({ jobId, sizes, onSaved, onClose }: Props) {
  const enqueue = useEnqueue();
  const { control, handleSubmit, formState, changesIn } = useSchemaForm(schema, {
    front: sizes?.front ?? '',
    rear: sizes?.rear ?? '',
  });
  const save = handleSubmit(async (entered) => {
    const changes = changesIn(entered);
    if (Object.keys(changes).length === 0 || (await enqueue(saveSizes(jobId, changes)))) onSaved();
  });
  const field = { control, autoCapitalize: 'characters', autoCorrect: false, onSubmitEditing: save } as const;
  return (
    <Sheet
      title="Tyre size"
      caption="Remembered with the vehicle"
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={save} />}
    >
      <FormText
        {...field}
        name="front"
        label="Front size"
        hint={`As on the sidewall: ${SIZE_EXAMPLE}, or 2055516 91V. Give the last part, and no weaker tyre is offered.`}
        autoFocus={!sizes}
      />
      <FormText {...field} name="rear" label="Rear size" hint="Leave it empty if it is the same." />
    </Sheet>
  );
}
