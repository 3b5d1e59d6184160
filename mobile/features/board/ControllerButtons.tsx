import type { Job } from '@workshop/core/api/jobs';
import { technicianName } from '@workshop/core/jobs/lines';
import { waitingTimeRequests } from '@workshop/core/jobs/more-time';
import { useState } from 'react';
import { Button, Row } from '../../components';
import { TimeAsked } from '../due-time/TimeAsked';
import { AddHelperSheet } from './AddHelperSheet';
import { ChangeJobSheet } from './ChangeJobSheet';
import { ClockOffSheet } from './ClockOffSheet';
import { ReplanButtons } from './ReplanButtons';

/** What a controller can do to an unfinished job's plan and clock. */
export function ControllerButtons({ job }: { job: Job }) {
  const [sheet, setSheet] = useState<'change' | 'helper' | Job['running'][number]>();
  const close = () => setSheet(undefined);
  return (
    <>
      {waitingTimeRequests(job).map((request) => (
        <TimeAsked key={request.id} job={job} request={request} />
      ))}
      <Row wrap>
        <Button
          label={job.allocatedTechId ? 'Change job' : 'Allocate'}
          icon="create-outline"
          variant="plain"
          grow
          onPress={() => setSheet('change')}
        />
        {job.allocatedTechId && (
          <Button
            label="Add a technician"
            icon="people"
            variant="plain"
            grow
            onPress={() => setSheet('helper')}
          />
        )}
        {job.running.map((clock) => (
          <Button
            key={clock.techId}
            label={job.running.length > 1 ? `Clock off ${technicianName(job, clock.techId)}` : 'Clock off'}
            icon="stop"
            variant="plain"
            grow
            onPress={() => setSheet(clock)}
          />
        ))}
        <ReplanButtons job={job} />
        {sheet === 'change' && <ChangeJobSheet job={job} onClose={close} />}
        {sheet === 'helper' && <AddHelperSheet job={job} onClose={close} />}
        {typeof sheet === 'object' && <ClockOffSheet job={job} clock={sheet} onClose={close} />}
      </Row>
    </>
  );
}
