import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressedLook, radius, space, themedStyles, TOUCH_TARGET, useTheme, type Tone } from '../styles';
import { Icon, type IconName } from './Icon';
import { shielded } from './TapShield';
import { Text, type Ink } from './Text';
import { useIsNarrow } from './useRoom';

export type ButtonVariant = 'filled' | 'plain' | 'danger' | 'link';

interface CommonProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  busy?: boolean;
  /** Recolours the fill, or the text of a button that has none. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends CommonProps {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Smaller text for use inside cards and rows. The target stays full size. */
  compact?: boolean;
  /** Shares its row's width. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone,
  icon,
  busy,
  disabled,
  compact,
  grow,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const filled = variant === 'filled' || variant === 'danger';
  const squeezed = useIsNarrow() && (grow || compact);
  const small = compact || squeezed;
  const fill = colours[tone ?? (variant === 'danger' ? 'urgent' : 'action')];
  const ink: Ink = disabled
    ? 'quiet'
    : filled
      ? 'onFill'
      : (tone ?? (variant === 'link' ? 'action' : 'text'));
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      onPress={shielded(onPress)}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        squeezed && styles.squeezed,
        variant === 'plain' && styles.plain,
        filled && (disabled ? styles.disabled : { backgroundColor: fill }),
        grow && styles.grow,
        pressed && pressedLook,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} tone={ink} />
      )}
      <Text variant={small ? 'label' : 'strong'} tone={ink} centred style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends CommonProps {
  icon: IconName;
  /** `filled` is the round header button, `plain` a bordered square, `bare` the icon alone. */
  variant?: 'filled' | 'plain' | 'bare';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'bare',
  tone,
  busy,
  disabled,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const filled = variant === 'filled';
  const ink: Ink = filled ? 'onFill' : (tone ?? 'text');
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      onPress={shielded(onPress)}
      style={({ pressed }) => [
        styles.icon,
        variant === 'plain' && styles.plain,
        filled && [styles.round, { backgroundColor: colours[tone ?? 'action'] }],
        disabled && styles.faded,
        pressed && pressedLook,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        <Icon name={icon} size={24} tone={ink} />
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  squeezed: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  label: { flexShrink: 1, userSelect: 'none' },
  plain: { backgroundColor: colours.quietTint, borderWidth: 1, borderColor: colours.line },
  disabled: { backgroundColor: colours.line },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  round: { width: 52, height: 52, borderRadius: radius.pill },
  faded: { opacity: 0.35 },
}));
