import { acceptedPrice, type AcceptedPrice } from '@workshop/core/api/price-requests';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import {
  Button,
  FormSegmented,
  FormSwitch,
  FormText,
  Sheet,
  Stack,
  SwitchRow,
  useSchemaForm,
} from '../../components';
import { useProfile } from '../../contexts/serverData';
import { typedMinutes, typedMoney } from './typedFields';

const schema = acceptedPrice.extend({ price: typedMoney, labourMinutes: typedMinutes });
const FREE = '0.00';
const visits = [
  { value: 'today', label: 'Today' },
  { value: 'another_visit', label: 'Another visit' },
];

interface Props {
  title: string;
  caption: string;
  suggested: Partial<AcceptedPrice>;
  /** The price that a labour time comes to. The form follows it until a price is typed. */
  priceFor?: (labourMinutes: number) => string | undefined;
  busy: boolean;
  saveLabel?: string;
  onSave: (line: AcceptedPrice, changes: Partial<AcceptedPrice>) => void;
  onClose: () => void;
  /** What the price is based on, above the form. */
  children?: (setName: (name: string) => void) => ReactNode;
}

/** A controller's price for work that is not on the menu. */
export function OwnPriceSheet({
  title,
  caption,
  suggested,
  priceFor,
  busy,
  saveLabel = 'Add line',
  onSave,
  onClose,
  children,
}: Props) {
  const { dealership } = useProfile();
  const { control, handleSubmit, setValue, subscribe, changesIn } = useSchemaForm(schema, {
    name: suggested.name ?? '',
    price: suggested.price ?? '',
    labourMinutes: String(suggested.labourMinutes ?? ''),
    needsParts: suggested.needsParts ?? true,
    availability: suggested.availability ?? 'today',
  });
  const priceTyped = useRef(false);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          if (name === 'price' && (type === 'change' || values.price === FREE)) priceTyped.current = true;
          if (name !== 'labourMinutes' || priceTyped.current) return;
          const minutes = typedMinutes.safeParse(values.labourMinutes).data;
          const price = minutes === undefined ? undefined : priceFor?.(minutes);
          if (price) setValue('price', price);
        },
      }),
    [subscribe, setValue, priceFor],
  );
  const { isDirty } = useFormState({ control });
  const free = useWatch({ control, name: 'price' }) === FREE;
  return (
    <Sheet
      title={title}
      caption={caption}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={saveLabel}
          busy={busy}
          onPress={handleSubmit((line) => onSave(line, changesIn(line)))}
        />
      }
    >
      {children?.((name) => setValue('name', name, { shouldDirty: true, shouldValidate: true }))}
      <FormText control={control} name="name" label="Work" hint="As the customer will read it." />
      <FormText
        control={control}
        name="price"
        label={dealership.pricesIncludeVat ? 'Price with VAT' : 'Price before VAT'}
        unit={dealership.currency}
        inputMode="decimal"
      />
      <FormText control={control} name="labourMinutes" label="Labour time" unit="min" inputMode="numeric" />
      <FormSegmented control={control} name="availability" label="Can be done" options={visits} />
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
