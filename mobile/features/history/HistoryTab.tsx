import type { Job } from '@workshop/core/api/jobs';
import { VISITS_AT_FIRST } from '@workshop/core/api/vehicles';
import { useState } from 'react';
import {
  Button,
  Divider,
  Notice,
  Row,
  ScrollBody,
  SectionHeading,
  Stack,
  Text,
  useListLimit,
} from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { DetailsSheet } from './DetailsSheet';
import { detailNames, inMiles } from './forms';
import { MileageSheet } from './MileageSheet';
import { useJobVehicle } from './useJobVehicle';
import { VehicleCard } from './VehicleCard';
import { Visits } from './Visits';

export function HistoryTab({ job }: { job: Job }) {
  const canEdit = useProfile().user.role !== 'parts';
  const length = useListLimit(VISITS_AT_FIRST);
  const visits = useServerData(
    'getJobHistory',
    { params: { id: job.id }, ...(length.limit && { query: { limit: length.limit } }) },
    { keepPrevious: true },
  );
  const jobVehicle = useJobVehicle(job);
  const { vehicle, todaysMileage } = jobVehicle;
  const [editing, setEditing] = useState<'details' | 'mileage'>();
  const close = () => setEditing(undefined);

  const unknown = detailNames.every((name) => !vehicle[name]);
  // Once today's reading is in, it is also the register's.
  const previous =
    (job.mileage === null ? job.vehicle.mileage : job.mileageBefore) ??
    visits.data?.find(({ mileage }) => mileage !== null)?.mileage ??
    null;
  const mileage = todaysMileage ?? previous;

  return (
    <ScrollBody>
      <VehicleCard vehicle={vehicle}>
        {unknown && <Notice message="The register has no details for this vehicle." />}
        <Divider />
        <Stack gap="none" accessible>
          <Text variant="caption" tone="quiet">
            {todaysMileage === null ? 'Last recorded mileage' : 'Mileage at this visit'}
          </Text>
          <Text variant="strong" tabular>
            {mileage === null ? '–' : inMiles(mileage)}
          </Text>
        </Stack>
        {canEdit && (
          <Row wrap>
            <Button
              compact
              grow
              variant={todaysMileage === null ? 'filled' : 'plain'}
              label={todaysMileage === null ? 'Record mileage' : 'Edit mileage'}
              onPress={() => setEditing('mileage')}
            />
            <Button
              compact
              grow
              variant="plain"
              label={unknown ? 'Enter details' : 'Edit details'}
              onPress={() => setEditing('details')}
            />
          </Row>
        )}
      </VehicleCard>
      <SectionHeading title="Earlier jobs" />
      <Visits query={visits} limit={length} />
      {editing === 'details' && <DetailsSheet {...jobVehicle} onClose={close} />}
      {editing === 'mileage' && <MileageSheet {...jobVehicle} previous={previous} onClose={close} />}
    </ScrollBody>
  );
}
