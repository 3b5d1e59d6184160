import { NavigationRouteContext } from '@react-navigation/native';
import {
  memo,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { afterFrame } from '../services/after-frame';
import { space, themedStyles } from '../styles';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { Overlays } from './Overlays';
import { Panel } from './Panel';
import { Box } from './primitives';
import { confirmDiscard, openSheets } from './prompts';
import { Text, TEXT_GROWTH, TextGrowth } from './Text';
import { useLeaveGuard } from './useLeaveGuard';

interface Props {
  /** Leave out to show the sheet for as long as it is mounted. */
  open?: boolean;
  /** Hides it. Taking a sheet down is slow, so one whose tap must show at once is unmounted a frame later. */
  closing?: boolean;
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
export const Sheet = ({ open = true, ...props }: Props) => (open ? <StagedSheet {...props} /> : null);

/** The screen dims in the tap's own frame, and the sheet, which takes several to build, follows. */
function StagedSheet(props: Props) {
  const { closing } = props;
  const id = useId();
  const [dimmed, setDimmed] = useState(false);
  useEffect(() => afterFrame(() => setDimmed(true)), []);
  useLayoutEffect(() => (closing ? undefined : openSheets.add(id)), [id, closing]);
  if (!dimmed) return null;
  // A button in a header or footer may hold the sheet.
  return (
    <TextGrowth value={TEXT_GROWTH.content}>
      <StillOnceClosing id={id} {...props} />
    </TextGrowth>
  );
}

const StillOnceClosing = memo(OpenSheet, (_, { closing = false }) => closing);

function HiddenOnceClosing({ id, children }: { id: string; children: ReactNode }) {
  const styles = useStyles();
  const open = useSyncExternalStore(openSheets.subscribe, () => openSheets.get().includes(id));
  return <Box style={[styles.fill, !open && styles.hidden]}>{children}</Box>;
}

const TALL = 0.88;

function OpenSheet({
  id,
  onClose,
  title,
  caption,
  header,
  footer,
  scroll = true,
  gap = 'md',
  dirty,
  children,
}: Props & { id: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A screen on the bottom bar sees no bottom inset, but its sheet covers the bar.
  const bottom = Math.max(insets.bottom, initialWindowMetrics?.insets.bottom ?? 0, space.md);
  const tallest = useWindowDimensions().height * TALL;

  const [topHeight, setTopHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(200);
  const [footerHeight, setFooterHeight] = useState(0);

  async function requestClose() {
    const mayClose = !dirty || (await confirmDiscard());
    if (mayClose) onClose();
    return mayClose;
  }

  return (
    <Layer label={title} onRequestClose={requestClose}>
      {dirty && <LeaveGuard />}
      <HiddenOnceClosing id={id}>
        <Panel
          contentHeight={scroll ? topHeight + bodyHeight + footerHeight : tallest}
          tallest={tallest}
          onDismiss={requestClose}
        >
          <View style={styles.fill}>
            <View style={styles.top} onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}>
              <View style={styles.titleRow}>
                <View style={styles.fill}>
                  <Text
                    role="heading"
                    aria-level={1}
                    variant="heading"
                    maxFontSizeMultiplier={TEXT_GROWTH.bar}
                  >
                    {title}
                  </Text>
                  {caption ? (
                    <Text variant="small" tone="quiet" maxFontSizeMultiplier={TEXT_GROWTH.bar}>
                      {caption}
                    </Text>
                  ) : null}
                </View>
                <IconButton
                  icon="close"
                  label="Close"
                  tone="quiet"
                  onPress={requestClose}
                  style={styles.close}
                />
              </View>
              {header}
            </View>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.body, gap === 'md' && styles.spaced]}
                onContentSizeChange={(_width, contentHeight) => setBodyHeight(contentHeight)}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            <View
              style={[footer ? styles.footer : null, { paddingBottom: bottom }]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <TextGrowth value={TEXT_GROWTH.bar}>{footer}</TextGrowth>
            </View>
          </View>
        </Panel>
      </HiddenOnceClosing>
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
  hidden: { opacity: 0 },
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
