import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { formatHours, hasNoTimeYet } from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { Card, Plate, Row, Stack, Text } from '../../components';
import { workSummary } from '@workshop/core/jobs/lines';
import { CardClockButton } from '../clock/ClockButtons';
import { ReasonQuestion } from '../clock/ReasonQuestion';
import { JobFlags } from '../job-flags/JobFlags';
import { StatusBadge, statusLook } from '../clock/StatusBadge';
import { TimeBar, TimeLeft } from '../clock/Timers';
import { useJobClock } from '../clock/useJobClock';
import { UnreadNotesBadge } from '../parts/UnreadNotes';
import { vehicleName } from '@workshop/core/jobs/words';

export function JobCard({ job }: { job: Job }) {
  const navigation = useNavigation();
  const clock = useJobClock(job);
  const vehicle = vehicleName(job);
  return (
    <>
      <Card
        testID={`job-${job.plannerRef}`}
        stripe={statusLook(job).tone}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        actions={isOpen(job) && <CardClockButton job={job} clock={clock} />}
      >
        <Row spread wrap>
          <Row wrap>
            <Plate vehicle={job.vehicle} />
            <Text variant="small" tone="quiet">{`Job ${job.plannerRef}`}</Text>
          </Row>
          <StatusBadge job={job} />
        </Row>
        <Stack gap="none">
          {vehicle ? <Text variant="strong">{vehicle}</Text> : null}
          <Text variant="small" tone="quiet" numberOfLines={2}>
            {workSummary(job)}
          </Text>
        </Stack>
        <Row spread wrap>
          <Text variant="small" tone="quiet">
            {hasNoTimeYet(job) ? 'No time allotted yet' : `${formatHours(job.allottedMinutes)} allotted`}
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
}
