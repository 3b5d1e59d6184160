import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET, useTheme, type Tone } from '../styles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Text, type Ink } from './Text';
import { useIsNarrow } from './useRoom';

export type ButtonVariant = 'filled' | 'plain' | 'danger' | 'link';

interface CommonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  busy?: boolean;
  /** Recolours the fill, or the text of a button that has none. */
  tone?: Tone;
}

interface BaseProps extends Omit<CommonProps, 'tone'> {
  ink: Ink;
  iconSize: number;
  children?: ReactNode;
}

function BaseButton({ label, icon, iconSize, ink, busy, disabled, children, ...rest }: BaseProps) {
  const { colours } = useTheme();
  return (
    <Touchable aria-label={label} aria-busy={busy} {...rest} disabled={disabled || busy}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} size={iconSize} tone={ink} />
      )}
      {children}
    </Touchable>
  );
}

interface ButtonProps extends CommonProps {
  variant?: ButtonVariant;
  /** Smaller text for use inside cards and rows. The target stays full size. */
  compact?: boolean;
  /** Shares its row's width. */
  grow?: boolean;
}

export function Button({ variant = 'filled', tone, compact, grow, style, ...rest }: ButtonProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const fill = { backgroundColor: colours[tone ?? (variant === 'danger' ? 'urgent' : 'action')] };
  const filled = variant === 'filled' || variant === 'danger';
  const squeezed = useIsNarrow() && (grow || compact);
  const small = compact || squeezed;
  const ink: Ink = rest.disabled
    ? 'quiet'
    : filled
      ? 'onFill'
      : (tone ?? (variant === 'link' ? 'action' : 'text'));
  return (
    <BaseButton
      {...rest}
      ink={ink}
      iconSize={small ? 18 : 20}
      style={[
        styles.button,
        compact && styles.compact,
        squeezed && styles.squeezed,
        variant === 'plain' && styles.plain,
        filled && (rest.disabled ? styles.disabled : fill),
        grow && styles.grow,
        style,
      ]}
    >
      <Text variant={small ? 'label' : 'strong'} tone={ink} centred style={styles.label}>
        {rest.label}
      </Text>
    </BaseButton>
  );
}

interface IconButtonProps extends CommonProps {
  icon: IconName;
  /** `filled` is the round header button, `plain` a bordered square, `bare` the icon alone. */
  variant?: 'filled' | 'plain' | 'bare';
}

export function IconButton({ variant = 'bare', tone, style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const filled = variant === 'filled';
  return (
    <BaseButton
      {...rest}
      ink={filled ? 'onFill' : (tone ?? 'text')}
      iconSize={24}
      style={[
        styles.icon,
        variant === 'plain' && styles.plain,
        filled && [styles.round, { backgroundColor: colours[tone ?? 'action'] }],
        rest.disabled && styles.faded,
        style,
      ]}
    />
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
