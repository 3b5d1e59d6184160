import { html, type SafeHtml } from '@remix-run/html-template';
import type { Measurement, Offer, OfferedFinding, OtherItem } from '@workshop/core/api/offer-records';
import { formatReading, gaugeLayout, limitSentence } from '@workshop/core/vhc/gauge';
import { formatMoney } from '@workshop/core/quote/money';
import { ADVICE_ONLY, isPriced, priceRows } from '@workshop/core/report/offer';
import { gaugeColours } from '@workshop/core/look/palette';
import { counted } from '@workshop/core/text/plural';
import { statusWords } from '@workshop/core/vhc/findings';
import { icons } from './icons';

export const badge = (tone: string, icon: SafeHtml | null, label: string): SafeHtml =>
  html`<span class="badge ${tone}">${icon}${label}</span>`;

export function tally({ findings, ok, notChecked }: Offer): SafeHtml {
  const count = (status: string) => findings.filter((finding) => finding.status === status).length;
  const counts = [
    [count('urgent'), 'urgent', 'urgent', icons.urgent],
    [count('recommended'), 'recommended', 'recommended', icons.recommended],
    [ok.length, 'OK', 'ok', icons.ok],
    [notChecked.length, 'not checked', 'neutral', icons.unchecked],
  ] as const;
  return html`<p class="wrap">
    ${counts.map(([number, word, tone, icon]) => (number ? badge(tone, icon, `${number} ${word}`) : null))}
  </p>`;
}

function gauge(measurement: Measurement): SafeHtml {
  const caption = html`<p class="quiet">
    <b>Measured ${formatReading(measurement.value, measurement.unit)}.</b> ${limitSentence(measurement)}
  </p>`;
  if (!measurement.limits) return caption;
  const { urgentEnd, recommendedEnd, marker } = gaugeLayout(measurement.value, measurement.limits);
  const band = (from: number, to: number, colour: string) =>
    html`<rect x="${from}%" y="6" width="${to - from}%" height="10" rx="2" fill="${colour}" />`;
  return html`<div>
    <svg class="gauge" aria-hidden="true">
      ${band(0, urgentEnd, gaugeColours.urgent)}${band(urgentEnd, recommendedEnd, gaugeColours.recommended)}
      ${band(recommendedEnd, 100, gaugeColours.ok)}
      <line x1="${marker}%" x2="${marker}%" y1="2" y2="20" />
    </svg>
    ${caption}
  </div>`;
}

interface CardOptions {
  currency: string;
  photo: (id: string, description: string) => SafeHtml | null;
  /** The buttons, or the decision that was made. */
  foot: SafeHtml | null;
}

export function findingCard(finding: OfferedFinding, { currency, photo, foot }: CardOptions): SafeHtml {
  const { itemId, label, status, note, measurement, photoIds } = finding;
  const photos = photoIds.map((id, index) => photo(id, `${label}, photo ${index + 1}`));
  return html`<section class="card finding ${status}" id="item-${itemId}">
    <div class="row">
      <h2>${label}</h2>
      ${badge(status, icons[status], statusWords[status])}
    </div>
    ${photos.length ? html`<div class="photos wrap">${photos}</div>` : null}
    ${note ? html`<p class="note">${note}</p>` : null} ${measurement && gauge(measurement)}
    ${priceRows(finding).map(({ name, amount }) => html`<p class="row"><span>${name}</span><span class="amount">${formatMoney(amount, currency)}</span></p>`)}
    ${isPriced(finding) ? foot : html`<p class="quiet">${ADVICE_ONLY}</p>`}
  </section>`;
}

const itemList = (items: OtherItem[]) =>
  items.map(({ label, detail }) => html`<li>${label}${detail ? html`<small>${detail}</small>` : null}</li>`);

/** On paper nothing can be unfolded, so the OK items become a paragraph. */
export function otherItems({ ok, notChecked }: Offer): SafeHtml {
  const okTitle = `${counted(ok.length, 'item')} checked and OK`;
  const inOneLine = ok.map(({ label, detail }) => (detail ? `${label} (${detail})` : label)).join(' · ');
  return html`${
    notChecked.length
      ? html`<section class="card">
          <h2>We could not check</h2>
          <ul class="list">
            ${itemList(notChecked)}
          </ul>
        </section>`
      : null
  }${
    ok.length
      ? html`<details class="card ok">
            <summary>${icons.ok}${okTitle}${icons.chevron}</summary>
            <ul class="list">
              ${itemList(ok)}
            </ul>
          </details>
          <section class="card paper">
            <h2>${okTitle}</h2>
            <p class="quiet">${inOneLine}</p>
          </section>`
      : null
  }`;
}
