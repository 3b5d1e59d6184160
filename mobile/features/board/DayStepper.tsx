import { addDays, type Day } from '@workshop/core/time/calendar';
import { Button, IconButton, Row } from '../../components';
import { useToday } from '../../contexts/useTick';

/** With nothing, `onShowDay` goes back to today, and follows it past midnight. */
export function DayStepper({ day, onShowDay }: { day: Day; onShowDay: (day?: Day) => void }) {
  const today = useToday();
  const step = (days: number) => onShowDay(addDays(day, days) === today ? undefined : addDays(day, days));
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        tone="action"
        label="Previous day"
        repeatable
        onPress={() => step(-1)}
      />
      <Button label="Today" variant="link" compact disabled={day === today} onPress={onShowDay} />
      <IconButton icon="chevron-forward" tone="action" label="Next day" repeatable onPress={() => step(1)} />
    </Row>
  );
}
