import { Button, confirm, FormText, Sheet, useSchemaForm } from '../../components';
import { inMiles, mileageForm } from './forms';
import type { JobVehicle } from './useJobVehicle';

interface Props extends JobVehicle {
  /** The reading before today's, if there is one. */
  previous: number | null;
  onClose: () => void;
}

/** More than this since the last reading is more likely a digit too many. */
const BELIEVABLE_RISE = 100_000;

export function MileageSheet({ todaysMileage, previous, save, onClose }: Props) {
  const form = useSchemaForm(mileageForm, { mileage: String(todaysMileage ?? '') });

  const submit = form.handleSubmit(async (typed) => {
    const { mileage } = form.changesIn(typed);
    if (mileage === undefined) return onClose();
    if (previous !== null && (mileage < previous || mileage > previous + BELIEVABLE_RISE)) {
      const title = mileage < previous ? 'Lower than last time' : 'Far higher than last time';
      const message = `The last reading was ${inMiles(previous)}. Is ${inMiles(mileage)} right?`;
      if (!(await confirm({ title, message, confirmLabel: 'Yes, save it' }))) return;
    }
    if (await save({ mileage }, `Mileage: ${inMiles(mileage)}`)) onClose();
  });

  return (
    <Sheet
      title="Today’s mileage"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="mileage"
        label="Odometer reading"
        unit="miles"
        hint={previous === null ? undefined : `Last recorded: ${inMiles(previous)}`}
        keyboardType="number-pad"
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
