import { normaliseRegistration } from '@workshop/core/vehicles/registration';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { BackHeader, EmptyState, Screen, SearchField } from '../components';
import { FoundVehicles } from '../features/history/FoundVehicles';

const TYPING_PAUSE = 400;
const LONGEST_SEARCH = 40;

export function AdminVehiclesScreen() {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(normaliseRegistration(typed).slice(0, LONGEST_SEARCH), TYPING_PAUSE);
  return (
    <Screen header={<BackHeader title="Vehicles" />}>
      <SearchField label="Registration or VIN" value={typed} onChangeText={setTyped} />
      {search ? (
        <FoundVehicles key={search} search={search} />
      ) : (
        <EmptyState
          icon="car-outline"
          title="Look up a vehicle"
          message="Type its registration, or the last seven characters of its VIN, to see its jobs, attach their documents or change its plate."
        />
      )}
    </Screen>
  );
}
