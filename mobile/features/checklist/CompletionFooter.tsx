import type { ChecklistItem } from '@workshop/core/api/checklist';
import type { Job } from '@workshop/core/api/jobs';
import { completionBlock } from '@workshop/core/jobs/checklist';
import { isOnJob } from '@workshop/core/jobs/lines';
import { Button, Footer, Text } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useIsCompleting } from '../clock/StatusBadge';
import { useCompleteJob, type Obstacles } from './useCompleteJob';

interface Props extends Obstacles {
  job: Job;
  items: ChecklistItem[];
  /** Whether the user has been stopped by a missing item, and so should be told which. */
  stopped: boolean;
}

export function CompletionFooter({ job, items, stopped, ...obstacles }: Props) {
  const { id, role } = useProfile().user;
  const complete = useCompleteJob(job, items, obstacles);
  const reopen = useCommand((call) => call('reopenJob', { params: { id: job.id } }));
  const completing = useIsCompleting(job);
  if (job.status === 'cancelled') return null;
  if (job.status === 'complete') {
    return (
      <Footer>
        {role === 'controller' && !completing ? (
          <Button variant="plain" label="Reopen job" busy={reopen.isPending} onPress={reopen.mutate} />
        ) : (
          <Text variant="small" tone="quiet" centred>
            {completing
              ? 'This job is waiting to be completed.'
              : 'This job is complete. A controller can reopen it.'}
          </Text>
        )}
      </Footer>
    );
  }
  // Whoever has the job now completes it.
  if (role === 'technician' && !isOnJob(job, id)) return null;
  const block = completionBlock(job, items);
  const incomplete = block?.code === 'checklist_incomplete';
  return (
    <Footer>
      {stopped && incomplete && (
        <Text role="alert" variant="label" tone="urgent">
          {block.message}
        </Text>
      )}
      <Button variant={incomplete ? 'plain' : 'filled'} label="Complete job" onPress={complete} />
    </Footer>
  );
}
