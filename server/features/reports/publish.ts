import { isPriced } from '@workshop/core/report/offer';
import { LINK_LIFETIME } from '@workshop/core/report/progress';
import { toJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import { newToken } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { emailLink } from './email';
import { recordEvent } from './events';
import { freeze, type Frozen } from './freeze';
import { changeOffer, findOffer, offersOf } from './queries';
import { offerInWords, versionInWords } from './record-words';
import { stopLink } from './withdraw';

/** Letters and digits only: messaging apps cut a link short at a final dash, and read underscores as italics. */
function newLinkToken(): string {
  const token = newToken();
  return /[-_]/.test(token) ? newLinkToken() : token;
}

const sentNow = ({ now }: Work) => ({ sentAt: now, expiresAt: now + LINK_LIFETIME });

/** Gives a frozen report a new link, which nobody has been sent or has opened. */
async function openLink(work: Work, reportId: string): Promise<string> {
  const token = newLinkToken();
  await work.db
    .updateTable('offers')
    .set((offer) => ({
      ...sentNow(work),
      token,
      linkVersion: offer.ref('version'),
      openedVersion: 0,
      changes: toJson([]),
      email: null,
      emailedAt: null,
      reminder: null,
      handedOver: null,
      remindedAt: null,
      openedAt: null,
    }))
    .where('reportId', '=', reportId)
    .execute();
  return token;
}

/** Every link of a visit shows all of it, so none may outlive one that is being replaced. */
export async function retireLinks(work: Work, job: JobRow) {
  for (const { reportId, expiresAt } of await offersOf(work.db, job.id)) {
    if (expiresAt > work.now) await stopLink(work, reportId, 'A new link replaced it.');
  }
}

/** Freezes the offer behind the report's link, or a new one if it has none that works. Returns the token. */
export async function publish(work: Work, job: JobRow, reportId: string, frozen: Frozen): Promise<string> {
  await freeze(work, job, reportId, frozen);
  const row = await findOffer(work.db, reportId);
  const prices = frozen.offer.findings
    .filter(isPriced)
    .map((finding) => offerInWords(finding, work.dealership.currency));
  const detail = [...versionInWords(row), prices.join('\n') || 'No priced work.'].join('\n');
  const working = row && row.expiresAt > work.now && row.token;
  await recordEvent(work, reportId, working ? 'updated' : 'sent', { detail });
  // Choices made on an earlier link may have been made by someone else.
  await changeOffer(work.db, reportId, working ? sentNow(work) : { choices: toJson({}) });
  return working || openLink(work, reportId);
}

/** Sends a new link to a visit whose last report is confirmed. */
export async function sendRecordLink(work: Work, job: JobRow, reportId: string) {
  await retireLinks(work, job);
  await recordEvent(work, reportId, 'sent', { detail: 'To the record of what was agreed.' });
  await emailLink(work, job, reportId, await openLink(work, reportId), { record: true });
}
