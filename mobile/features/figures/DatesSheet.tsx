import { briefDay } from '@workshop/core/report/words';
import { periodFault, type DayRange } from '@workshop/core/time/periods';
import { readWrittenDay } from '@workshop/core/time/written-day';
import { z } from 'zod';
import { Button, FormText, Sheet, useSchemaForm } from '../../components';

const typedDay = z.string().transform(readWrittenDay).pipe(z.string('Enter a date, such as 14/03/2027'));

const datesForm = z.object({ from: typedDay, to: typedDay }).superRefine((period, context) => {
  const message = periodFault(period);
  if (message) context.addIssue({ code: 'custom', path: ['to'], message });
});

interface Props {
  period: DayRange;
  onChoose: (period: DayRange) => void;
  onClose: () => void;
}

/** For a pay period that is no calendar week or month. */
export function DatesSheet({ period, onChoose, onClose }: Props) {
  const { control, handleSubmit } = useSchemaForm(datesForm, {
    from: briefDay(period.from),
    to: briefDay(period.to),
  });
  const show = handleSubmit((typed) => {
    onChoose(typed);
    onClose();
  });
  return (
    <Sheet title="Choose dates" onClose={onClose} footer={<Button label="Show" onPress={show} />}>
      <FormText control={control} name="from" label="First day" />
      <FormText control={control} name="to" label="Last day" onSubmitEditing={() => void show()} />
    </Sheet>
  );
}
