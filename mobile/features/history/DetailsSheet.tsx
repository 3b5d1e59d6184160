import type { ComponentProps } from 'react';
import { Button, FormText, Sheet, useSchemaForm, type TextField } from '../../components';
import { detailLabels, detailNames, detailsAsTyped, detailsForm } from './forms';
import type { JobVehicle } from './useJobVehicle';

const inputs: Record<string, Pick<ComponentProps<typeof TextField>, 'hint' | 'keyboardType'>> = {
  year: { keyboardType: 'number-pad' },
  fuelType: { hint: 'Petrol, diesel, hybrid or electric' },
  motExpiry: { hint: 'Such as 14/03/2027', keyboardType: 'numbers-and-punctuation' },
};

export function DetailsSheet({ vehicle, save, onClose }: JobVehicle & { onClose: () => void }) {
  const form = useSchemaForm(detailsForm, detailsAsTyped(vehicle));

  const submit = form.handleSubmit(async (details) => {
    const body = form.changesIn(details);
    const changed = detailNames.filter((name) => name in body);
    const summary = changed.map((name) => `${detailLabels[name]}: ${details[name] || 'cleared'}`).join(', ');
    if (changed.length === 0 || (await save(body, summary))) onClose();
  });

  return (
    <Sheet
      title="Vehicle details"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submit} />}
    >
      {detailNames.map((name) => (
        <FormText
          key={name}
          control={form.control}
          name={name}
          label={detailLabels[name]}
          {...inputs[name]}
        />
      ))}
    </Sheet>
  );
}
