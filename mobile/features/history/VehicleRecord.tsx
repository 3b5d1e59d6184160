import { Refusal } from '@workshop/core/api/answer';
import { Loaded, Notice, Plate, SectionHeading } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { VehicleCard } from './VehicleCard';
import { Visits } from './Visits';

export function VehicleRecord({ registration }: { registration: string }) {
  const input = { query: { registration } };
  const lookup = useServerData('lookUpVehicle', input);
  const visits = useServerData('getVehicleHistory', input);
  return (
    <>
      <Plate vehicle={{ registration }} />
      {lookup.error instanceof Refusal && lookup.error.status === 404 ? (
        <Notice message="The register has no details for this registration. Check it, or import your vehicles under Imports." />
      ) : (
        <Loaded query={lookup} part="The vehicle’s details">
          {(vehicle) => <VehicleCard vehicle={vehicle} />}
        </Loaded>
      )}
      <SectionHeading title="Jobs" />
      <Visits query={visits} />
    </>
  );
}
