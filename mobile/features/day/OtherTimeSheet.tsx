import type { Activity } from '@workshop/core/api/day';
import { Button, Sheet } from '../../components';
import { runningIn } from '../../services/clock/shown-jobs';
import { useJobs } from '../clock/useJobs';
import { useActivities } from './useMyDay';

interface Props {
  onChoose: (activity: Activity) => void;
  onClose: () => void;
}

export function OtherTimeSheet({ onChoose, onClose }: Props) {
  const { offered } = useActivities();
  const running = useJobs(runningIn);
  function choose(activity: Activity) {
    onClose();
    onChoose(activity);
  }
  return (
    <Sheet
      title="Other time"
      caption={running ? `This pauses job ${running.plannerRef}` : 'It ends when you clock on to a job'}
      onClose={onClose}
    >
      {offered.map((activity) => (
        <Button key={activity.key} variant="plain" label={activity.name} onPress={() => choose(activity)} />
      ))}
    </Sheet>
  );
}
