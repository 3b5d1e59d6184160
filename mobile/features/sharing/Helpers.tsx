import type { Job } from '@workshop/core/api/jobs';
import { runningSinceFor } from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { technicianName } from '@workshop/core/jobs/lines';
import { Button, confirm, Icon, Row, Text, toast } from '../../components';
import { useCommand, useMayCall, useProfile } from '../../contexts/serverData';

function Helper({ job, helper: { id: techId, name } }: { job: Job; helper: Job['helpers'][number] }) {
  const isMe = useProfile().user.id === techId;
  const isRunning = runningSinceFor(job, techId) !== null;
  const mayRemove = (useMayCall('addHelper') || (isMe && !isRunning)) && isOpen(job);
  const remove = useCommand((call) => call('removeHelper', { params: { id: job.id, techId } }), {
    onSuccess: () => toast(`Job ${job.plannerRef} is off ${isMe ? 'your' : `${name}’s`} list`),
  });
  async function ask() {
    const question = {
      title: `Take ${name} off job ${job.plannerRef}?`,
      message: 'Their clock stops, and they are told. The time that they have worked is kept.',
      confirmLabel: 'Take off',
    };
    if (!isRunning || (await confirm(question))) remove.mutate();
  }
  return (
    <Row>
      <Icon name="people" tone="quiet" />
      <Text variant="small" tone="quiet" grow>
        {isMe && job.allocatedTechId
          ? `You are helping ${technicianName(job, job.allocatedTechId)}`
          : `${name} is helping`}
      </Text>
      {mayRemove && (
        <Button
          variant="link"
          compact
          label={isMe ? 'Leave job' : 'Take off'}
          aria-label={isMe ? 'Leave job' : `Take off ${name}`}
          busy={remove.isPending}
          onPress={ask}
        />
      )}
    </Row>
  );
}

export const Helpers = ({ job }: { job: Job }) =>
  job.helpers.map((helper) => <Helper key={helper.id} job={job} helper={helper} />);
