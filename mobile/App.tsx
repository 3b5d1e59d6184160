import { useFonts } from 'expo-font';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame, Header, Screen } from './components';
import { ThemeProvider } from './contexts/theme';
import { fontFiles } from './styles/fontFiles';

export function App() {
  const [fontsLoaded] = useFonts(fontFiles);
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <AppFrame>
          {fontsLoaded && <Screen header={<Header title="Workshop Technician" />}>{null}</Screen>}
        </AppFrame>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
