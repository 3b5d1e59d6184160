import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { Button, EmptyState, messageOf, Screen } from '../components';

/** What a browser throws for a file that another tab holds. The second is Safari's. */
const FILE_IN_USE = /NoModificationAllowedError|InvalidStateError/;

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
  if (FILE_IN_USE.test(messageOf(error))) {
    return { title: 'The app is open in another tab', message: 'Use that tab, or close it and try again.' };
  }
  return {
    title: 'This browser cannot keep your work',
    message: `The app needs the browser’s private file storage. Leave private browsing, let this site store data, or update the browser. ${messageOf(error)}`,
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
