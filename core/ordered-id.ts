/**
 * A version 7 UUID, from a random one. Such ids sort by time, so a server with years of them adds each to the end
 * of an index, and not to a page that it must first read from disk.
 */
export function orderedId(now: number, randomUuid: string): string {
  const time = Math.max(0, now).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
