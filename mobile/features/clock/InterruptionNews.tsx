import { Button, Notice } from '../../components';
import { headlineOf } from '../../services/clock/interruptions';
import { InterruptionSheet } from './InterruptionSheet';
import { putOff, useInterruption, usePutOff } from './useInterruption';

/** Tells the technician, on whichever screen is open, that someone else stopped their clock. */
export function InterruptionNews() {
  const interruption = useInterruption();
  const putOffId = usePutOff();
  if (!interruption || interruption.id === putOffId) return null;
  return (
    <InterruptionSheet
      key={interruption.id}
      interruption={interruption}
      onClose={() => putOff(interruption.id)}
    />
  );
}

function Unanswered({ id }: { id: string }) {
  const interruption = useInterruption();
  if (interruption?.id !== id) return null;
  return (
    <Notice
      tone="recommended"
      icon="stop"
      title={headlineOf(interruption)}
      message="Did you go on working on it?"
    >
      <Button label="Say when you stopped" compact onPress={() => putOff(undefined)} />
    </Notice>
  );
}

export function InterruptionReminder() {
  const id = usePutOff();
  return id ? <Unanswered id={id} /> : null;
}
