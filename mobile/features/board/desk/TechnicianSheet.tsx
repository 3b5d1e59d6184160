import { useNavigation } from '@react-navigation/native';
import type { Board, BoardTechnician } from '@workshop/core/api/board';
import { isOnJob } from '@workshop/core/jobs/lines';
import { Button, Sheet } from '../../../components';
import { useTimeWords } from '../../clock/useTimeWords';
import { TechnicianCard } from '../TechnicianCard';

interface Props {
  board: Board;
  technician: BoardTechnician;
  onOpen: (jobId: string) => void;
  onClose: () => void;
}

/** All that a row has no room for. */
export function TechnicianSheet({ board: { day, jobs }, technician, onOpen, onClose }: Props) {
  const navigation = useNavigation();
  const words = useTimeWords();
  function openTimesheet() {
    onClose();
    navigation.navigate('TimesheetDay', { techId: technician.id, date: day });
  }
  return (
    <Sheet
      title={words.day(day)}
      onClose={onClose}
      footer={<Button label="Open the timesheet" variant="plain" onPress={openTimesheet} />}
    >
      <TechnicianCard
        technician={technician}
        jobs={jobs.filter((job) => isOnJob(job, technician.id))}
        isToday={day === words.today}
        onOpen={onOpen}
      />
    </Sheet>
  );
}
