import { oneOffLine, type OneOffLine } from '@workshop/core/api/vhc';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, FormSwitch, FormText, Sheet, Stack, SwitchRow, useSchemaForm } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { typedMinutes, typedMoney } from './typedFields';

const schema = oneOffLine.extend({ price: typedMoney, labourMinutes: typedMinutes });
const FREE = '0.00';

interface Props {
  item: VhcItem;
  name: string | null;
  onClose: () => void;
}

/** A controller's price for work that is not on the menu. */
export function OneOffLineSheet({ item, name, onClose }: Props) {
  const { dealership } = useProfile();
  const [id] = useState(useSession().device.newId);
  const { control, handleSubmit, formState, setValue } = useSchemaForm(schema, {
    name: name ?? '',
    price: '',
    labourMinutes: '',
    needsParts: true,
  });
  const free = useWatch({ control, name: 'price' }) === FREE;
  const add = useCommand(
    (call, line: OneOffLine) => call('addOneOffLine', { body: { ...line, id, vhcItemId: item.id } }),
    { onSuccess: onClose },
  );
  return (
    <Sheet
      title="One-off line"
      caption={item.label}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Add line" busy={add.isPending} onPress={handleSubmit((line) => add.mutate(line))} />
      }
    >
      <FormText control={control} name="name" label="Work" hint="As the customer will read it." />
      <FormText
        control={control}
        name="price"
        label={dealership.pricesIncludeVat ? 'Price with VAT' : 'Price before VAT'}
        unit={dealership.currency}
        inputMode="decimal"
      />
      <FormText control={control} name="labourMinutes" label="Labour time" unit="min" inputMode="numeric" />
      <Stack gap="none">
        <SwitchRow
          label="No charge"
          detail="For warranty or goodwill work"
          value={free}
          onChange={(on) => setValue('price', on ? FREE : '', { shouldDirty: true, shouldValidate: on })}
        />
        <FormSwitch
          control={control}
          name="needsParts"
          label="Needs parts"
          detail="Parts are asked for once it is approved"
          last
        />
      </Stack>
    </Sheet>
  );
}
