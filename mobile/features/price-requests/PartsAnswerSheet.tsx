import { partsAnswer, type PartsAnswer, type WantedPrice } from '@workshop/core/api/price-requests';
import { dotted, vehicleName } from '@workshop/core/jobs/words';
import { addDays, DAY, type Day } from '@workshop/core/time/calendar';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  FormSegmented,
  FormText,
  Notice,
  Sheet,
  showRefusal,
  toast,
  useSchemaForm,
} from '../../components';
import { useCommand } from '../../contexts/serverData';
import { typedMoney } from '../quote/typedFields';
import { usePricing } from './usePricing';
import { askedFor } from './words';

const arrivals = [
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'later', label: 'Later' },
];

const schemaFor = (today: Day) =>
  z
    .object({
      part: partsAnswer.shape.part,
      price: typedMoney,
      when: z.string().min(1, 'Say when it can be had'),
      days: z.string().trim(),
    })
    .refine(({ when, days }) => when !== 'later' || /^[1-9]\d{0,2}$/.test(days), {
      path: ['days'],
      error: 'Enter the days, such as 3',
    })
    .transform(({ when, days, ...answer }): PartsAnswer => {
      const wait = when === 'later' ? Number(days) : when === 'tomorrow' ? 1 : 0;
      return { ...answer, availableOn: addDays(today, wait) };
    });

function typedAnswer(parts: PartsAnswer | null, today: Day) {
  if (!parts) return { part: '', price: '', when: '', days: '' };
  const wait = Math.max((Date.parse(parts.availableOn) - Date.parse(today)) / DAY, 0);
  const when = arrivals[wait]?.value ?? 'later';
  return { part: parts.part, price: parts.price, when, days: wait > 1 ? String(wait) : '' };
}

export function PartsAnswerSheet({ wanted, onClose }: { wanted: WantedPrice; onClose: () => void }) {
  const { job, finding, request } = wanted;
  const { dealership, today, vatBasis } = usePricing();
  const form = useSchemaForm(schemaFor(today), typedAnswer(request.parts, today));
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const later = useWatch({ control, name: 'when' }) === 'later';
  const save = useCommand(
    (call, body: PartsAnswer) => call('answerPriceRequest', { params: { id: request.id }, body }),
    {
      onError: showRefusal(form),
      onSuccess() {
        toast('The controller has your price');
        onClose();
      },
    },
  );
  const { year, vin } = job.vehicle;
  return (
    <Sheet
      title="Price the part"
      caption={dotted(vehicleLabel(job.vehicle), vehicleName(job), year?.toString(), vin)}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Give the price"
          busy={save.isPending}
          onPress={form.handleSubmit((answer) => save.mutate(answer))}
        />
      }
    >
      <Notice icon="construct" title={finding} message={askedFor(request)} />
      <FormText control={control} name="part" label="Part" hint="As the customer will read it." autoFocus />
      <FormText
        control={control}
        name="price"
        label={`Parts price ${vatBasis}`}
        hint="Without labour."
        unit={dealership.currency}
        inputMode="decimal"
      />
      <FormSegmented control={control} name="when" label="Can be had" options={arrivals} />
      {later && <FormText control={control} name="days" label="Arrives in" unit="days" inputMode="numeric" />}
    </Sheet>
  );
}
