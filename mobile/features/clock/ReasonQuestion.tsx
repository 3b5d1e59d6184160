import { pauseReasons } from '@workshop/core/clock/intervals';
import { useSelector } from '@xstate/react';
import { Button, Divider, Sheet } from '../../components';
import { PAUSE_ICONS } from './StatusBadge';
import type { ClockProps } from './useJobClock';
import { PAUSE_WORDS } from '@workshop/core/clock/words';

/** Shows while the clock machine is asking for a reason. */
export function ReasonQuestion({ job, clock }: ClockProps) {
  const asking = useSelector(clock, (state) => state.matches({ running: 'askingReason' }));
  if (!asking) return null;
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
