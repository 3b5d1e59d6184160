import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { formatHours } from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { memo } from 'react';
import { Card, Plate, Row, Stack, Text } from '../../components';
import { CardClockButton } from '../clock/ClockButtons';
import { ReasonQuestion } from '../clock/ReasonQuestion';
import { JobFlags, StatusBadge, statusLook } from '../clock/JobBadges';
import { TimeBar, TimeLeft } from '../clock/Timers';
import { useJobClock } from '../clock/useJobClock';
import { UnreadNotesBadge } from '../parts/UnreadNotes';
import { vehicleName } from '@workshop/core/jobs/words';

// These two take words and not the job, so that a clocking does not draw them again.

const Identity = memo(function Identity({
  registration,
  plannerRef,
}: {
  registration: string;
  plannerRef: string;
}) {
  return (
    <Row wrap>
      <Plate registration={registration} />
      <Text variant="small" tone="quiet">
        {`Job ${plannerRef}`}
      </Text>
    </Row>
  );
});

const Work = memo(function Work({ vehicle, description }: { vehicle: string; description: string }) {
  return (
    <Stack gap="none">
      {vehicle ? <Text variant="strong">{vehicle}</Text> : null}
      <Text variant="small" tone="quiet" numberOfLines={2}>
        {description}
      </Text>
    </Stack>
  );
});

export const JobCard = memo(function JobCard({ job }: { job: Job }) {
  const navigation = useNavigation();
  const clock = useJobClock(job);
  return (
    <>
      <Card
        testID={`job-${job.plannerRef}`}
        stripe={statusLook(job).tone}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        actions={isOpen(job) && <CardClockButton job={job} clock={clock} />}
      >
        <Row spread wrap>
          <Identity registration={job.vehicle.registration} plannerRef={job.plannerRef} />
          <StatusBadge job={job} />
        </Row>
        <Work vehicle={vehicleName(job)} description={job.description} />
        <Row spread wrap>
          <Text variant="small" tone="quiet">
            {`${formatHours(job.allottedMinutes)} allotted`}
          </Text>
          <TimeLeft job={job} />
        </Row>
        {job.status !== 'allocated' && isOpen(job) && <TimeBar job={job} />}
        <JobFlags job={job} />
        <UnreadNotesBadge jobId={job.id} />
      </Card>
      <ReasonQuestion job={job} clock={clock} />
    </>
  );
});
