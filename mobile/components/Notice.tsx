import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme, type Tone } from '../styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Text } from './Text';

export const TONE_ICONS = {
  action: 'information-circle',
  ok: 'checkmark-circle',
  recommended: 'alert-circle',
  urgent: 'warning',
  quiet: 'information-circle-outline',
} as const satisfies Record<Tone, IconName>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, under the words. */
  children?: ReactNode;
}

/** A tinted message inside a screen or a form. */
export function Notice({ message, title, tone = 'action', icon, children }: NoticeProps) {
  const { colours } = useTheme();
  return (
    <View
      role={tone === 'urgent' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colours[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {children}
      </View>
    </View>
  );
}

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

/** A filled strip across the top of the app, for a state that outlasts the screen. */
export function Banner({ message, detail, tone = 'recommended', icon, onPress }: BannerProps) {
  const fill = { backgroundColor: useTheme().colours[tone] };
  const content = (
    <>
      <Icon name={icon ?? TONE_ICONS[tone]} tone="onFill" />
      <Text variant="label" tone="onFill" grow>
        {message}
      </Text>
      {detail ? (
        <Text variant="label" tone="onFill">
          {detail}
        </Text>
      ) : null}
    </>
  );
  return (
    <View role="status" aria-live="polite">
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.banner, fill]}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.banner, fill]}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: space.xs },
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
});
