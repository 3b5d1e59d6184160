import { dotted } from '@workshop/core/jobs/words';
import { makeAndModel } from '@workshop/core/vehicles/label';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { OfferedFinding } from '@workshop/core/api/offer-records';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { approvedIn, headline, isPriced } from '@workshop/core/report/offer';
import { dayInWords } from '@workshop/core/report/words';
import { deciding } from './deciding';
import { badge, findingCard, otherItems, tally } from './findings';
import { htmlDocument, masthead, notice, phoneLink } from './frame';
import { icons } from './icons';
import { decisionForm, optionsOf } from './options';
import { outcomeLine, outcomeSummary, signedBy } from './outcome';
import { tyresCard, tyresToGroup } from './tyres';
import type { PageView, Retry } from './view';

const isDeciding = ({ report, job }: PageView) => !report.confirmedAt && !job.closed;

function bookingButton(finding: ReportFinding, { base }: PageView): SafeHtml {
  if (finding.bookingRequestedAt) {
    return html`<p>${badge('action', icons.tick, 'Booking requested. We will be in touch.')}</p>`;
  }
  return html`<form method="post" action="${base}/book">
    <button
      class="button"
      name="itemId"
      value="${finding.itemId}"
      aria-label="Ask us to book this: ${finding.label}"
    >
      Ask us to book this
    </button>
  </form>`;
}

function cardFoot(offered: OfferedFinding, view: PageView): SafeHtml | null {
  if (isDeciding(view)) return decisionForm(offered.label, [offered.itemId], optionsOf(offered, view), view);
  const finding = view.report.findings.find(({ itemId }) => itemId === offered.itemId);
  if (!finding) return null;
  const bookable = view.job.closed && finding.decision !== 'approved';
  return html`${view.report.confirmedAt ? outcomeLine(finding) : null}${bookable ? bookingButton(finding, view) : null}`;
}

function title(view: PageView): string {
  const { firstName } = view.job;
  if (view.report.confirmedAt) return firstName ? `Thank you, ${firstName}` : 'Thank you';
  return isDeciding(view) ? headline(view.offer, firstName) : 'Your vehicle health check';
}

function outcomeNotice(view: PageView, retry?: Retry): SafeHtml | null {
  const { report, dealership, job, offer } = view;
  if (report.confirmedAt) {
    const goingAhead = approvedIn(report.findings).length > 0 && !job.closed;
    return html`${retry ? notice('recommended', 'Nothing was changed', retry.problem) : null}
    ${notice('ok', goingAhead ? 'We will go ahead with the approved work' : 'Your answer is recorded', signedBy(report, dealership))}
    ${outcomeSummary(report.findings, dealership, view.agreedEarlier)}`;
  }
  if (!job.closed) return null;
  const offerToBook = offer.findings.some(isPriced) ? ' You can ask us to book it for another day.' : '';
  return notice('action', 'This visit has ended', `No more work can be added to it.${offerToBook}`);
}

function contact({ base, report, dealership }: PageView): SafeHtml {
  const { phone, timeZone } = dealership;
  const asked = report.callRequestedAt !== null;
  return html`<div id="call" class="screen" aria-live="polite">
      <form method="post" action="${base}/call" ${asked ? 'hidden' : null}>
        <button class="button">${icons.phone}Ask us to call you</button>
      </form>
      <div ${asked ? null : 'hidden'}>
        ${notice('action', 'We will call you', 'The workshop has your request and will ring as soon as it can.')}
      </div>
    </div>
    ${phone ? html`<p class="centred">Questions? Ring ${dealership.name} on ${phoneLink(phone)}.</p>` : null}
    ${
      report.expiresAt
        ? html`<small class="centred screen"
            >This link works until ${dayInWords(report.expiresAt, timeZone)}.</small
          >`
        : null
    }`;
}

export function reportPage(view: PageView, retry?: Retry): string {
  const { base, dealership, job, offer, report } = view;
  const photo = (id: string, description: string) =>
    html`<a href="${base}/media/${id}">
      <img src="${base}/media/${id}/small" alt="${description}" width="96" height="72" loading="lazy" />
    </a>`;
  const canPick = isDeciding(view);
  const open = canPick ? deciding(view, retry) : undefined;
  const tyres = canPick ? tyresToGroup(offer.findings) : [];
  const cards = offer.findings.map((finding) => {
    if (tyres.includes(finding)) return finding === tyres[0] ? tyresCard(tyres, view, photo) : null;
    return findingCard(finding, view, { photo, canPick, foot: cardFoot(finding, view) });
  });
  const body = html`${masthead(dealership, job.registration, dealership.logoId ? `${base}/logo` : undefined)}
    <main>
      <div>
        <small>${dotted('Health check', makeAndModel(job))}</small>
        <h1>${title(view)}</h1>
      </div>
      ${outcomeNotice(view, retry)}${tally(offer)}
      ${
        report.videoId
          ? html`<video
              src="${base}/media/${report.videoId}"
              poster="${base}/media/${report.videoId}/small"
              aria-label="Video of your vehicle from the technician"
              preload="none"
              controls
              playsinline
            ></video>`
          : null
      }
      ${cards}${otherItems(offer)}${open?.form}
      ${report.confirmedAt ? html`<button class="button" data-print hidden>Print or save this record</button>` : null}
      ${contact(view)}
    </main>
    ${open?.bar}
    <dialog aria-label="Enlarged photo"><button class="button">Close</button></dialog>`;
  return htmlDocument(`Your vehicle health check from ${dealership.name}`, body, base);
}
