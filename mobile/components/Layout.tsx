import { Children, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { space, themedStyles } from '../styles';
import { Box, type BoxProps } from './primitives';
import { useIsWide } from './useRoom';

interface StackProps extends BoxProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...space, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

export function Stack({ gap = 'md', align, grow, style, ...rest }: StackProps) {
  return (
    <Box
      {...rest}
      style={[
        gaps[gap],
        align && (align === 'center' ? flex.centred : { alignItems: align }),
        grow && flex.grow,
        style,
      ]}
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
    <Box style={[flex.row, flex.wrap, { margin: -padding }]}>
      {Children.map(children, (child) => child && <Box style={{ width, padding }}>{child}</Box>)}
    </Box>
  );
}

export function Divider() {
  return <Box style={useStyles().divider} />;
}

const flex = StyleSheet.create({
  grow: { flex: 1 },
  centred: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

const useStyles = themedStyles(({ colours }) => ({ divider: { height: 1, backgroundColor: colours.line } }));
