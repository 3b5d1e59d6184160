import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, themedStyles } from '../styles';
import { useIsWide } from './useRoom';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[{ gap: gap === 'none' ? 0 : space[gap], alignItems: align }, grow && flex.grow, style]}
    />
  );
}

interface RowProps extends StackProps {
  /** Pushes the first and last children to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...rest }: RowProps) {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[flex.row, spread && flex.spread, wrap && flex.wrap, style]}
    />
  );
}

interface GridProps {
  columns?: number;
  gap?: keyof typeof space;
  children: ReactNode;
}

/** One column on a phone, and `columns` of equal width at a desk. */
export function Grid({ columns = 2, gap = 'md', children }: GridProps) {
  const width = `${100 / (useIsWide() ? columns : 1)}%` as const;
  const padding = space[gap] / 2;
  return (
    <View style={[flex.row, flex.wrap, { margin: -padding }]}>
      {Children.map(children, (child) => child && <View style={{ width, padding }}>{child}</View>)}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const flex = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

const useStyles = themedStyles(({ colours }) => ({ divider: { height: 1, backgroundColor: colours.line } }));
