import type { OneOffLine } from '@workshop/core/api/vhc';
import type { QuoteLine } from '@workshop/core/api/vhc-records';
import { discountOf, sameTerms } from '@workshop/core/quote/changes';
import { isOneOff, newLine, priceOneOff, typedWork } from '@workshop/core/quote/lines';
import { sentLineIds } from '@workshop/core/quote/price-request';
import { toFlag } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict } from '../../platform/refusals';
import { vhcEdited } from '../inspection/edited';
import { loadVhc } from '../inspection/load';
import { checkedChange, lockLine, refuseIfApproved, termColumns } from './lines';

/** The line keeps its place, its quantity and its discount. */
export async function changeOneOff(
  work: UserWork,
  id: string,
  given: Partial<OneOffLine>,
): Promise<QuoteLine> {
  const { db, dealership } = work;
  const { job, line } = await lockLine(work, id);
  refuseIfApproved(line);
  if (!isOneOff(line))
    throw conflict('listed_price', 'This work has a listed price. Give a discount instead.');

  const { vhcItemId, qty, offeredAs, includes, oncePerJob, decision } = line;
  const one = newLine(
    { id, vhcItemId },
    priceOneOff({ ...typedWork(line, dealership), ...given }, dealership),
  );
  const kept = { qty, offeredAs, includes, discount: discountOf(line) };
  const changed = { ...(await checkedChange(work, job.id, one, kept)), oncePerJob, decision };
  const visible = !sameTerms(line, changed);
  // An approval takes its time and parts from what was sent, and only a change that the customer sees is sent again.
  const unseen = changed.labourMinutes !== line.labourMinutes || changed.needsParts !== line.needsParts;
  if (unseen && !visible && sentLineIds(await loadVhc(work, job.id)).includes(id)) {
    throw conflict(
      'line_sent',
      'This line has been sent. Its time and parts can change only with its name or price.',
    );
  }
  await db
    .updateTable('quoteLines')
    .set({
      ...termColumns(changed),
      name: changed.name,
      vatPercent: changed.vatPercent,
      needsParts: toFlag(changed.needsParts),
    })
    .where('id', '=', id)
    .execute();
  if (visible) await vhcEdited(work, job);
  return changed;
}
