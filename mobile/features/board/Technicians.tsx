import { useNavigation } from '@react-navigation/native';
import type { Board } from '@workshop/core/api/board';
import { isOnJob } from '@workshop/core/jobs/lines';
import type { Day } from '@workshop/core/time/calendar';
import { Button, EmptyState, Notice, SectionHeading } from '../../components';
import { useTimeWords } from '../clock/useTimeWords';
import { DayStepper } from './DayStepper';
import { TechnicianCard } from './TechnicianCard';

/** What to do about a board with no technicians or no jobs. */
export function NothingPlanned({ board: { technicians, jobs } }: { board: Board }) {
  const navigation = useNavigation();
  if (technicians.length === 0)
    return (
      <EmptyState
        icon="people-outline"
        title="No technicians yet"
        message="Add your technicians, then allocate jobs to them here."
      >
        <Button label="Add staff" onPress={() => navigation.navigate('AdminStaff')} />
      </EmptyState>
    );
  if (jobs.length > 0) return null;
  return (
    <Notice message="No jobs are planned for this day. Add one with the + button, or import your planner's file in Admin." />
  );
}

interface Props {
  board: Board;
  onShowDay: (day?: Day) => void;
  onOpen: (jobId: string) => void;
}

export function Technicians({ board, onShowDay, onOpen }: Props) {
  const { day, technicians, jobs } = board;
  const words = useTimeWords();
  const isToday = day === words.today;
  return (
    <>
      <SectionHeading
        title={isToday ? 'Technicians' : words.day(day)}
        right={<DayStepper day={day} onShowDay={onShowDay} />}
      />
      <NothingPlanned board={board} />
      {technicians.map((technician) => (
        <TechnicianCard
          key={technician.id}
          technician={technician}
          jobs={jobs.filter((job) => isOnJob(job, technician.id))}
          isToday={isToday}
          onOpen={onOpen}
        />
      ))}
    </>
  );
}
