import { NavigationRouteContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../styles';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { Overlays } from './Overlays';
import { confirmDiscard } from './prompts';
import { SlidingPanel } from './SlidingPanel';
import { Text, TEXT_GROWTH, TextGrowth } from './Text';
import { useLeaveGuard } from './useLeaveGuard';

interface Props {
  /** Leave out to show the sheet for as long as it is mounted. */
  open?: boolean;
  onClose: () => void;
  title: string;
  caption?: string;
  /** Stays under the title while the content scrolls: a search field, say. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Turn off for a list of your own (see `sheetListProps`). The sheet is then tall, not fitted to its content. */
  scroll?: boolean;
  gap?: 'none' | 'md';
  /** Asks before the user closes the sheet. */
  dirty?: boolean;
  children: ReactNode;
}

/** Spread onto a FlatList or SectionList that fills a sheet. */
export const sheetListProps = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
} as const;

/**
 * The sheet lives in a native layer, not a portal. Its content therefore stays in the caller's tree:
 * contexts and navigation reach it, and a text field's state can be held outside without losing keystrokes.
 */
export function Sheet({ open = true, ...props }: Props) {
  if (!open) return null;
  // A button in a header or footer may hold the sheet.
  return (
    <TextGrowth value={TEXT_GROWTH.content}>
      <OpenSheet {...props} />
    </TextGrowth>
  );
}

function OpenSheet({
  onClose,
  title,
  caption,
  header,
  footer,
  scroll = true,
  gap = 'md',
  dirty,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A screen on the bottom bar sees no bottom inset, but its sheet covers the bar.
  const bottom = Math.max(insets.bottom, initialWindowMetrics?.insets.bottom ?? 0, space.md);

  async function requestClose() {
    const mayClose = !dirty || (await confirmDiscard());
    if (mayClose) onClose();
    return mayClose;
  }

  return (
    <Layer label={title} onRequestClose={requestClose}>
      {dirty && <LeaveGuard />}
      <SlidingPanel tall={!scroll} onDismiss={requestClose}>
        <View style={styles.top}>
          <View style={styles.titleRow}>
            <View style={styles.fill}>
              <Text role="heading" aria-level={1} variant="heading" maxFontSizeMultiplier={TEXT_GROWTH.bar}>
                {title}
              </Text>
              {caption ? (
                <Text variant="small" tone="quiet" maxFontSizeMultiplier={TEXT_GROWTH.bar}>
                  {caption}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" tone="quiet" onPress={requestClose} style={styles.close} />
          </View>
          {header}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, gap === 'md' && styles.spaced]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <View style={[footer ? styles.footer : null, { paddingBottom: bottom }]}>
          <TextGrowth value={TEXT_GROWTH.bar}>{footer}</TextGrowth>
        </View>
      </SlidingPanel>
      <Overlays />
    </Layer>
  );
}

/** A browser's Back goes past the sheet to the screen that holds it. A sheet outside the navigator has no such screen. */
const LeaveGuard = () => (use(NavigationRouteContext) ? <ScreenGuard /> : null);

function ScreenGuard() {
  useLeaveGuard(true);
  return null;
}

const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1 },
  top: { paddingHorizontal: space.gutter, paddingBottom: space.xs, gap: space.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  close: { marginRight: -space.md },
  body: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
  spaced: { gap: space.md },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));
