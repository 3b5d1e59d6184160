import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from '@workshop/core/api/imports';
import { File } from 'expo-file-system';
import { chooseFiles } from './choose-files';

export interface PickedTable {
  name: string;
  /** Read once, so that what is imported is what was previewed, even if the file is saved again meanwhile. */
  bytes: Uint8Array<ArrayBuffer>;
}

/** Any type can be picked, because phones label a CSV file in too many ways. The server goes by its content. */
export async function pickTable(): Promise<PickedTable | undefined> {
  const [picked] = await chooseFiles();
  if (!picked) return undefined;
  if ((picked.size ?? 0) > MAX_IMPORT_BYTES) throw new Error(IMPORT_TOO_LARGE);
  // Only a browser gives `file`.
  return {
    name: picked.name,
    bytes: new Uint8Array(await (picked.file ?? new File(picked.uri)).arrayBuffer()),
  };
}
