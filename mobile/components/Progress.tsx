import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius, useTheme, type Tone } from '../styles';

interface ProgressProps {
  /** From 0 to 1. Anything outside is drawn as empty or full. */
  value: number;
  label: string;
  tone?: Tone;
}

const fraction = (value: number) => Math.min(1, Math.max(0, value || 0));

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

interface RingProps extends Omit<ProgressProps, 'label'> {
  size?: number;
  thickness?: number;
  /** Says in words what the ring draws. */
  children?: ReactNode;
}

export function Ring({ value, tone = 'action', size = 176, thickness = 12, children }: RingProps) {
  const { colours } = useTheme();
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - thickness / 2, strokeWidth: thickness, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colours.line} />
          {value > 0 && (
            <Circle
              {...circle}
              stroke={colours[tone]}
              strokeLinecap="round"
              strokeDasharray={[length * fraction(value), length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%' },
  ring: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
