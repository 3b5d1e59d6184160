import {
  type Measurement,
  type Offer,
  type OfferedFinding,
  type OfferedLine,
  offeredLine,
} from '../api/offer-records';
import type { ReportFinding, VhcItem, VhcReport } from '../api/vhc-records';
import { formatReading } from '../vhc/gauge';
import { sameTerms, termsOf } from '../quote/changes';
import { linesOffered, linesTaken } from '../quote/pricing';
import { counted } from '../text/plural';
import { isFinding } from '../vhc/findings';

const LEGAL_TREAD_MM = 1.6;

type Priced = Pick<OfferedFinding, 'itemId' | 'lines'>;
type EarlierReport = Pick<VhcReport, 'state' | 'findings'>;

function measurementOf({ value, unit, gauge }: VhcItem): Measurement | null {
  if (value === null) return null;
  const limits = gauge && {
    urgentBelow: gauge.urgentBelow,
    recommendedBelow: gauge.recommendedBelow,
    legal: gauge.threeReadings && gauge.urgentBelow === LEGAL_TREAD_MM,
  };
  return { value, unit: unit ?? '', limits };
}

const noteOf = (item: VhcItem) => item.note?.trim() || null;

const isAmong = (lines: readonly OfferedLine[], line: OfferedLine) =>
  lines.some((each) => sameTerms(each, line));

/** The item as it would be offered now, or nothing where the customer has already answered all of it. */
function findingFor(item: VhcItem, answered: readonly ReportFinding[]): OfferedFinding[] {
  if (!isFinding(item.status)) return [];
  const seen = answered.flatMap((earlier) => earlier.lines);
  // An approval settles the lines that it took, the extras that it passed over, and the finding's one choice.
  const approvals = approvedIn(answered);
  const taken = approvals.flatMap((earlier) => linesTaken(earlier, earlier.takenLineIds));
  const hasChosen = taken.some(({ offeredAs }) => offeredAs === 'choice');
  const passedOver = approvals.flatMap((earlier) => earlier.lines);
  const lines = item.quoteLines
    .filter((line) => !taken.some(({ id }) => id === line.id) && !isAmong(passedOver, line))
    .filter(({ offeredAs }) => !hasChosen || offeredAs !== 'choice')
    .map((line) => offeredLine.parse(line));

  const last = answered.at(-1);
  const worsened = last?.status === 'recommended' && item.status === 'urgent' && last.decision !== 'approved';
  if (last && !worsened && lines.every((line) => isAmong(seen, line))) return [];

  const { id: itemId, label, status, photoIds } = item;
  return [{ itemId, label, status, note: noteOf(item), measurement: measurementOf(item), photoIds, lines }];
}

/**
 * What the customer would be shown if the health check went out now. After a confirmation that is only
 * what is new: approved work is never offered again, and declined work only when the finding has changed.
 */
export function buildOffer(items: readonly VhcItem[], reports: readonly EarlierReport[]): Offer {
  const answered = reports.flatMap((report) => (report.state === 'confirmed' ? report.findings : []));
  const findings = items.flatMap((item) =>
    findingFor(
      item,
      answered.filter((earlier) => earlier.itemId === item.id),
    ),
  );
  return {
    findings: [
      ...findings.filter((finding) => finding.status === 'urgent'),
      ...findings.filter((finding) => finding.status === 'recommended'),
    ],
    ok: items
      .filter((item) => item.status === 'ok')
      .map(({ label, value, unit }) => ({ label, detail: value === null ? '' : formatReading(value, unit) })),
    notChecked: items
      .filter((item) => item.status === 'not_checked')
      .map((item) => ({ label: item.label, detail: noteOf(item) ?? '' })),
  };
}

/**
 * Identifies an offer by what it shows (FNV-1a, 31 bits), so that a phone with no signal can name what it
 * previewed. Order is left out, because the phone cannot know where the server will put a queued addition.
 */
export function revisionOf({ findings, ok, notChecked }: Offer): number {
  const shown = [
    ...findings.map(({ lines, photoIds, ...finding }) => [
      finding,
      [...photoIds].sort(),
      lines.map(termsOf).sort(),
    ]),
    ...ok.map((item) => ['ok', item]),
    ...notChecked.map((item) => ['not checked', item]),
  ];
  const text = shown
    .map((entry) => JSON.stringify(entry))
    .sort()
    .join();
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 1;
}

export const isPriced = (finding: Pick<Priced, 'lines'>): boolean => finding.lines.length > 0;

export const approvedIn = (findings: readonly ReportFinding[]): ReportFinding[] =>
  findings.filter((finding) => finding.decision === 'approved');

/** The findings of a job's other reports, for pricing this one beside them. */
export const agreedOutside = (reports: readonly Pick<VhcReport, 'id' | 'findings'>[], reportId: string) =>
  reports.flatMap(({ id, findings }) => (id === reportId ? [] : approvedIn(findings)));

/** All the work of an offer and all that is approved already, among which lines may overlap. */
export const workInView = (
  findings: readonly Priced[],
  agreedEarlier: readonly ReportFinding[],
): OfferedLine[] => [
  ...findings.flatMap(({ lines }) => lines),
  ...agreedEarlier.flatMap((earlier) => linesTaken(earlier, earlier.takenLineIds)),
];

/** Whether a finding's lines are all still quoted, on the same terms. */
export const isStillQuoted = (sent: readonly OfferedLine[], quoted: readonly OfferedLine[]): boolean =>
  sent.every((line) => isAmong(quoted, line));

/**
 * Whether any work that went out has been removed or changed, in which case it must not be possible to approve it.
 * A further choice changes the others: offered by itself afterwards, it would sell the same repair again.
 */
export function hasLostWork(sent: readonly Priced[], current: Offer): boolean {
  return sent.some((finding) => {
    const lines = current.findings.find(({ itemId }) => itemId === finding.itemId)?.lines ?? [];
    const choices = linesOffered(finding, 'choice').length;
    const moreChoices = choices > 0 && linesOffered({ lines }, 'choice').length > choices;
    return moreChoices || !isStillQuoted(finding.lines, lines);
  });
}

/** `2 × Wiper blade` */
export const lineName = ({ name, qty }: Pick<OfferedLine, 'name' | 'qty'>): string =>
  qty > 1 ? `${qty} × ${name}` : name;

/** What an approved finding took, or else all that a finding offers. */
export function workName(
  finding: Pick<Priced, 'lines'> & Partial<Pick<ReportFinding, 'decision' | 'takenLineIds'>>,
): string {
  if (finding.decision === 'approved')
    return linesTaken(finding, finding.takenLineIds).map(lineName).join(' + ');
  return [
    ...linesOffered(finding, 'needed').map(lineName),
    linesOffered(finding, 'choice').map(lineName).join(' or '),
    ...linesOffered(finding, 'extra').map((line) => `optional ${lineName(line)}`),
  ]
    .filter(Boolean)
    .join(' + ');
}

/** The first line that the customer reads. A `partial` offer, such as a further report, is not all that was found. */
export function headline({ findings, notChecked }: Offer, firstName: string, partial = false): string {
  const decisions = findings.filter(isPriced).length;
  let sentence = notChecked.length ? 'everything we could check is OK' : 'everything we checked is OK';
  if (partial) sentence = 'we have an update on your vehicle';
  if (findings.length) sentence = `we have advice on ${counted(findings.length, 'thing')}`;
  if (decisions) sentence = `${counted(decisions, 'thing needs', 'things need')} your decision`;
  return firstName ? `${firstName}, ${sentence}` : sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

export const ADVICE_ONLY = 'Advice only. There is nothing to approve or pay.';
