import { readContact } from '@workshop/core/people/contact';
import type { Database } from '../../platform/database/open';
import type { UserWork } from '../../platform/http/implement';
import { mailTask } from '../../platform/mail-task';
import { conflict, notFound } from '../../platform/refusals';
import { isHeld } from '../../platform/restores';
import type { MessageRow } from '../../platform/tables/customer-messages';
import { addTask } from '../../platform/tasks';
import { transact, type Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { canEmail } from '../reports/email';
import { recordEvent } from '../reports/events';
import { refuseHeldLink } from '../reports/held-link';
import { letter } from '../reports/letter';
import { addMessage, changeMessages, findMessage } from '../reports/messages';
import { linkUrl, offersOf } from '../reports/queries';
import { readLink } from '../reports/read-link';

type Named = Pick<MessageRow, 'jobId' | 'id'>;

/** Of the visit's links, the one that will work for longest. */
async function workingLink(db: Database, jobId: string, now: number) {
  const linked = (await offersOf(db, jobId)).filter(({ token }) => token);
  const token = linked.sort((one, other) => other.expiresAt - one.expiresAt)[0]?.token;
  return token ? readLink(db, token, now) : undefined;
}

export const replyEmail = mailTask<Named>('reply-email', async (services, { jobId, id }) => {
  const { db, settings } = services;
  const note = (on: Database, email: MessageRow['email']) =>
    changeMessages(on, jobId, { email }).where('id', '=', id).execute();
  const reply = await findMessage(db, { jobId, id });
  const question = reply?.questionId && (await findMessage(db, { jobId, id: reply.questionId }));
  const link = await workingLink(db, jobId, services.now());
  const to = link && readContact(link.job.contact).email;
  if (!question || reply.withdrawn || !to || (await isHeld(db, jobId))) return void (await note(db, null));
  const wording = {
    subject: 'Our reply about the health check',
    opening: 'We have replied to your question.',
    paragraphs: [
      `You asked${question.label ? ` about ${question.label}` : ''}: “${question.text}”`,
      reply.text,
    ],
  };
  return {
    mail: { ...letter(link, linkUrl(settings, link.token), wording), to },
    record: (outcome) =>
      transact(services, { dealership: link.dealership }, async (work) => {
        await lockJob(work, jobId);
        await note(work.db, outcome);
      }),
  };
});

/** Settles the question and those before it on the same subject. A later one may not have been read yet. */
export async function closeQuestion(work: Work, named: Named) {
  const job = await lockJob(work, named.jobId);
  const question = await findMessage(work.db, named);
  if (question?.kind !== 'question') throw notFound('That question');
  await changeMessages(work.db, job.id, { unanswered: 0 })
    .where('itemId', question.itemId === null ? 'is' : '=', question.itemId)
    .where('position', '<=', question.position)
    .execute();
  return { job, question };
}

export async function replyTo(work: UserWork, named: Named, { id, text }: Pick<MessageRow, 'id' | 'text'>) {
  const { job, question } = await closeQuestion(work, named);
  const { jobId, reportId, itemId, label } = question;
  const sent = await findMessage(work.db, { jobId, id });
  if (sent?.text === text) return;
  if (sent)
    throw conflict('already_sent', 'Your earlier wording has already gone. Close this, and add a reply.');
  await refuseHeldLink(work, jobId);
  if (question.withdrawn)
    throw conflict('question_withdrawn', 'This was asked on a link that has since been withdrawn.');
  if (!(await workingLink(work.db, jobId, work.now)))
    throw conflict('no_link', 'The customer has no working link. Send a new link first, or ring them.');
  const email = canEmail(work, job) ? 'queued' : null;
  const subject = { jobId, reportId, itemId, label, questionId: question.id };
  await addMessage(work, { id, text, email, kind: 'reply', userId: work.user.id, ...subject });
  await recordEvent(work, reportId, 'replied', { detail: text });
  if (email) await addTask(work, replyEmail, { jobId, id });
}
