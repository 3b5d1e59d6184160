import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius, useFills, useTheme, type Tone } from '../styles';
import { Box } from './primitives';

interface ProgressProps {
  /** From 0 to 1. Anything outside is drawn as empty or full. */
  value: number;
  label: string;
  tone?: Tone;
}

const fraction = (value: number) => Math.min(1, Math.max(0, value || 0));

export function ProgressBar({ value, label, tone = 'action' }: ProgressProps) {
  const fills = useFills();
  const percent = Math.round(fraction(value) * 100);
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, fills.line]}
    >
      <Box style={[styles.fill, fills[tone], { width: `${percent}%` }]} />
    </Box>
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
    <Box style={[styles.ring, { width: size, height: size }]}>
      <Box aria-hidden style={styles.drawing}>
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
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%' },
  ring: { position: 'relative', alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
