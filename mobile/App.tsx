import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './start-up/root';
import { StartFailedScreen } from './start-up/start-failed';
import { AppFrame, ErrorBoundary } from './components';
import { ThemeProvider } from './contexts/theme';
import { startUp } from './start-up/start-up';

void SplashScreen.preventAutoHideAsync();
// Begun outside React, so that it happens once however often the app is mounted.
const starting = startUp();

export function App() {
  const [started, setStarted] = useState<Awaited<typeof starting>>();
  useEffect(() => void starting.then(setStarted), []);
  useEffect(() => started && SplashScreen.hide(), [started]);
  if (!started) return null;

  const stored = started.status === 'fulfilled' ? started.value : undefined;
  return (
    <SafeAreaProvider>
      <ThemeProvider initial={stored?.theme} onChoose={stored?.saveTheme}>
        <AppFrame>
          <ErrorBoundary>
            {started.status === 'fulfilled' ? (
              <Root accounts={started.value.accounts} />
            ) : (
              <StartFailedScreen error={started.reason} />
            )}
          </ErrorBoundary>
        </AppFrame>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
