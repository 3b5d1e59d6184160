import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { afterFrame } from '../services/after-frame';
import { themedStyles, useTheme } from '../styles';
import { Overlays } from './Overlays';
import { fetchPanel } from './Panel';
import { Box } from './primitives';

/** Keeps every screen clear of the status bar, the notch and the keyboard, and shows toasts and questions. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => afterFrame(fetchPanel), []);
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar style={useTheme().dark ? 'light' : 'dark'} />
      <Box style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
        <Overlays />
      </Box>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours }) => ({ frame: { flex: 1, backgroundColor: colours.page } }));
