import { useSelector } from '@xstate/react';
import type { Job } from '@workshop/core/api/jobs';
import { pauseReasons } from '@workshop/core/clock/intervals';
import { Button, Divider, Sheet } from '../../components';
import { PAUSE_ICONS } from './JobBadges';
import type { JobClock } from './useJobClock';
import { PAUSE_WORDS } from './words';

interface Props {
  job: Job;
  clock: JobClock;
}

function PauseSheet({ job, clock }: Props) {
  return (
    <Sheet
      title={`Pause job ${job.plannerRef}`}
      caption="The clock runs until you choose a reason."
      onClose={() => clock.send({ type: 'dismiss' })}
    >
      {pauseReasons.map((reason) => (
        <Button
          key={reason}
          variant="plain"
          icon={PAUSE_ICONS[reason]}
          label={PAUSE_WORDS[reason]}
          onPress={() => clock.send({ type: 'reasonChosen', reason })}
        />
      ))}
      <Divider />
      <Button
        variant="link"
        icon="stop"
        label="Finished? Clock off"
        onPress={() => clock.send({ type: 'clockOff' })}
      />
    </Sheet>
  );
}

/** Whatever the clock machine is asking the technician. */
export function ClockQuestions(props: Props) {
  const askingReason = useSelector(props.clock, (state) => state.matches({ running: 'askingReason' }));
  return askingReason ? <PauseSheet {...props} /> : null;
}
