import { pauseReasons } from '@workshop/core/clock/intervals';
import { Button, Divider, Sheet } from '../../components';
import { PAUSE_ICONS } from './JobBadges';
import { useClockState, type ClockProps } from './useJobClock';
import { PAUSE_WORDS } from './words';

function PauseSheet({ job, clock }: ClockProps) {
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

/** Shows while the clock machine is asking for a reason. */
export function ReasonQuestion(props: ClockProps) {
  const asking = useClockState(props.clock, (state) => state.matches({ running: 'askingReason' }));
  return asking ? <PauseSheet {...props} /> : null;
}
