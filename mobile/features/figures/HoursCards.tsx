import type { Figures } from '@workshop/core/api/figures';
import { restOf } from '@workshop/core/day/words';
import {
  decimalHours,
  efficiency,
  percentText,
  productivity,
  utilisation,
  type TimeFigures,
} from '@workshop/core/jobs/figures';
import { StyleSheet } from 'react-native';
import { Card, Divider, ProgressBar, Row, Stack, Text, useIsNarrow } from '../../components';

export const hoursText = (seconds: number) => `${decimalHours(seconds)} h`;

export function FigureLine({ label, value }: { label: string; value: string | number }) {
  return (
    <Row spread>
      <Text variant="small" tone="quiet" grow>
        {label}
      </Text>
      <Text variant="strong" tabular>
        {value}
      </Text>
    </Row>
  );
}

function Three({ values, large }: { values: Record<string, string>; large?: boolean }) {
  const longest = Math.max(...Object.values(values).map(({ length }) => length));
  const size = useIsNarrow() || longest > '62.5%'.length ? 'heading' : 'title';
  return (
    <Row wrap gap="xs">
      {Object.entries(values).map(([label, value]) => (
        <Stack
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          gap="none"
          align="center"
          style={styles.third}
        >
          <Text variant={large ? size : 'strong'} tone={large ? 'action' : 'text'} tabular>
            {value}
          </Text>
          <Text variant="caption" tone="quiet">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function Ratios({ time }: { time: TimeFigures }) {
  return (
    <>
      <Three
        large
        values={{
          Efficiency: percentText(efficiency(time)),
          Utilisation: percentText(utilisation(time)),
          Productivity: percentText(productivity(time)),
        }}
      />
      <Divider />
      <Three
        values={{
          Attended: hoursText(time.attendedSeconds),
          'On jobs': hoursText(time.onJobSeconds),
          Sold: hoursText(time.allottedSeconds),
        }}
      />
    </>
  );
}

export function HoursCard({ figures }: { figures: Figures }) {
  return (
    <Card grow aria-label="Hours">
      <Ratios time={figures} />
      <Divider />
      <Stack gap="xs">
        <FigureLine label="Jobs completed" value={figures.jobsCompleted} />
        <FigureLine label="Worked on those jobs" value={hoursText(figures.workedSeconds)} />
        <FigureLine label="VHCs completed" value={figures.vhcsCompleted} />
      </Stack>
    </Card>
  );
}

export function RestCard({ figures }: { figures: Figures }) {
  const rest = restOf(figures).filter(({ seconds }) => hoursText(seconds) !== hoursText(0));
  const whole = figures.attendedSeconds - figures.onJobSeconds;
  return (
    <Card grow aria-label="Where the rest went">
      <Text variant="strong">Where the rest went</Text>
      {rest.map(({ name, seconds }, index) => (
        <Stack key={index} gap="xs">
          <FigureLine label={name} value={hoursText(seconds)} />
          <ProgressBar
            label={`${name}, as a share of the time off jobs`}
            value={seconds / whole}
            tone="recommended"
          />
        </Stack>
      ))}
      {rest.length === 0 && (
        <Text variant="small" tone="quiet">
          {figures.attendedSeconds > 0
            ? 'All of the attended time was on jobs.'
            : 'Nothing was clocked in this period.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ third: { flexGrow: 1, minWidth: '30%' } });
