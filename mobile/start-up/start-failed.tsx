import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { Button, EmptyState, messageOf, Screen } from '../components';

function explain(error: unknown) {
  if (Platform.OS !== 'web') {
    return {
      title: 'The app could not start',
      message: `Check that the phone has free space. ${messageOf(error)}`,
    };
  }
  if (!window.isSecureContext) {
    return {
      title: 'This address is not secure',
      message: 'A browser lets the app keep your work only at an https:// address, or on localhost.',
    };
  }
  return {
    title: 'The app is open in another tab',
    message: 'Use that tab, or close it and try again. If there is no other tab, leave private browsing.',
  };
}

/** Shown when the device's own database cannot be opened. */
export function StartFailedScreen({ error }: { error: unknown }) {
  return (
    <Screen>
      <EmptyState icon="albums-outline" tone="recommended" {...explain(error)}>
        <Button label="Try again" icon="refresh" onPress={() => reloadAppAsync()} />
      </EmptyState>
    </Screen>
  );
}
