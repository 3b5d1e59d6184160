import { discount, type Discount } from '@workshop/core/api/vhc';
import type { QuoteLine } from '@workshop/core/api/vhc-records';
import { changedLine, discountOf, lineErrors } from '@workshop/core/quote/changes';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormSegmented, FormText, Notice, Sheet, useSchemaForm } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useMoney } from '../../contexts/useMoney';
import { typedMoney, typedNumber } from '../quote/typedFields';

const kinds = [
  { value: 'percent', label: 'Percentage' },
  { value: 'amount', label: 'Amount' },
];

const typedOff = {
  percent: z
    .string()
    .transform((text) => text.replace(/%\s*$/, ''))
    .pipe(typedNumber)
    .pipe(discount.shape.percent.unwrap()),
  amount: typedMoney,
};

const schemaFor = (line: QuoteLine) =>
  z
    .object({ kind: z.enum(['percent', 'amount']), off: z.string(), reason: discount.shape.reason })
    .transform(({ kind, off, reason }, context): Discount => {
      const { data, error } = typedOff[kind].safeParse(off);
      const typed = { [kind]: data, reason };
      const message =
        error?.issues[0]?.message ?? lineErrors(line, { discount: typed }, 'controller').discount;
      if (message) context.addIssue({ code: 'custom', path: ['off'], message });
      return typed;
    });

interface Props {
  line: QuoteLine;
  /** Resolves to something truthy once the change is safe. */
  onSave: (discount: Discount | null) => Promise<unknown>;
  onClose: () => void;
}

export function DiscountSheet({ line, onSave, onClose }: Props) {
  const money = useMoney();
  const { currency } = useProfile().dealership;
  const given = discountOf(line);
  const schema = schemaFor(line);
  const { control, handleSubmit } = useSchemaForm(schema, {
    kind: given?.amount ? 'amount' : 'percent',
    off: String(given?.amount ?? given?.percent ?? ''),
    reason: given?.reason ?? '',
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const [kind, off] = useWatch({ control, name: ['kind', 'off'] });
  // The new price shows before the reason is typed.
  const typed = schema.safeParse({ kind, off, reason: '…' }).data;
  async function save(chosen: Discount | null) {
    if (await onSave(chosen)) onClose();
  }
  return (
    <Sheet
      title="Discount"
      caption={`${line.name} · ${money(line.priceBefore ?? line.priceTotal)}`}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <Button label="Give the discount" busy={isSubmitting} onPress={handleSubmit(save)} />
          {given && (
            <Button compact variant="plain" label="Take the discount off" onPress={() => save(null)} />
          )}
        </>
      }
    >
      <FormSegmented control={control} name="kind" label="Kind of discount" hideLabel options={kinds} />
      <FormText
        control={control}
        name="off"
        label={kind === 'percent' ? 'Percentage off' : 'Amount off, with VAT'}
        unit={kind === 'percent' ? '%' : currency}
        inputMode="decimal"
        autoFocus
      />
      <FormText
        control={control}
        name="reason"
        label="Reason"
        hint="For the record. The customer does not see it."
      />
      {typed && (
        <Notice
          icon="pricetag"
          message={`The customer pays ${money(changedLine(line, { discount: typed }).priceTotal)}.`}
        />
      )}
    </Sheet>
  );
}
