import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../styles';
import { Box } from './primitives';
import { fraction, type ProgressProps } from './Progress';
import { Circle, Svg } from './shapes';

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
  const square = useMemo(() => ({ width: size, height: size }), [size]);
  return (
    <Box style={[styles.ring, square]}>
      <Box aria-hidden style={styles.drawing}>
        <Svg {...square}>
          <Circle {...circle} stroke={colours.line} />
          {value > 0 && (
            <Circle
              {...circle}
              stroke={colours[tone]}
              strokeLinecap="round"
              strokeDasharray={`${length * fraction(value)} ${length}`}
            />
          )}
        </Svg>
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'relative', alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
