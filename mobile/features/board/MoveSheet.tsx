import type { Job } from '@workshop/core/api/jobs';
import { readyWords } from '@workshop/core/jobs/due-time';
import { readyAt, withMove } from '@workshop/core/jobs/queue';
import { dotted } from '@workshop/core/jobs/words';
import { hoursOn } from '@workshop/core/time/working-hours';
import { ListRow, LoadFailure, Sheet, Text } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useCalendar } from '../due-time/ReadyBadge';
import { usePlanAround } from '../due-time/usePlan';
import { freeTimeOf, freeWords } from './technicianState';
import { useMoveJob } from './useMoveJob';

/** The other technicians, the one with most time first, and when each would have the job ready. */
export function MoveSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const { dealership } = useProfile();
  const calendar = useCalendar();
  const plan = usePlanAround(job);
  const board = useServerData('getBoard', { query: { date: plan.from ? job.plannedDate : 'today' } });
  const technicians = board.data?.technicians ?? [];
  const move = useMoveJob(technicians, onClose);
  const from = job.allocatedTechId;
  const hours = board.data && hoursOn(board.data.day, dealership);
  const others = technicians
    .filter(({ id }) => id !== from)
    .map((technician) => ({ ...technician, free: freeTimeOf(technician, plan, hours) }))
    .sort((a, b) => (b.free ?? Number.MIN_SAFE_INTEGER) - (a.free ?? Number.MIN_SAFE_INTEGER));
  const readyWith = (to: string) =>
    readyWords(
      { ...job, allocatedTechId: to },
      readyAt(job.id, withMove(plan, job.id, { from, to })),
      calendar,
    );
  return (
    <Sheet
      title={`Move job ${job.plannerRef}`}
      caption="It joins the end of their list."
      gap="none"
      onClose={onClose}
    >
      <LoadFailure query={board} part="The technicians" />
      {board.data && others.length === 0 && <Text tone="quiet">There is no other technician.</Text>}
      {others.map(({ id, displayName, day, free }) => (
        <ListRow
          key={id}
          title={displayName}
          detail={
            day?.ending === 'ended' ? 'Day ended' : dotted(!day && !plan.from && 'Not in yet', readyWith(id))
          }
          right={<Text variant="small">{freeWords(free)}</Text>}
          onPress={() => move(job, { from, to: id })}
        />
      ))}
    </Sheet>
  );
}
