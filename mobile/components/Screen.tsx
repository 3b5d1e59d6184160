import { createContext, use, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidth, space, themedStyles, useTheme } from '../styles';
import { TEXT_GROWTH, TextGrowth } from './Text';
import { useIsWide } from './useRoom';

const column = (width: number) => ({ width: '100%', maxWidth: width, alignSelf: 'center' }) as const;
const columns = {
  form: column(maxWidth.form),
  page: column(maxWidth.page),
  wide: column(maxWidth.wide),
  board: column(maxWidth.board),
};
const WidthContext = createContext<keyof typeof columns>('page');

/** Keeps content centred and readable in a wide window, at the width of the screen that holds it. */
export const useColumn = () => columns[use(WidthContext)];

/** The `contentContainerStyle` of a list that fills a screen: gutters, gaps and the centred column. */
export function useListStyle() {
  const { bottom } = useSafeAreaInsets();
  return [layout.content, useColumn(), { paddingBottom: space.xl + bottom }];
}

interface BodyProps {
  children: ReactNode;
  onRefresh?: () => void;
  refreshing?: boolean;
}

/** A scrolling, padded column. `Screen` has one unless told otherwise; a tab brings its own. */
export function ScrollBody({ children, onRefresh, refreshing = false }: BodyProps) {
  const { colours } = useTheme();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListStyle()}
      refreshControl={
        // In a browser it cannot be pulled, and is only a second scroller around this one.
        onRefresh && Platform.OS !== 'web' ? (
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colours.quiet} />
        ) : undefined
      }
    >
      {children}
    </ScrollView>
  );
}

/** Holds the main action under the thumb, clear of the home bar. At a desk it keeps a phone's width, unless `spread`. */
export function Footer({ children, spread }: { children: ReactNode; spread?: boolean }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>
      <View style={[layout.gutters, useColumn()]}>
        <View style={[layout.actions, useIsWide() && !spread && layout.deskActions]}>
          <TextGrowth value={TEXT_GROWTH.bar}>{children}</TextGrowth>
        </View>
      </View>
    </View>
  );
}

interface ScreenProps extends BodyProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Turn off when the content is a list or has tabs that scroll by themselves. */
  scroll?: boolean;
  width?: keyof typeof maxWidth;
}

/** The status bar and the keyboard are kept clear by `AppFrame`, which holds every screen. */
export function Screen({ header, footer, scroll = true, width = 'page', children, ...refresh }: ScreenProps) {
  const styles = useStyles();
  return (
    <WidthContext value={width}>
      <View role="main" style={styles.screen}>
        <TextGrowth value={TEXT_GROWTH.bar}>{header}</TextGrowth>
        {scroll ? (
          <ScrollBody {...refresh}>{children}</ScrollBody>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </WidthContext>
  );
}

const layout = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.lg, gap: space.md },
  gutters: { paddingHorizontal: space.gutter },
  actions: { gap: space.sm },
  deskActions: { width: '100%', maxWidth: maxWidth.form, alignSelf: 'flex-end' },
});

const useStyles = themedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  footer: {
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
    paddingTop: space.md,
  },
}));
