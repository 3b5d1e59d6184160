import { Button, IconButton, Row } from '../../components';
import type { ClockProps } from './useJobClock';

/** The one thing to do next. It keeps its place as the job starts and stops, so nothing moves under the thumb. */
function mainAction({ job, clock }: ClockProps) {
  const running = job.runningSince !== null;
  return {
    label: running ? 'Pause' : 'Clock on',
    icon: running ? 'pause' : 'play',
    onPress: () => clock.send({ type: running ? 'pause' : 'clockOn' }),
  } as const;
}

export function CardClockButton(props: ClockProps) {
  const action = mainAction(props);
  const label = `${action.label}${props.job.runningSince ? '' : ' to'} job ${props.job.plannerRef}`;
  return <Button {...action} aria-label={label} variant="plain" compact />;
}

export const RoundClockButton = (props: ClockProps) => <IconButton {...mainAction(props)} variant="filled" />;

export function ClockButtons({ job, clock }: ClockProps) {
  const action = mainAction({ job, clock });
  return (
    <Row>
      <Button {...action} grow />
      {job.runningSince && (
        <Button
          label="Clock off"
          icon="stop"
          variant="plain"
          grow
          onPress={() => clock.send({ type: 'clockOff' })}
        />
      )}
    </Row>
  );
}
