import type { Vehicle } from '@workshop/core/api/jobs';
import { useState } from 'react';
import { Button, Plate, Row, SectionHeading } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { PlateSheet } from './PlateSheet';
import { VehicleCard } from './VehicleCard';
import { Visits } from './Visits';

export function VehicleRecord({ vehicle }: { vehicle: Vehicle }) {
  const visits = useServerData('getVehicleHistory', { query: { id: vehicle.id } });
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
      <Visits query={visits} />
      {changingPlate && <PlateSheet vehicle={vehicle} onClose={() => setChangingPlate(false)} />}
    </>
  );
}
