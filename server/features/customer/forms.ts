import { decisionsIn } from './choosing/fields';

/** Turns one of the page's plain forms into the body that a JSON caller would send. */
export function readForm(text: string): Record<string, unknown> {
  const fields = [...new URLSearchParams(text)];
  const { revision, ...typed } = Object.fromEntries(fields);
  return { ...typed, revision: revision ? Number(revision) : undefined, decisions: decisionsIn(fields) };
}
