import { DECISION_FIELD } from './page/deciding';

/** Turns one of the page's plain forms into the body that a JSON caller would send. */
export function readForm(text: string): Record<string, unknown> {
  const fields = [...new URLSearchParams(text)];
  const decisions = fields
    .filter(([name, value]) => name.startsWith(DECISION_FIELD) && value)
    .map(([name, decision]) => ({ itemId: name.slice(DECISION_FIELD.length), decision }));
  return { ...Object.fromEntries(fields), decisions };
}
