import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, themedStyles } from '../styles';
import { guardTap, isSecondTap } from './doubleTap';

const GRIP_HEIGHT = 20;
const MOST_OF_WINDOW = 0.88;
const SLIDE = { duration: 180 };

interface Props {
  /** Takes all the height that it may, where it otherwise fits its content. */
  tall: boolean;
  /** The user has dragged it down or tapped outside. Resolves to whether it may go. */
  onDismiss: () => Promise<boolean>;
  children: ReactNode;
}

/** The moving part of a sheet, and the space outside it. */
export function SlidingPanel({ tall, onDismiss, children }: Props) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();
  // What the keyboard and the status bar leave.
  const [room, setRoom] = useState(Infinity);
  const maxHeight = Math.min(useWindowDimensions().height * MOST_OF_WINDOW, room) - GRIP_HEIGHT;
  const dismiss = async () => void ((await onDismiss()) || sheet.current?.expand());
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="scrim"
          onPress={(press) => {
            if (isSecondTap(press)) return;
            guardTap(press);
            void dismiss();
          }}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <View
          style={[styles.column, { marginTop: top }]}
          onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
        >
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enablePanDownToClose
            // Leaves the clipping to the column.
            detached
            onClose={dismiss}
            handleComponent={Grip}
            backgroundComponent={Ground}
          >
            <BottomSheetView style={tall ? { height: maxHeight } : { maxHeight }}>{children}</BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

// The library's own handle and background announce themselves as sliders.
function Grip() {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.gripBar} />
    </View>
  );
}

function Ground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().ground]} />;
}

const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colours.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    pointerEvents: 'box-none',
    // A browser scrolls a hidden overflow to whatever takes the focus, which would jolt a sheet that is sliding in.
    overflow: Platform.select({ web: 'clip' as 'hidden', default: 'hidden' }),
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
