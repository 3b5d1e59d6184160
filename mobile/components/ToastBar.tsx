import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidth, radius, space, themedStyles, themes, TOUCH_TARGET, useTheme } from '../styles';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Touchable } from './Touchable';
import { endToast, type Toast } from './prompts';
import { Text } from './Text';

const BRIEF_MS = 3500;
const LONG_MS = 7000;
/** Clears the tallest footer, so that a toast never covers a screen's main action. */
const ABOVE_FOOTER = 124;

/** Announces a toast and ends it. Kept apart from the bar, which is drawn afresh whenever a sheet opens or closes. */
export function useToastLife(toast: Toast | null) {
  useEffect(() => {
    if (!toast) return;
    const { message, tone = 'ok', action } = toast;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(endToast, action || tone !== 'ok' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);
}

export function ToastBar({ toast, overSheet }: { toast: Toast; overSheet: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inverse = themes[useTheme().dark ? 'light' : 'dark'].colours;
  const { message, tone = 'ok', action } = toast;

  const place = overSheet ? { top: insets.top + space.md } : { bottom: insets.bottom + ABOVE_FOOTER };
  return (
    <View style={[styles.place, place]}>
      <View role={tone === 'urgent' ? 'alert' : 'status'} style={styles.toast}>
        <View style={styles.words}>
          <Icon name={TONE_ICONS[tone]} colour={inverse[tone]} />
          <Text variant="label" grow style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              endToast();
              action.onPress();
            }}
          >
            <Text variant="label" style={{ color: inverse.action }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

// Only the action takes taps: the rest lets them through to the screen beneath.
const useStyles = themedStyles(({ colours }) => ({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: maxWidth.form,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colours.text,
    boxShadow: `0 4px 16px ${colours.shadow}`,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14, pointerEvents: 'none' },
  message: { color: colours.page },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
}));
