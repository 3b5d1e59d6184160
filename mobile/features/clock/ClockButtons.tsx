import { Button, IconButton, Row } from '../../components';
import { useIsSettling, type ClockProps } from './useJobClock';

/** The one thing to do next. It keeps its place as the job starts and stops, so nothing moves under the thumb. */
function useMainAction({ job, clock }: ClockProps) {
  const disabled = useIsSettling(clock);
  return job.runningSince
    ? ({ disabled, label: 'Pause', icon: 'pause', onPress: () => clock.send({ type: 'pause' }) } as const)
    : ({
        quick: true,
        disabled,
        label: 'Clock on',
        icon: 'play',
        onPress: () => clock.send({ type: 'clockOn' }),
      } as const);
}

export function CardClockButton(props: ClockProps) {
  const action = useMainAction(props);
  const label = `${action.label}${props.job.runningSince ? '' : ' to'} job ${props.job.plannerRef}`;
  return <Button {...action} aria-label={label} variant="plain" compact />;
}

export const RoundClockButton = (props: ClockProps) => (
  <IconButton {...useMainAction(props)} variant="filled" />
);

export function ClockButtons(props: ClockProps) {
  const action = useMainAction(props);
  return (
    <Row>
      <Button {...action} grow />
      {props.job.runningSince && (
        <Button
          label="Clock off"
          icon="stop"
          variant="plain"
          grow
          disabled={action.disabled}
          onPress={() => props.clock.send({ type: 'clockOff' })}
        />
      )}
    </Row>
  );
}
