import { Button, IconButton, Row } from '../../components';
import { useIsSettling, type ClockProps } from './useJobClock';
import { useClockOf } from './useJobs';

/** The one thing to do next. It keeps its place as the job starts and stops, so nothing moves under the thumb. */
function useMainAction({ job, clock }: ClockProps) {
  const running = job.runningSince !== null;
  return {
    disabled: useIsSettling(clock),
    label: running ? 'Pause' : 'Clock on',
    icon: running ? 'pause' : 'play',
    onPress: () => clock.send({ type: running ? 'pause' : 'clockOn' }),
  } as const;
}

export function CardClockButton(props: ClockProps) {
  const action = useMainAction(props);
  const label = `${action.label}${props.job.runningSince ? '' : ' to'} job ${props.job.plannerRef}`;
  return <Button {...action} aria-label={label} variant="plain" compact />;
}

export const RoundClockButton = ({ job, clock }: ClockProps) => (
  <IconButton {...useMainAction({ job: useClockOf(job), clock })} variant="filled" />
);

export function ClockButtons({ job: given, clock }: ClockProps) {
  const job = useClockOf(given);
  const action = useMainAction({ job, clock });
  return (
    <Row>
      <Button {...action} grow />
      {job.runningSince && (
        <Button
          label="Clock off"
          icon="stop"
          variant="plain"
          grow
          disabled={action.disabled}
          onPress={() => clock.send({ type: 'clockOff' })}
        />
      )}
    </Row>
  );
}
