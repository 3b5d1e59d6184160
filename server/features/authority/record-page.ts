import { html } from '@remix-run/html-template';
import { dotted } from '@workshop/core/jobs/words';
import { makeAndModel, vehicleLabel } from '@workshop/core/vehicles/label';
import { momentInWords } from '@workshop/core/report/words';
import type { OfferTables, ReportEventKind } from '../../platform/tables/offers';
import { findingCard, otherItems, tally } from '../customer/page/findings';
import { htmlDocument, masthead, notice } from '../customer/page/frame';
import { outcomeLine, outcomeSummary, signedBy } from '../customer/page/outcome';
import type { PageView } from '../customer/page/view';

export type RecordEvent = OfferTables['reportEvents'] & { staffName: string | null };

export interface RecordView extends Pick<PageView, 'dealership' | 'offer' | 'report' | 'agreedEarlier'> {
  job: Pick<PageView['job'], 'registration' | 'make' | 'model'> & { plannerRef: string; vin: string | null };
  reportId: string;
  sequence: number;
  events: RecordEvent[];
  madeAt: number;
}

const by = (word: string, name: string | null) => (name ? ` ${word} ${name}` : '');

const HEADINGS: Record<ReportEventKind, (event: RecordEvent) => string> = {
  sent: ({ staffName }) => `Link made${by('by', staffName)}`,
  emailed: ({ person }) => `E-mail${by('to', person)} accepted by the mail server`,
  email_failed: ({ person }) => `E-mail${by('to', person)} not sent`,
  handed_over: ({ staffName }) => `Link passed on${by('by', staffName)}`,
  opened: () => 'Opened by the customer',
  call_requested: () => 'The customer asked for a call',
  called: ({ staffName }) => `Call marked as made${by('by', staffName)}`,
  withdrawn: () => 'Link withdrawn',
  confirmed: ({ person, staffName }) =>
    `Confirmed${by('by', person)}${staffName ? `, taken by ${staffName}` : ''}`,
  amended: ({ person, staffName }) => `Amended${by('by', staffName)}${by('at the request of', person)}`,
  booking_requested: () => 'The customer asked for a booking',
};

export const recordTitle = ({ job, sequence }: RecordView): string =>
  `Authority record, ${vehicleLabel(job)}, job ${job.plannerRef}${sequence > 1 ? `, report ${sequence}` : ''}`;

/** `photos` holds data URIs, so that the record is whole wherever it is printed or kept. */
export function recordPage(view: RecordView, photos: Map<string, string>): string {
  const { dealership, job, offer, report } = view;
  const photo = (id: string, description: string) =>
    photos.has(id)
      ? html`<img src="${photos.get(id)}" alt="${description}" width="160" height="120" />`
      : null;
  const cards = offer.findings.map((offered) => {
    const finding = report.findings.find(({ itemId }) => itemId === offered.itemId);
    const foot = finding && report.confirmedAt ? outcomeLine(finding) : null;
    return findingCard(offered, view, { photo, foot });
  });
  const history = view.events.map(
    (event) =>
      html`<li>
        <small>${momentInWords(event.at, dealership.timeZone)}</small>
        <b>${HEADINGS[event.kind](event)}</b>
        <p class="note">${event.detail}</p>
      </li>`,
  );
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
              outcomeSummary(report.findings, dealership, view.agreedEarlier),
            ]
          : notice('recommended', 'Not confirmed', 'No work on this report has been approved.')
      }
      <h2>${spoken ? 'What the decision was taken on' : 'What the customer was shown'}</h2>
      ${tally(offer)}${report.videoId ? html`<p>A video went with the link (${report.videoId}).</p>` : null}
      ${cards}${otherItems(offer)}
      <h2>History</h2>
      <ul class="list history">
        ${history}
      </ul>
    </main>`;
  return htmlDocument(recordTitle(view), body);
}
