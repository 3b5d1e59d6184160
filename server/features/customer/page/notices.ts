import { html } from '@remix-run/html-template';
import { htmlDocument, masthead, phoneLink } from './frame';
import type { Letterhead } from './view';

/** A page with nothing of the report on it. It names the dealership only where the link is known to be theirs. */
export function noticePage(title: string, message: string, dealership?: Letterhead): string {
  const body = html`${dealership && masthead(dealership)}
    <main>
      <h1>${title}</h1>
      <p>${message}</p>
      ${dealership?.phone ? html`<p>You can ring ${dealership.name} on ${phoneLink(dealership.phone)}.</p>` : null}
    </main>`;
  return htmlDocument(title, body);
}
