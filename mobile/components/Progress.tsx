import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../styles';

export interface ProgressProps {
  /** From 0 to 1. Anything outside is drawn as empty or full. */
  value: number;
  label: string;
  tone?: Tone;
}

export const fraction = (value: number) => Math.min(1, Math.max(0, value || 0));

export function ProgressBar({ value, label, tone = 'action' }: ProgressProps) {
  const { colours } = useTheme();
  const percent = Math.round(fraction(value) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colours.line }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%' },
});
