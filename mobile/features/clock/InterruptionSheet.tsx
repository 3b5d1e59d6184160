import type { Interruption } from '@workshop/core/api/clock';
import { formatLength } from '@workshop/core/clock/countdown';
import { useState } from 'react';
import { Button, Sheet, Text, toast } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { acknowledge, headlineOf, latestFinish } from '../../services/clock/interruptions';
import type { Finish } from './finishTime';
import { FinishTimeSheet } from './FinishTimeSheet';
import { useSaveTap } from './useClocking';
import { useTimeWords } from './useTimeWords';

interface Props {
  interruption: Interruption;
  onClose: () => void;
}

/** Says why the clock stopped, and asks whether work went on. Only the answer can add time. */
export function InterruptionSheet({ interruption, onClose }: Props) {
  const { jobId, plannerRef, authorName, note, startedAt, endedAt, workedOn } = interruption;
  const enqueue = useEnqueue();
  const save = useSaveTap();
  const words = useTimeWords();
  const [wentOn, setWentOn] = useState(false);
  const seen = () => void enqueue(acknowledge(interruption));
  const stretch = `${words.span(interruption)} (${formatLength(Date.parse(endedAt) - Date.parse(startedAt))})`;

  async function clockOff(finish?: Finish) {
    if (!finish) return setWentOn(false);
    if (!(await save({ id: jobId, plannerRef }, { type: 'off', ...finish }, 'tap'))) return;
    seen();
    toast(`Your controller will be asked to check the time on job ${plannerRef}`);
  }

  if (wentOn) {
    return (
      <FinishTimeSheet
        plannerRef={plannerRef}
        since={startedAt}
        latest={latestFinish(interruption)}
        situation={`the clock was stopped ${words.moment(endedAt)}`}
        onAnswer={clockOff}
      />
    );
  }
  return (
    <Sheet
      title={headlineOf(interruption)}
      onClose={workedOn ? seen : onClose}
      footer={
        workedOn ? (
          <Button label="OK" onPress={seen} />
        ) : (
          <>
            <Button label={`No, I stopped at ${words.time(endedAt)}`} onPress={seen} />
            <Button label="Yes, I worked on" variant="plain" onPress={() => setWentOn(true)} />
          </>
        )
      }
    >
      {authorName && <Text>{note ? `${authorName}: “${note}”` : `By ${authorName}.`}</Text>}
      {workedOn ? (
        <Text>Your time on it, {stretch}, is kept, and flagged for your controller to accept.</Text>
      ) : (
        <>
          <Text>
            Your clock stopped {words.moment(endedAt)}. Your time on it, {stretch}, is kept.
          </Text>
          <Text variant="strong">Did you go on working on it?</Text>
        </>
      )}
    </Sheet>
  );
}
