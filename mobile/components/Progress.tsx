import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useFills, type Tone } from '../styles';
import { Box } from './primitives';

export interface ProgressProps {
  /** From 0 to 1. Anything outside is drawn as empty or full. */
  value: number;
  label: string;
  tone?: Tone;
}

export const fraction = (value: number) => Math.min(1, Math.max(0, value || 0));

export function ProgressBar({ value, label, tone = 'action' }: ProgressProps) {
  const fills = useFills();
  const percent = Math.round(fraction(value) * 100);
  const filled = useMemo(() => ({ width: `${percent}%` as const }), [percent]);
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, fills.line]}
    >
      <Box style={[styles.fill, fills[tone], filled]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%' },
});
