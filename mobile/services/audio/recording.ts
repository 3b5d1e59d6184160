import { File } from 'expo-file-system';

/** Expo's `fetch` takes its own `File` as a form part. */
export const openRecording = async (uri: string): Promise<Blob> => new File(uri);

export function removeRecording(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
