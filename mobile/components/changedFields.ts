type Fields = Record<string, unknown>;

export const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * The parsed fields that the user typed otherwise than the form opened with. Sending the rest too would undo
 * whatever a colleague or the DMS has changed since. Fields named in `together` go if any of them does.
 */
export function changedFields<Parsed extends object>(
  { opened, typed }: { opened: Fields; typed: Fields },
  parsed: Parsed,
  together: readonly string[] = [],
): Partial<Parsed> {
  const differs = (name: string) => !isSame(typed[name], opened[name]);
  const goes = (name: string) => (together.includes(name) ? together.some(differs) : differs(name));
  return Object.fromEntries(Object.entries(parsed).filter(([name]) => goes(name))) as Partial<Parsed>;
}
