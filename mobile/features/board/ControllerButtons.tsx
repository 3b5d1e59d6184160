import type { Job } from '@workshop/core/api/jobs';
import { useState } from 'react';
import { Button, Row } from '../../components';
import { ChangeJobSheet } from './ChangeJobSheet';
import { ClockOffSheet } from './ClockOffSheet';

/** What a controller can do to an unfinished job's plan and clock. */
export function ControllerButtons({ job }: { job: Job }) {
  const [sheet, setSheet] = useState<'change' | 'clockOff'>();
  const close = () => setSheet(undefined);
  return (
    <Row wrap>
      <Button
        label={job.allocatedTechId ? 'Change job' : 'Allocate'}
        icon="create-outline"
        variant="plain"
        grow
        onPress={() => setSheet('change')}
      />
      {job.runningSince && (
        <Button label="Clock off" icon="stop" variant="plain" grow onPress={() => setSheet('clockOff')} />
      )}
      {sheet === 'change' && <ChangeJobSheet job={job} onClose={close} />}
      {sheet === 'clockOff' && <ClockOffSheet job={job} onClose={close} />}
    </Row>
  );
}
