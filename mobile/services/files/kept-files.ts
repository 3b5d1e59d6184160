import { Directory, File, Paths } from 'expo-file-system';

// iOS moves the app's folder on upgrade, so a kept file is found by its id each time and its path is never stored.
const folderOf = (id: string) => new Directory(Paths.document, 'uploads', id);

export const sizeOfFile = async (uri: string): Promise<number> => new File(uri).size;

/** Moves a capture out of the cache, which the system may empty at any time. */
export async function keepFile(id: string, uri: string): Promise<void> {
  const folder = folderOf(id);
  folder.create({ intermediates: true, idempotent: true });
  // The iOS player tells a video by its extension.
  const kept = new File(folder, `file${/\.\w+$/.exec(uri)?.[0] ?? ''}`);
  const source = new File(uri);
  try {
    // Moving a `content://` file would delete the user's original.
    await (uri.startsWith('content:') ? source.copy(kept) : source.move(kept));
  } catch (error) {
    await releaseFile(id);
    throw error;
  }
}

export async function keptFileUri(id: string): Promise<string | undefined> {
  const folder = folderOf(id);
  return folder.exists ? folder.list()[0]?.uri : undefined;
}

export async function releaseFile(id: string): Promise<void> {
  const folder = folderOf(id);
  if (folder.exists) folder.delete();
}
