import type { Vehicle } from '@workshop/core/api/jobs';
import { VISITS_AT_FIRST } from '@workshop/core/api/vehicles';
import { useState } from 'react';
import { Button, Plate, Row, SectionHeading, useListLimit } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { PlateSheet } from './PlateSheet';
import { VehicleCard } from './VehicleCard';
import { Visits } from './Visits';

export function VehicleRecord({ vehicle }: { vehicle: Vehicle }) {
  const length = useListLimit(VISITS_AT_FIRST);
  const visits = useServerData(
    'getVehicleHistory',
    { query: { id: vehicle.id, limit: length.limit } },
    { keepPrevious: true },
  );
  const [changingPlate, setChangingPlate] = useState(false);
  return (
    <>
      <Row spread wrap>
        <Plate vehicle={vehicle} />
        <Button
          compact
          variant="plain"
          label={vehicle.registration ? 'Change plate' : 'Add a plate'}
          onPress={() => setChangingPlate(true)}
        />
      </Row>
      <VehicleCard vehicle={vehicle} />
      <SectionHeading title="Jobs" />
      <Visits query={visits} limit={length} />
      {changingPlate && <PlateSheet vehicle={vehicle} onClose={() => setChangingPlate(false)} />}
    </>
  );
}
