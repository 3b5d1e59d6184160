import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useTheme } from '../styles';
import { fraction, type ProgressProps } from './Progress';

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
  const square = { width: size, height: size };
  return (
    <View style={[styles.ring, square]}>
      <View aria-hidden style={styles.drawing}>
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
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
