import type { Call } from '@workshop/core/api';
import type { Vehicle } from '@workshop/core/api/jobs';
import { newPlate } from '@workshop/core/api/vehicles';
import { dotted } from '@workshop/core/jobs/words';
import { makeAndModel, vehicleLabel } from '@workshop/core/vehicles/label';
import { plateOf } from '@workshop/core/vehicles/registration';
import { ask, Button, FormText, Sheet, showRefusal, toast, useSchemaForm } from '../../components';
import { useCommand } from '../../contexts/serverData';

const JOIN = { value: 'join', label: 'Same car: join the records', variant: 'plain' } as const;
const MOVE = { value: 'move', label: 'Another car: move the plate', variant: 'plain' } as const;

/** A car is often booked in under its new plate before anyone changes the old record. */
const askAboutHolder = (vehicle: Vehicle, holder: Vehicle) =>
  ask<'join' | 'move'>({
    title: `${vehicleLabel(holder)} is already in the register`,
    message: `It is on ${dotted(makeAndModel(holder), holder.vin) || 'a vehicle with no details'}. ${
      vehicle.vin && holder.vin
        ? 'That vehicle would keep its history, and have no plate.'
        : 'Joining makes one history of the two, and cannot be undone.'
    }`,
    choices: vehicle.vin && holder.vin ? [MOVE] : [JOIN, MOVE],
  });

/** False if the controller thought better of it. */
async function changePlate(call: Call, vehicle: Vehicle, typed: string) {
  const registration = plateOf(typed);
  const matches = await call('searchVehicles', { query: { search: registration } });
  const holder = matches.find((other) => other.registration === registration && other.id !== vehicle.id);
  const ifTaken = holder && (await askAboutHolder(vehicle, holder));
  if (holder && !ifTaken) return false;
  await call('changePlate', { params: { id: vehicle.id }, body: { registration, ifTaken } });
  return true;
}

export function PlateSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const form = useSchemaForm(newPlate.pick({ registration: true }), { registration: '' });
  const change = useCommand((call, typed: string) => changePlate(call, vehicle, typed), {
    onError: showRefusal(form),
    onSuccess(changed) {
      if (!changed) return;
      onClose();
      toast('The vehicle has its new plate');
    },
  });
  const submit = form.handleSubmit(({ registration }) => change.mutateAsync(registration).catch(() => false));
  return (
    <Sheet
      title="New plate"
      caption={dotted(vehicleLabel(vehicle), makeAndModel(vehicle))}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={change.isPending} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="registration"
        label="New registration"
        hint="The vehicle keeps its jobs and history."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
