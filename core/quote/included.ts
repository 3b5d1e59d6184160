/** These items, what they include, and what that includes in turn. */
export function allIncluded(ids: readonly string[], includedBy: (id: string) => readonly string[]): string[] {
  const found = new Set(ids);
  for (const id of found) for (const inner of includedBy(id)) found.add(inner);
  return [...found];
}
