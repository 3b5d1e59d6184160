import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, themedStyles } from '../styles';
import { shielded } from './doubleTap';
import { Box } from './primitives';

const GRIP_HEIGHT = 20;
const SLIDE = { duration: 180 };

export interface PanelProps {
  contentHeight: number;
  tallest: number;
  /** The user has dragged it down or tapped outside. Resolves to whether it may go. */
  onDismiss: () => Promise<boolean>;
  children: ReactNode;
}

/** The moving part of a sheet, and the space outside it. */
export function SlidingPanel({ contentHeight, tallest, onDismiss, children }: PanelProps) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();
  const height = Math.ceil(Math.min(GRIP_HEIGHT + contentHeight, tallest));
  const snapPoints = useMemo(() => [height], [height]);
  const dismiss = async () => void ((await onDismiss()) || sheet.current?.expand());
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(press) => shielded(dismiss)(press)}
          style={StyleSheet.absoluteFill}
        />
        <Box style={[styles.column, { marginTop: top }]}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            snapPoints={snapPoints}
            animationConfigs={SLIDE}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enablePanDownToClose
            onClose={dismiss}
            handleComponent={Grip}
            backgroundComponent={Ground}
          >
            {children}
          </BottomSheet>
        </Box>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

// The library's own handle and background announce themselves as sliders.
function Grip() {
  const styles = useStyles();
  return (
    <Box style={styles.grip}>
      <Box style={styles.gripBar} />
    </Box>
  );
}

function Ground() {
  return <Box style={[StyleSheet.absoluteFill, useStyles().ground]} />;
}

const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1 },
  column: {
    position: 'relative',
    flex: 1,
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  ground: {
    backgroundColor: colours.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  grip: { height: GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  gripBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: colours.line },
}));
