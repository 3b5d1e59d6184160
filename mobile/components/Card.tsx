import { radius, space, themedStyles, useFills, type Tone } from '../styles';
import { Box, Touchable, type BoxProps } from './primitives';

interface Props extends BoxProps {
  stripe?: Tone;
  /** Fills its cell of a `Grid`, so that cards side by side are equally tall. */
  grow?: boolean;
  /** Makes the card one button. Buttons cannot nest, so a card's own buttons go in `actions`. */
  onPress?: () => void;
  actions?: BoxProps['children'];
}

export function Card({
  stripe,
  grow,
  onPress,
  actions,
  children,
  style,
  'aria-label': label,
  ...rest
}: Props) {
  const styles = useStyles();
  const fills = useFills();
  const body = [styles.body, stripe && styles.besideStripe];
  return (
    <Box
      role={label && !onPress ? 'group' : undefined}
      aria-label={onPress ? undefined : label}
      {...rest}
      style={[styles.card, grow && styles.grow, style]}
    >
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={body}>
          {children}
        </Touchable>
      ) : (
        <Box style={body}>{children}</Box>
      )}
      {actions ? <Box style={[styles.actions, stripe && styles.besideStripe]}>{actions}</Box> : null}
      {stripe && <Box style={[styles.stripe, fills[stripe]]} />}
    </Box>
  );
}

const STRIPE = 6;

const useStyles = themedStyles(({ colours }) => ({
  card: {
    position: 'relative',
    backgroundColor: colours.card,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: `0 2px 8px ${colours.shadow}`,
    overflow: 'hidden',
  },
  body: { flexGrow: 1, padding: space.lg, gap: space.sm, outlineOffset: -2, borderRadius: radius.card },
  grow: { flexGrow: 1 },
  besideStripe: { paddingLeft: space.gutter },
  actions: { padding: space.lg, paddingTop: 0, marginTop: -space.xs, gap: space.sm },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE },
}));
