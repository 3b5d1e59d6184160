import type { BoardTechnician } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { isClockedOn, type Move } from '@workshop/core/jobs/queue';
import { confirm, toast } from '../../components';
import { useCommand } from '../../contexts/serverData';

/** Moves a job between technicians, and asks first if that will stop a clock. */
export function useMoveJob(technicians: BoardTechnician[], onMoved?: () => void) {
  const nameOf = (techId: string | null) =>
    technicians.find(({ id }) => id === techId)?.displayName ?? 'nobody';
  const { mutate } = useCommand(
    async (call, { id, ...body }: Move & { id: string }) => {
      const { plannerRef } = await call('moveJob', { params: { id }, body });
      return `Job ${plannerRef} is ${body.to ? `now with ${nameOf(body.to)}` : `off ${nameOf(body.from)}’s list`}`;
    },
    {
      onSuccess(outcome) {
        onMoved?.();
        toast(outcome);
      },
    },
  );
  return async (job: Job, { from, to }: Move) => {
    const sure =
      !(from && isClockedOn(job, from)) ||
      (await confirm({
        title: `Move job ${job.plannerRef} to ${nameOf(to)}?`,
        message: `${nameOf(from)} is clocked on to it, and will be paused and told.`,
        confirmLabel: 'Move the job',
        cancelLabel: 'Leave it',
      }));
    if (sure) mutate({ id: job.id, from, to });
  };
}
