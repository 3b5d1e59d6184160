import { html, type SafeHtml } from '@remix-run/html-template';
import type { Measurement, Offer, OfferedFinding, OtherItem } from '@workshop/core/api/offer-records';
import { formatReading, gaugeLayout, isIllegal, limitSentence } from '@workshop/core/vhc/gauge';
import { dotted } from '@workshop/core/jobs/words';
import { linesOffered, quotedFrom } from '@workshop/core/quote/pricing';
import { ADVICE_ONLY, isPriced } from '@workshop/core/report/offer';
import { gaugeColours } from '@workshop/core/look/palette';
import { counted } from '@workshop/core/text/plural';
import { statusWords } from '@workshop/core/vhc/findings';
import { changeMark } from './changes';
import { icons } from './icons';
import { optionFor, optionRow } from './options';
import type { PageView, Recorded } from './view';

export const badge = (tone: string, icon: SafeHtml | null, label: string): SafeHtml =>
  html`<span class="badge ${tone}">${icon}${label}</span>`;

export function tally({ findings, ok, notChecked }: Offer): SafeHtml {
  const count = (status: string) =>
    new Set(findings.flatMap((finding) => (finding.status === status ? finding.itemId : []))).size;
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
  const caption = html`<p class="${isIllegal(measurement) ? 'problem' : 'quiet'}">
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

export type Photo = (id: string, description: string) => SafeHtml | null;

export const statusBadge = ({ status }: OfferedFinding) => badge(status, icons[status], statusWords[status]);

export function evidence({ label, note, measurement, photoIds }: OfferedFinding, photo: Photo): SafeHtml {
  const photos = photoIds.map((id, index) => photo(id, `${label}, photo ${index + 1}`));
  return html`${photos.length ? html`<div class="photos wrap">${photos}</div>` : null}
  ${note ? html`<p class="note">${note}</p>` : null} ${measurement && gauge(measurement)}`;
}

type Shown = Pick<PageView, 'offer' | 'agreedEarlier' | 'dealership'> & Partial<Pick<PageView, 'changes'>>;

type Finding = OfferedFinding & Partial<Recorded>;

/** With `canPick`, choices and extras are left to the form. Otherwise they are listed, with what was taken. */
function priceList(finding: Finding, view: Shown, canPick: boolean): SafeHtml[] {
  const rows = finding.lines
    .filter(({ offeredAs }) => !canPick || offeredAs === 'needed')
    .map((line) => {
      const option = optionFor(finding.itemId, line, view);
      const taken = finding.decision === 'approved' && finding.takenLineIds?.includes(line.id);
      const offered = { needed: null, choice: 'One of the choices', extra: 'Optional' }[line.offeredAs];
      return { ...option, detail: dotted(offered && (taken ? 'Chosen' : offered), option.detail) };
    });
  const { total } = quotedFrom([finding]);
  // Needed lines are approved as one, so several with no options end with what they come to.
  if (rows.length > 1 && linesOffered(finding, 'needed').length === finding.lines.length)
    rows.push({ name: 'Together', detail: '', price: total, priceBefore: total, picks: [] });
  return rows.map((row) => optionRow(row, view.dealership.currency));
}

interface CardOptions {
  photo: Photo;
  /** The form, or the decision that was made. */
  foot: SafeHtml | null;
  questions?: SafeHtml | null;
  canPick?: boolean;
  /** For a card whose item has another on the same page. */
  id?: string;
}

export function findingCard(
  finding: Finding,
  view: Shown,
  { photo, foot, questions, canPick = false, id = `item-${finding.itemId}` }: CardOptions,
): SafeHtml {
  return html`<section class="card finding ${finding.status}" id="${id}">
    <div class="row">
      <h2>${finding.label}</h2>
      ${statusBadge(finding)}
    </div>
    ${canPick ? changeMark(finding, view.changes) : null}${evidence(finding, photo)}${priceList(finding, view, canPick)}
    ${isPriced(finding) ? foot : html`<p class="quiet">${ADVICE_ONLY}</p>`}${questions}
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
