import type { Job } from '../api/jobs';
import type { Part } from '../api/parts';
import { describePart, roundQuantity, totalQuantity } from './quantity';

type Row = Pick<Part, 'partNumber' | 'description' | 'qty' | 'status' | 'returns'>;

/** The row that a part is issued from when it is found by search or scan: a prepared one before any other. */
export function rowToIssue<Found extends Row>(partNumber: string, rows: readonly Found[]) {
  const withStatus = (status: Part['status']) =>
    rows.find((row) => row.partNumber === partNumber && row.status === status);
  return withStatus('prepared') ?? withStatus('not_in_stock');
}

/** How much of a row was issued and is neither back nor on its way back. */
export const stillOut = ({ status, qty, returns }: Row) =>
  status === 'issued'
    ? roundQuantity(qty - totalQuantity(returns.filter((each) => each.status !== 'declined')))
    : 0;

/** Why to ask before an issue, which cannot be undone. A part prepared for an open job has no reason. */
export function issueDoubts(
  picked: Pick<Part, 'partNumber'> & { status?: Part['status'] },
  rows: readonly Row[],
  jobStatus?: Job['status'],
): string[] {
  const same = rows.filter(({ partNumber }) => partNumber === picked.partNumber);
  const issued = totalQuantity(same.map((row) => ({ qty: stillOut(row) })));
  return [
    jobStatus === 'cancelled' && 'This job was cancelled.',
    jobStatus === 'complete' && 'This job is complete.',
    picked.status !== 'prepared' && issued > 0 && `This job has already been issued ${issued} of this part.`,
    picked.status === 'not_in_stock' && 'The parts team marked it not in stock.',
  ].filter((doubt) => doubt !== false);
}

/**
 * What an issue adds when someone else had already issued from the same prepared row. The two share what was
 * prepared, and beyond that they are taken to mean the same parts, so the larger quantity stands.
 */
export const overlapAdds = (qty: number, row: { issued: number; left: number }) =>
  roundQuantity(Math.max(Math.min(qty, row.left), qty - row.issued));

/** What to say before a job is completed, if anything. */
export function unissuedWarning(rows: readonly Row[]) {
  const prepared = rows.filter(({ status }) => status === 'prepared');
  return prepared.length > 0 && `Prepared but not issued: ${prepared.map(describePart).join('; ')}.`;
}
