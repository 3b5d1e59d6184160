import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, themedStyles } from '../styles';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

const gapOf = (gap: NonNullable<StackProps['gap']>) => (gap === 'none' ? 0 : space[gap]);

export function Stack({ gap = 'md', align, grow, style, ...rest }: StackProps) {
  return <View {...rest} style={[{ gap: gapOf(gap), alignItems: align }, grow && flex.grow, style]} />;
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

/** Whether the window is a desk's, with room for columns. */
export const useIsWide = () => useWindowDimensions().width >= 900;

/** One column on a phone, and `columns` of equal width at a desk. */
export function Grid({ columns = 2, children }: { columns?: number; children: ReactNode }) {
  const width = `${100 / (useIsWide() ? columns : 1)}%` as const;
  return (
    <View style={flex.grid}>
      {Children.map(children, (child) => child && <View style={[flex.cell, { width }]}>{child}</View>)}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});

const useStyles = themedStyles(({ colours }) => ({ divider: { height: 1, backgroundColor: colours.line } }));
