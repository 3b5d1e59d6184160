import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { formatHours, hasNoTimeYet } from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { isOnJob } from '@workshop/core/jobs/lines';
import { Button, confirm, Divider, Plate, Row, Sheet, Text } from '../../components';
import { useCommand, useServerData } from '../../contexts/serverData';
import { JobFlags } from '../job-flags/JobFlags';
import { TimeLeft } from '../clock/Timers';
import { dotted, vehicleName } from '@workshop/core/jobs/words';
import { hasSeveralLines, JobLines } from '../job-lines/JobLines';
import { Helpers } from '../sharing/Helpers';
import { Timeline } from '../timeline/Timeline';
import { ControllerButtons } from './ControllerButtons';
import { useJobChange } from './useJobChange';

/** Moves a job up or down among its technician's unfinished jobs for the day. */
function Order({ job, jobs }: { job: Job; jobs: Job[] }) {
  const queue = jobs
    .filter(
      (other) =>
        isOpen(other) &&
        (job.allocatedTechId ? isOnJob(other, job.allocatedTechId) : other.allocatedTechId === null) &&
        other.plannedDate === job.plannedDate,
    )
    .map(({ id }) => id);
  const place = queue.indexOf(job.id);
  const move = useCommand((call, by: number) => {
    const jobIds = queue.filter((id) => id !== job.id);
    jobIds.splice(place + by, 0, job.id);
    return call('orderJobs', { body: { jobIds } });
  });
  if (place < 0 || queue.length < 2) return null;
  const button = { variant: 'plain', compact: true } as const;
  return (
    <Row wrap>
      <Text variant="small" grow aria-live="polite">
        Order: {place + 1} of {queue.length}
      </Text>
      <Button
        {...button}
        label="Earlier"
        icon="arrow-up"
        disabled={move.isPending || place === 0}
        onPress={() => move.mutate(-1)}
      />
      <Button
        {...button}
        label="Later"
        icon="arrow-down"
        disabled={move.isPending || place === queue.length - 1}
        onPress={() => move.mutate(1)}
      />
    </Row>
  );
}

function CancelButton({ job }: { job: Job }) {
  const cancel = useJobChange(job.id, { cancelled: true }, `Job ${job.plannerRef} is cancelled`);
  async function ask() {
    const sure = await confirm({
      title: `Cancel job ${job.plannerRef}?`,
      message: `${job.runningSince ? 'Its clock stops. ' : ''}Clocked time and findings are kept, and you can restore it from the board.`,
      confirmLabel: 'Cancel the job',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (sure) cancel.mutate();
  }
  return (
    <Button grow label="Cancel job" variant="plain" tone="urgent" busy={cancel.isPending} onPress={ask} />
  );
}

interface Props {
  job: Job;
  /** The day's jobs, in order. */
  jobs: Job[];
  onClose: () => void;
}

/** Everything that the board can do to one job. */
export function JobSheet({ job, jobs, onClose }: Props) {
  const navigation = useNavigation();
  const technician = useServerData('listStaff', {}).data?.find(({ id }) => id === job.allocatedTechId);
  function open() {
    onClose();
    navigation.navigate('JobDetail', { jobId: job.id });
  }
  return (
    <Sheet
      title={`Job ${job.plannerRef}`}
      caption={dotted(
        vehicleName(job),
        job.customerFirstName,
        hasNoTimeYet(job) ? 'No time yet' : `${formatHours(job.allottedMinutes)} allotted`,
      )}
      onClose={onClose}
      footer={
        <Row>
          {isOpen(job) && <CancelButton job={job} />}
          <Button label="Open job" grow onPress={open} />
        </Row>
      }
    >
      <Row spread wrap>
        <Plate vehicle={job.vehicle} />
        <Text variant="strong" grow>
          {technician?.displayName}
        </Text>
        <TimeLeft job={job} />
      </Row>
      {hasSeveralLines(job) ? <JobLines job={job} /> : <Text>{job.description}</Text>}
      <JobFlags job={job} withStatus />
      <Helpers job={job} />
      {isOpen(job) && <ControllerButtons job={job} />}
      <Order job={job} jobs={jobs} />
      <Divider />
      <Timeline job={job} />
    </Sheet>
  );
}
