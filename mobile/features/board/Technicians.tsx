import { useNavigation } from '@react-navigation/native';
import type { Board } from '@workshop/core/api/board';
import { isOnJob } from '@workshop/core/jobs/lines';
import { addDays, type Day } from '@workshop/core/time/calendar';
import { Button, EmptyState, IconButton, Notice, Row, SectionHeading, Stack } from '../../components';
import { useTimeWords } from '../clock/useTimeWords';
import { TechnicianCard } from './TechnicianCard';

interface Props {
  board: Board;
  columns: number;
  /** With nothing, back to today. */
  onShowDay: (day?: Day) => void;
  onOpen: (jobId: string) => void;
}

export function Technicians({ board: { day, technicians, jobs }, columns, onShowDay, onOpen }: Props) {
  const navigation = useNavigation();
  const words = useTimeWords();
  const isToday = day === words.today;
  const step = (days: number) =>
    onShowDay(addDays(day, days) === words.today ? undefined : addDays(day, days));
  // Each column takes every nth card, so that a long list leaves no gap beside it.
  const stacks = Array.from({ length: columns }, (_, column) =>
    technicians.filter((_, index) => index % columns === column),
  );
  return (
    <>
      <SectionHeading
        title={isToday ? 'Technicians' : words.day(day)}
        right={
          <Row gap="none">
            <IconButton icon="chevron-back" tone="action" label="Previous day" onPress={() => step(-1)} />
            <Button label="Today" variant="link" compact disabled={isToday} onPress={onShowDay} />
            <IconButton icon="chevron-forward" tone="action" label="Next day" onPress={() => step(1)} />
          </Row>
        }
      />
      {jobs.length === 0 && technicians.length > 0 && (
        <Notice message="No jobs are planned for this day. Add one with the + button, or import your planner's file in Admin." />
      )}
      {technicians.length === 0 && (
        <EmptyState
          icon="people-outline"
          title="No technicians yet"
          message="Add your technicians, then allocate jobs to them here."
        >
          <Button label="Add staff" onPress={() => navigation.navigate('AdminStaff')} />
        </EmptyState>
      )}
      <Row align="flex-start" gap="md">
        {stacks.map((stack, column) => (
          <Stack key={column} grow>
            {stack.map((technician) => (
              <TechnicianCard
                key={technician.id}
                technician={technician}
                jobs={jobs.filter((job) => isOnJob(job, technician.id))}
                isToday={isToday}
                onOpen={onOpen}
              />
            ))}
          </Stack>
        ))}
      </Row>
    </>
  );
}
