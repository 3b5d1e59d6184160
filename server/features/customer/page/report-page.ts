import { dotted } from '@workshop/core/jobs/words';
import { makeAndModel } from '@workshop/core/vehicles/label';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { formatMoney } from '@workshop/core/quote/money';
import { ledgerOf } from '@workshop/core/report/ledger';
import { headline } from '@workshop/core/report/offer';
import { hasItem } from '@workshop/core/report/versions';
import { dayInWords } from '@workshop/core/report/words';
import { laterInWords } from '../choosing/summary';
import { approveAllUrgent } from './all-urgent';
import { defaultButton } from './buttons';
import { changesNotice, updatingCard } from './changes';
import { deciding } from './deciding';
import { badge, findingCard, otherItems, type Photo, tally } from './findings';
import { afterHead, hidden, masthead, notice, phoneLink, problem } from './frame';
import { icons } from './icons';
import { decisionForm, optionsOf } from './options';
import { outcomeLine, outcomeSummary, signedBy } from './outcome';
import { callRequest, otherQuestions, questionsAbout } from './questions';
import { timingNotices } from './timing';
import { tyresCard, tyresToGroup } from './tyres';
import { type PageView, type Retry, tagOf } from './view';

function bookingButton(finding: ReportFinding, { base }: PageView): SafeHtml {
  if (finding.bookingRequestedAt) {
    return html`<p>${badge('action', icons.tick, 'Booking requested. We will be in touch.')}</p>`;
  }
  return html`<form method="post" action="${base}/book" class="part" data-send>
    ${hidden(['itemId', finding.itemId])}${problem}
    <button class="button" aria-label="Ask us to book this: ${finding.label}">Ask us to book this</button>
  </form>`;
}

function openCards(view: PageView, photo: Photo) {
  const tyres = tyresToGroup(view.offer.findings);
  return view.offer.findings.map((finding) => {
    if (tyres.includes(finding)) return finding === tyres[0] ? tyresCard(tyres, view, photo) : null;
    const foot = decisionForm(finding.label, [finding.itemId], optionsOf(finding, view), view);
    return findingCard(finding, view, {
      photo,
      canPick: true,
      foot,
      questions: questionsAbout([finding.itemId], view),
    });
  });
}

const recordedCards = (view: PageView, photo: Photo) =>
  view.recorded.map((finding, index) => {
    const bookable = view.job.closed && finding.decision !== 'approved';
    const foot = html`${outcomeLine(finding)}${bookable ? bookingButton(finding, view) : null}`;
    const recurs = hasItem([...view.recorded.slice(index + 1), ...view.updating], finding);
    const questions = recurs ? null : questionsAbout([finding.itemId], view);
    return findingCard(finding, view, {
      photo,
      foot,
      questions,
      id: recurs ? `earlier-${index}` : undefined,
    });
  });

const updatingCards = (view: PageView) =>
  view.updating.map((finding) => updatingCard(finding, questionsAbout([finding.itemId], view)));

function title({ deciding, offer, job, signatures }: PageView): string {
  if (deciding) return headline(offer, job.firstName);
  if (signatures.length === 0) return 'Your vehicle health check';
  return job.firstName ? `Thank you, ${job.firstName}` : 'Thank you';
}

/** Where the visit stands: who has confirmed, and what is agreed across all its reports. */
function standing({ deciding, signatures, recorded, agreedEarlier, dealership, job }: PageView): SafeHtml {
  const signed = signatures.map((signature) => signedBy(signature, dealership));
  const ledger = ledgerOf(recorded);
  const later = laterInWords(ledger.later, (amount) => formatMoney(amount, dealership.currency));
  const goingAhead = agreedEarlier.length > 0 && !job.closed;
  const thanks = goingAhead ? 'We will go ahead with the approved work' : 'Your answer is recorded';
  const unanswered = ledger.waiting.length > 0;
  const ended = `No more work can be added to it.${unanswered ? ' You can ask us to book it for another day.' : ''}`;
  return html`${[
    signed.length > 0 && !deciding
      ? notice('ok', thanks, signed.join('\n'), `This has just been answered. ${signed.at(-1)}`)
      : null,
    job.closed && (unanswered || signed.length === 0)
      ? notice('action', 'This visit has ended', ended, `This visit has ended. ${ended}`)
      : null,
    signed.length > 0 && deciding
      ? notice(
          'action',
          'We have found something more',
          `Your earlier answer stands. ${signed.at(-1)}`,
          `${signed.at(-1)} We have found something more since.`,
        )
      : null,
    outcomeSummary(recorded, dealership, { charged: ledger, remark: later, soFar: deciding }),
  ]}`;
}

const video = ({ base, videoId }: PageView) =>
  videoId &&
  html`<video
    id="video-${videoId}"
    src="${base}/media/${videoId}"
    poster="${base}/media/${videoId}/small"
    aria-label="Video of your vehicle from the technician"
    data-news="There is a new video of your vehicle."
    preload="none"
    controls
    playsinline
  ></video>`;

/** Where the script says what has just changed, in view wherever the customer has got to. */
const newsBar = html`<aside id="news" aria-label="Updates" aria-live="assertive" data-keep>
  <div class="notice action" hidden>
    <p data-show="news"></p>
    <div class="wrap"><button class="button">Show me</button><button class="button">Dismiss</button></div>
  </div>
</aside>`;

function contact({ expiresAt, dealership }: PageView): SafeHtml {
  const { phone, timeZone } = dealership;
  return html`${phone ? html`<p class="centred">You can ring ${dealership.name} on ${phoneLink(phone)}.</p>` : null}
    <small class="centred screen">This link works until ${dayInWords(expiresAt, timeZone)}.</small>`;
}

/** All of the page that follows `liveHead`. */
export function reportPage(view: PageView, retry?: Retry): string {
  const { base, dealership, job, offer, revision } = view;
  const photo = (id: string, description: string) =>
    html`<a href="${base}/media/${id}">
      <img src="${base}/media/${id}/small" alt="${description}" width="96" height="72" loading="lazy" />
    </a>`;
  const open = view.deciding ? deciding(view, retry) : undefined;
  const cards = (open ? openCards : recordedCards)(view, photo);
  const refused = retry && (!open || !retry.fromConfirm) ? retry.problem : null;
  const body = html`${newsBar}${masthead(dealership, job.registration, dealership.logoId ? `${base}/logo` : undefined)}
    <main id="main">
      <div>
        <small>${dotted('Health check', makeAndModel(job))}</small>
        <h1>${title(view)}</h1>
      </div>
      ${refused && notice('recommended', 'Nothing was changed', refused)}
      ${changesNotice(view.changes, view.version)}${timingNotices(view)}${standing(view)}${tally(offer)}${callRequest(view)}${video(view)}
      ${open && defaultButton}${approveAllUrgent(view)}
      ${cards}${updatingCards(view)}${otherItems(offer)}${otherQuestions(view)}${open?.form}
      ${view.signatures.length > 0 && !open ? html`<button class="button" id="print" hidden>Print or save this record</button>` : null}
      ${contact(view)}
    </main>
    ${open?.bar}
    <dialog id="photo" data-keep aria-label="Enlarged photo"><button class="button">Close</button></dialog>`;
  return afterHead(`Your vehicle health check from ${dealership.name}`, body, {
    base,
    revision,
    tag: tagOf(view),
  });
}
