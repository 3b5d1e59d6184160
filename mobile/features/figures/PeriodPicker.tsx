import {
  periodAround,
  periodBeside,
  periodInWords,
  stepOf,
  type DayRange,
} from '@workshop/core/time/periods';
import { useState } from 'react';
import { Button, Grid, IconButton, Row, Segmented } from '../../components';
import { useToday } from '../../contexts/useTick';
import { DatesSheet } from './DatesSheet';

const STEPS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function PeriodPicker({
  period,
  onChange,
}: {
  period: DayRange;
  onChange: (period: DayRange) => void;
}) {
  const today = useToday();
  const [typing, setTyping] = useState(false);
  const words = periodInWords(period);
  return (
    <>
      <Grid columns={3}>
        <Segmented
          label="Period"
          hideLabel
          options={STEPS}
          value={stepOf(period)}
          onChange={(step) => onChange(periodAround(step, period.to < today ? period.to : today))}
        />
        <Row>
          <IconButton
            repeatable
            variant="plain"
            icon="chevron-back"
            label="Earlier"
            onPress={() => onChange(periodBeside(period, -1))}
          />
          <Button
            grow
            compact
            variant="link"
            label={words}
            aria-label={`${words}: choose dates`}
            onPress={() => setTyping(true)}
          />
          <IconButton
            repeatable
            variant="plain"
            icon="chevron-forward"
            label="Later"
            disabled={period.to >= today}
            onPress={() => onChange(periodBeside(period, 1))}
          />
        </Row>
      </Grid>
      {typing && <DatesSheet period={period} onChoose={onChange} onClose={() => setTyping(false)} />}
    </>
  );
}
