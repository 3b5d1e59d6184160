import { html, type SafeHtml } from '@remix-run/html-template';
import { type Field, isPressed } from '../choosing/fields';
import type { PageView } from './view';

interface Look {
  tone: string;
  caption: SafeHtml | string;
  /** Where a page with no script lands afterwards. */
  landing: string;
  label?: string;
}

/** It belongs to the form that confirms, so that with no script a typed name goes with it and comes back. */
export function answerButton(
  field: Field,
  { base, choices }: PageView,
  { tone, caption, landing, label }: Look,
) {
  // prettier-ignore
  return html`<button form="confirm" formnovalidate formaction="${base}/decisions#${landing}" class="button ${tone}" name="${field[0]}" value="${field[1]}" aria-pressed="${isPressed(choices, field)}"${label && html` aria-label="${label}"`}>${caption}</button>`;
}

/** Enter in a field presses its form's first button, which would otherwise be one that approves. */
export const defaultButton = html`<button
  form="confirm"
  class="unseen"
  tabindex="-1"
  aria-hidden="true"
></button>`;
