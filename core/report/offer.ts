import type { Choices, Measurement, Offer, OfferedFinding, OfferedLine } from '../api/offer-records';
import type { ReportFinding, VhcItem, VhcReport } from '../api/vhc-records';
import { formatReading } from '../vhc/gauge';
import { type Charge, type Minor, sum, toMinor } from '../quote/money';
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

const lineIds = (findings: readonly Priced[]) =>
  new Set(findings.flatMap((finding) => finding.lines.map((line) => line.id)));

/** The item as it would be offered now, or nothing where the customer has already answered all of it. */
function findingFor(item: VhcItem, answered: readonly ReportFinding[]): OfferedFinding[] {
  if (!isFinding(item.status)) return [];
  const seen = lineIds(answered);
  const approved = lineIds(answered.filter((earlier) => earlier.decision === 'approved'));
  const lines = item.quoteLines
    .filter((line) => !approved.has(line.id))
    .map(({ id, name, priceTotal, vat, labourMinutes, needsParts }): OfferedLine => {
      return { id, name, priceTotal, vat, labourMinutes, needsParts };
    });

  const last = answered.at(-1);
  const worsened = last?.status === 'recommended' && item.status === 'urgent' && last.decision !== 'approved';
  if (last && !worsened && lines.every((line) => seen.has(line.id))) return [];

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
      lines.map(({ id, name, priceTotal, vat }) => [id, name, toMinor(priceTotal), toMinor(vat)]).sort(),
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

export function chargeOf(findings: readonly Pick<Priced, 'lines'>[]): Charge {
  const lines = findings.flatMap((finding) => finding.lines);
  return {
    total: sum(lines.map((line) => toMinor(line.priceTotal))),
    vat: sum(lines.map((line) => toMinor(line.vat))),
  };
}

export const minutesOf = (findings: readonly Pick<Priced, 'lines'>[]): number =>
  sum(findings.flatMap((finding) => finding.lines.map((line) => line.labourMinutes)));

export const chargeForChoices = (findings: readonly Priced[], choices: Choices): Charge =>
  chargeOf(findings.filter((finding) => choices[finding.itemId] === 'approved'));

export const approvedIn = (findings: readonly ReportFinding[]): ReportFinding[] =>
  findings.filter((finding) => finding.decision === 'approved');

/** Whether any work that went out is no longer on offer, in which case it must not be possible to approve it. */
export function hasLostWork(sent: readonly Priced[], current: Offer): boolean {
  const offered = lineIds(current.findings);
  return [...lineIds(sent)].some((id) => !offered.has(id));
}

/** A finding's lines are approved as one, so several end with what they come to. */
export function priceRows(finding: Pick<Priced, 'lines'>): { name: string; amount: Minor }[] {
  const rows = finding.lines.map(({ name, priceTotal }) => ({ name, amount: toMinor(priceTotal) }));
  return rows.length > 1 ? [...rows, { name: 'Together', amount: chargeOf([finding]).total }] : rows;
}

export const workName = (finding: Pick<Priced, 'lines'>): string =>
  finding.lines.map((line) => line.name).join(' + ');

/** The first line that the customer reads. */
export function headline({ findings, notChecked }: Offer, firstName: string): string {
  const decisions = findings.filter(isPriced).length;
  let sentence = notChecked.length ? 'everything we could check is OK' : 'everything we checked is OK';
  if (findings.length) sentence = `we have advice on ${counted(findings.length, 'thing')}`;
  if (decisions) sentence = `${counted(decisions, 'thing needs', 'things need')} your decision`;
  return firstName ? `${firstName}, ${sentence}` : sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

export const ADVICE_ONLY = 'Advice only. There is nothing to approve or pay.';
