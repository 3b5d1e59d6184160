// The Cache API keeps large files on disk across restarts, and needs the same secure context as the local store.
const shelf = () => caches.open('uploads');
const keyOf = (id: string) => `/uploads/${id}`;
const objectUrls = new Map<string, string>();

export const sizeOfFile = async (uri: string): Promise<number> => (await (await fetch(uri)).blob()).size;

export async function keepFile(id: string, uri: string): Promise<void> {
  const content = await (await fetch(uri)).blob();
  await (await shelf()).put(keyOf(id), new Response(content));
  URL.revokeObjectURL(uri);
}

export async function keptFileUri(id: string): Promise<string | undefined> {
  const content = await (await (await shelf()).match(keyOf(id)))?.blob();
  if (content && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(content));
  return objectUrls.get(id);
}

export async function releaseFile(id: string): Promise<void> {
  await (await shelf()).delete(keyOf(id));
  URL.revokeObjectURL(objectUrls.get(id) ?? '');
  objectUrls.delete(id);
}
