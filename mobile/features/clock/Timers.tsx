import type { Job } from '@workshop/core/api/jobs';
import { formatHours, type Countdown } from '@workshop/core/clock/countdown';
import { isOpen } from '@workshop/core/clock/overlay';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Ring, Text } from '../../components';
import type { Tone } from '../../styles';
import { useCountdown } from '../../contexts/useTick';

// Only these leaves follow the ticking clock, so a tick draws nothing else again.

interface Props {
  job: Job;
}

function toneOf(job: Job, { phase }: Countdown): Tone {
  if (phase === 'overrun') return 'urgent';
  if (job.status === 'complete') return 'ok';
  if (phase === 'closing') return 'recommended';
  return job.running.length > 0 ? 'action' : 'quiet';
}

/** A still clock's digits are plain, where its bar or ring is grey. */
const inkOf = (tone: Tone) => (tone === 'quiet' ? 'text' : tone);

function wordFor(job: Job, { phase }: Countdown, [within, over]: readonly [string, string]) {
  if (phase === 'untimed') return 'worked';
  if (phase === 'overrun') return over;
  return isOpen(job) ? within : 'unused';
}

/** `42:18 left`, or with `bare` the digits alone. */
export function TimeLeft({
  job,
  size = 'figure',
  bare,
}: Props & { size?: 'heading' | 'figure' | 'label'; bare?: boolean }) {
  const countdown = useCountdown(job);
  return (
    <Text
      role="timer"
      aria-label={countdown.spoken}
      variant={size}
      tone={inkOf(toneOf(job, countdown))}
      tabular
      maxFontSizeMultiplier={bare ? 1.2 : 2}
    >
      {bare ? countdown.text : `${countdown.text} ${wordFor(job, countdown, ['left', 'over'])}`}
    </Text>
  );
}

export function TimeBar({ job }: Props) {
  const countdown = useCountdown(job);
  if (countdown.phase === 'untimed') return null;
  return (
    <ProgressBar label="Allotted time used" value={1 - countdown.shareLeft} tone={toneOf(job, countdown)} />
  );
}

export const FULL_RING = 168;
const SMALL_RING = 128;

/** The largest type in which the digits clear the full ring. */
const digitSize = (count: number) => (count <= 5 ? 40 : Math.floor(208 / count));

export function CountdownRing({ job, small }: Props & { small?: boolean }) {
  const countdown = useCountdown(job);
  const { text, phase, shareLeft, spoken } = countdown;
  const tone = toneOf(job, countdown);
  const size = small ? SMALL_RING : FULL_RING;
  const fontSize = Math.floor((digitSize(text.length) * size) / FULL_RING);
  const digits = [{ fontSize }, small && styles.smallDigits];
  return (
    <Ring size={size} value={phase === 'overrun' ? 1 : shareLeft} tone={tone}>
      <View accessible role="timer" aria-label={spoken} style={styles.face}>
        <Text variant="display" tone={inkOf(tone)} tabular allowFontScaling={false} style={digits}>
          {text}
        </Text>
        <Text variant="small" tone="quiet" maxFontSizeMultiplier={small ? 1.1 : 1.4}>
          {wordFor(job, countdown, ['remaining', 'overrun'])}
        </Text>
      </View>
    </Ring>
  );
}

/** `47:42 worked of 1.5 h` */
export function TimeWorked({ job, centred }: Props & { centred?: boolean }) {
  const { phase, workedText } = useCountdown(job);
  const added = Object.entries({ approved: job.approvedMinutes, granted: job.grantedMinutes })
    .map(([how, minutes]) => (minutes ? ` + ${formatHours(minutes)} ${how}` : ''))
    .join('');
  const allotted = added
    ? `${formatHours(job.plannedMinutes)} planned${added}`
    : formatHours(job.allottedMinutes);
  return (
    <Text testID="time-worked" variant="small" tone="quiet" tabular centred={centred}>
      {phase === 'untimed' ? 'No time allotted yet' : `${workedText} worked of ${allotted}`}
    </Text>
  );
}

const styles = StyleSheet.create({ face: { alignItems: 'center' }, smallDigits: { lineHeight: 34 } });
