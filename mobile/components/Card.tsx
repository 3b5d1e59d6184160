import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles, useTheme, type Tone } from '../styles';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  stripe?: Tone;
  /** Fills its cell of a `Grid`, so that cards side by side are equally tall. */
  grow?: boolean;
  /** Makes the card one button. Buttons cannot nest, so a card's own buttons go in `actions`. */
  onPress?: () => void;
  actions?: ViewProps['children'];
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
  const { colours } = useTheme();
  const body = [styles.body, stripe && styles.besideStripe];
  return (
    <View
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
        <View style={body}>{children}</View>
      )}
      {actions ? <View style={[styles.actions, stripe && styles.besideStripe]}>{actions}</View> : null}
      {stripe && <View style={[styles.stripe, { backgroundColor: colours[stripe] }]} />}
    </View>
  );
}

const STRIPE = 6;

const useStyles = themedStyles(({ colours }) => ({
  card: {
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
