/** These items, what they include, and what that includes in turn. */
export function allIncluded(
  ids: readonly string[],
  includes: ReadonlyMap<string, readonly string[]>,
): string[] {
  const found = new Set(ids);
  for (const id of found) for (const inner of includes.get(id) ?? []) found.add(inner);
  return [...found];
}
