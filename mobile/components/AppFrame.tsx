import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../styles';
import { Overlays } from './Overlays';

/** Keeps every screen clear of the status bar, the notch and the keyboard, and shows toasts and questions. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar style={useTheme().dark ? 'light' : 'dark'} />
      <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
        <Overlays />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours }) => ({ frame: { flex: 1, backgroundColor: colours.page } }));
