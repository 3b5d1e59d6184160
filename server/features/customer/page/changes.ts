import { html, type SafeHtml } from '@remix-run/html-template';
import type { FindingChange, NamedFinding } from '@workshop/core/api/offer-records';

const WORDS: Record<FindingChange['change'], { listed: string; onCard?: string }> = {
  added: { listed: 'is new', onCard: 'New in this update.' },
  requoted: {
    listed: 'has changed, so please decide on it afresh',
    onCard: 'Changed in this update, which cleared any choice made before it.',
  },
  reworded: { listed: 'has new details, at the same price', onCard: 'New details in this update.' },
  removed: { listed: 'has been taken off' },
};

const TITLE = 'We have updated your health check';

/** What the version on show changed, with a way to each finding. */
export function changesNotice(changes: FindingChange[], version: number): SafeHtml | null {
  if (changes.length === 0) return null;
  const sentences = changes.map(({ label, change }) => `${label} ${WORDS[change].listed}.`);
  const news = changes.length > 2 ? `${TITLE}: ${changes.length} things have changed.` : sentences.join(' ');
  return html`<section class="notice action" id="changes-${version}" data-news="${news}">
    <h2>${TITLE}</h2>
    <ul class="list">
      ${changes.map(
        ({ itemId, label, change }) =>
          html`<li>
            ${change === 'removed' ? label : html`<a href="#item-${itemId}">${label}</a>`}
            ${WORDS[change].listed}.
          </li>`,
      )}
    </ul>
  </section>`;
}

export function changeMark({ itemId }: NamedFinding, changes: FindingChange[] = []): SafeHtml | null {
  const change = changes.find((each) => each.itemId === itemId)?.change;
  return change ? html`<p class="changed">${WORDS[change].onCard}</p>` : null;
}

/** Holds the place of a finding whose work is off offer. Its old price is not shown, as it no longer stands. */
export const updatingCard = ({ itemId, label }: NamedFinding, questions: SafeHtml): SafeHtml =>
  html`<section
    class="card finding neutral"
    id="item-${itemId}"
    data-news="${label} is being updated, and cannot be approved just now."
  >
    <div class="row">
      <h2>${label}</h2>
      <span class="badge neutral">Being updated</span>
    </div>
    <p class="quiet">
      The workshop is changing this, so it cannot be approved just now. Any new offer will appear on this
      link.
    </p>
    ${questions}
  </section>`;
