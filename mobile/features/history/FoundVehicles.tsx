import { MOST_VEHICLE_MATCHES } from '@workshop/core/api/vehicles';
import { dotted } from '@workshop/core/jobs/words';
import { makeAndModel, vehicleLabel } from '@workshop/core/vehicles/label';
import { useState } from 'react';
import { Card, EmptyState, ListRow, Loaded, Notice } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { VehicleRecord } from './VehicleRecord';

/** The record of the one vehicle that a search finds, or a list to choose from. */
export function FoundVehicles({ search }: { search: string }) {
  const found = useServerData('searchVehicles', { query: { search } });
  const [chosenId, setChosenId] = useState<string>();
  return (
    <Loaded query={found} part="The vehicle">
      {(vehicles) => {
        const shown = vehicles.length === 1 ? vehicles[0] : vehicles.find(({ id }) => id === chosenId);
        if (shown) return <VehicleRecord vehicle={shown} />;
        if (vehicles.length === 0) {
          return (
            <EmptyState
              icon="car-outline"
              title="Not in the register"
              message="Check the registration or VIN, or import your vehicles under Imports."
            />
          );
        }
        return (
          <Card>
            {vehicles.map((vehicle) => (
              <ListRow
                key={vehicle.id}
                title={vehicleLabel(vehicle)}
                detail={dotted(makeAndModel(vehicle), vehicle.vin)}
                last={vehicle === vehicles.at(-1)}
                onPress={() => setChosenId(vehicle.id)}
              />
            ))}
            {vehicles.length >= MOST_VEHICLE_MATCHES && (
              <Notice message="More may match. Type more of the VIN." />
            )}
          </Card>
        );
      }}
    </Loaded>
  );
}
