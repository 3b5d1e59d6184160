import { normaliseRegistration } from '@workshop/core/vehicles/registration';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { BackHeader, EmptyState, Screen, SearchField } from '../components';
import { VehicleRecord } from '../features/history/VehicleRecord';

const TYPING_PAUSE = 400;

export function AdminVehiclesScreen() {
  const [typed, setTyped] = useState('');
  const [registration] = useDebounce(normaliseRegistration(typed).slice(0, 17), TYPING_PAUSE);
  return (
    <Screen header={<BackHeader title="Vehicles" />}>
      <SearchField label="Registration" value={typed} onChangeText={setTyped} />
      {registration ? (
        <VehicleRecord registration={registration} />
      ) : (
        <EmptyState
          icon="car-outline"
          title="Look up a vehicle"
          message="Type its registration to see its jobs and attach their original documents."
        />
      )}
    </Screen>
  );
}
