import { html } from '@remix-run/html-template';
import type { Offer } from '@workshop/core/api/offer-records';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { dotted } from '@workshop/core/jobs/words';
import { formatMoney } from '@workshop/core/quote/money';
import { decisionsOf, priceDecisions } from '@workshop/core/quote/pricing';
import { makeAndModel, vehicleLabel } from '@workshop/core/vehicles/label';
import { hasItem } from '@workshop/core/report/versions';
import { momentInWords } from '@workshop/core/report/words';
import type { OfferTables, ReportEventKind } from '../../platform/tables/offers';
import { visitInWords } from '../customer/choosing/summary';
import { findingCard, otherItems, type Photo, tally } from '../customer/page/findings';
import { htmlDocument, masthead, notice } from '../customer/page/frame';
import { outcomeLine, outcomeSummary, signedBy } from '../customer/page/outcome';
import type { PageView } from '../customer/page/view';

type RecordEvent = OfferTables['reportEvents'] & { staffName: string | null };

export interface RecordView extends Pick<PageView, 'dealership' | 'offer' | 'updating' | 'agreedEarlier'> {
  report: VhcReport;
  /** The versions before `offer`, oldest first. */
  replaced: { version: number; offer: Offer; videoId: string | null; replacedAt: number }[];
  job: Pick<PageView['job'], 'registration' | 'make' | 'model'> & { plannerRef: string; vin: string | null };
  reportId: string;
  sequence: number;
  events: RecordEvent[];
  madeAt: number;
}

const by = (word: string, name: string | null) => (name ? ` ${word} ${name}` : '');

const HEADINGS: Record<ReportEventKind, (event: RecordEvent) => string> = {
  sent: ({ staffName }) => `Link made${by('by', staffName)}`,
  updated: ({ staffName }) => `New version put behind the link${by('by', staffName)}`,
  file_removed: ({ staffName }) => `File taken off the page${by('by', staffName)}`,
  emailed: ({ person }) => `E-mail${by('to', person)} accepted by the mail server`,
  email_failed: ({ person }) => `E-mail${by('to', person)} not sent`,
  handed_over: ({ staffName }) => `Link passed on${by('by', staffName)}`,
  opened: () => 'Opened by the customer',
  call_requested: () => 'The customer asked for a call',
  called: ({ staffName }) => `Customer rung${by('by', staffName)}`,
  asked: () => 'The customer asked a question',
  replied: ({ staffName }) => `Reply written${by('by', staffName)}`,
  withdrawn: () => 'Link withdrawn',
  confirmed: ({ person, staffName }) =>
    `Confirmed${by('by', person)}${staffName ? `, taken by ${staffName}` : ''}`,
  amended: ({ person, staffName }) => `Amended${by('by', staffName)}${by('at the request of', person)}`,
  booking_requested: () => 'The customer asked for a booking',
};

export const recordTitle = ({ job, sequence }: RecordView): string =>
  `Authority record, ${vehicleLabel(job)}, job ${job.plannerRef}${sequence > 1 ? `, report ${sequence}` : ''}`;

const videoLine = (id: string | null) => id && html`<p>A video went with the link (${id}).</p>`;

const replacedVersions = (view: RecordView, photo: Photo) =>
  view.replaced.map(
    ({ version, offer, videoId, replacedAt }) =>
      html`<div>
          <h2>Version ${version}</h2>
          <small
            >Replaced on ${momentInWords(replacedAt, view.dealership.timeZone)}. Nothing was confirmed on
            it.</small
          >
        </div>
        ${tally(offer)}${videoLine(videoId)}
        ${offer.findings.map((finding) =>
          findingCard(
            finding,
            { ...view, offer },
            { photo, foot: null, id: `v${version}-${finding.itemId}` },
          ),
        )}
        ${otherItems(offer)}`,
  );

/** `photos` holds data URIs, so that the record is whole wherever it is printed or kept. */
export function recordPage(view: RecordView, photos: Map<string, string>): string {
  const { dealership, job, offer, report } = view;
  const photo = (id: string, description: string) =>
    photos.has(id)
      ? html`<img src="${photos.get(id)}" alt="${description}" width="160" height="120" />`
      : null;
  const cards = offer.findings.map((offered) => {
    const finding = report.findings.find(({ itemId }) => itemId === offered.itemId);
    const foot = hasItem(view.updating, offered)
      ? html`<p class="quiet">Changed by the workshop after it was sent, so it could not be decided.</p>`
      : ((finding && outcomeLine(finding)) ?? null);
    return findingCard({ ...offered, ...finding }, view, { photo, foot });
  });
  const history = view.events.map(
    (event) =>
      html`<li>
        <small>${momentInWords(event.at, dealership.timeZone)}</small>
        <b>${HEADINGS[event.kind](event)}</b>
        <p class="note">${event.detail}</p>
      </li>`,
  );
  const charged = priceDecisions(report.findings, decisionsOf(report.findings), view.agreedEarlier);
  const remark = visitInWords(charged, (amount) => formatMoney(amount, dealership.currency));
  const spoken = report.confirmedMethod && report.confirmedMethod !== 'link';
  const body = html`${masthead(dealership, job.registration)}
    <main>
      <div>
        <small
          >${dotted(makeAndModel(job), job.vin && `VIN ${job.vin}`, `Job ${job.plannerRef}`, `Report ${view.sequence}`)}</small
        >
        <h1>Authority record</h1>
        <small>
          Made on ${momentInWords(view.madeAt, dealership.timeZone)}. Times are ${dealership.timeZone}. Prices
          include VAT. Reference ${view.reportId}.
        </small>
      </div>
      ${
        report.confirmedAt
          ? [
              notice('ok', 'The customer has answered', signedBy(report, dealership)),
              outcomeSummary(report.findings, dealership, { charged, remark }),
            ]
          : notice('recommended', 'Not confirmed', 'No work on this report has been approved.')
      }
      <h2>
        ${spoken ? 'What the decision was taken on' : 'What the customer was shown'}${view.replaced.length ? ` (version ${report.version})` : ''}
      </h2>
      ${tally(offer)}${videoLine(report.videoId)} ${cards}${otherItems(offer)}
      <h2>History</h2>
      <ul class="list history">
        ${history}
      </ul>
      ${replacedVersions(view, photo)}
    </main>`;
  return htmlDocument(recordTitle(view), body);
}
