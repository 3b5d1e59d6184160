import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { Platform } from 'react-native';

/**
 * Opens the system's file chooser. Android's files come as `content://` addresses of the user's own originals,
 * since Expo Go keeps the picker's copies out of the app's reach.
 */
export async function chooseFiles(options?: Pick<DocumentPickerOptions, 'type' | 'multiple'>) {
  const copyToCacheDirectory = Platform.OS !== 'android';
  return (await getDocumentAsync({ ...options, copyToCacheDirectory, base64: false })).assets ?? [];
}
