import type { CallRequest, NewQuestion, Question } from '@workshop/core/api/customer-link';
import { toIso } from '@workshop/core/time/calendar';
import { fromJson } from '../../platform/database/columns';
import type { Database } from '../../platform/database/open';
import { conflict, notFound } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { recordEvent } from '../reports/events';
import { addMessage, messagesOf } from '../reports/messages';
import { changeOffer, replacedOffersOf } from '../reports/queries';
import type { Link } from '../reports/read-link';

export const MOST_QUESTIONS = 20;
export const MOST_CALL_REQUESTS = 10;

async function messagesOnShow(db: Database, { row, hasMessages }: Link) {
  const messages = hasMessages ? await messagesOf(db, [row.jobId]) : [];
  return messages.filter(({ withdrawn }) => !withdrawn);
}

const wantsCall = ({ rows }: Link) => rows.some(({ callRequestedAt }) => callRequestedAt);

/** What the page shows of the visit's messages. Staff's notes of calls are no part of it. */
export async function conversationOf(db: Database, link: Link) {
  const messages = await messagesOnShow(db, link);
  const questions = messages
    .filter(({ kind }) => kind === 'question')
    .map(({ id, itemId, label, text, at, unanswered }): Question => ({
      id,
      itemId,
      label,
      text,
      at: toIso(at),
      unanswered: unanswered === 1,
      replies: messages
        .filter(({ questionId }) => questionId === id)
        .map((reply) => ({ id: reply.id, text: reply.text, at: toIso(reply.at) })),
    }));
  const callNumber = messages.findLast(({ kind }) => kind === 'call_request')?.phone ?? null;
  return { questions, callNumber, callRequested: wantsCall(link) };
}

/** A page that was loaded earlier may still show a finding that a newer version has dropped. */
async function labelOf(db: Database, { row, rows }: Link, itemId: string): Promise<string> {
  const versions = [...(await replacedOffersOf(db, row.jobId)), ...rows];
  const shown = versions.flatMap(({ content }) => fromJson(content).findings);
  const finding = shown.findLast((each) => each.itemId === itemId);
  if (!finding) throw notFound('That item');
  return finding.label;
}

export async function askQuestion(work: Work, link: Link, { id, text, itemId = null }: NewQuestion) {
  const { jobId, reportId } = link.row;
  const asked = (await messagesOnShow(work.db, link)).filter(({ kind }) => kind === 'question');
  // A form has no id, so one that is sent twice is known by its words.
  const isRepeat = asked.some((each) =>
    id ? each.id === id : each.unanswered && each.itemId === itemId && each.text === text,
  );
  if (isRepeat) return;
  if (asked.length >= MOST_QUESTIONS)
    throw conflict('too_many_questions', 'This page cannot take any more questions. Please ring us.');
  const label = itemId && (await labelOf(work.db, link, itemId));
  if (await addMessage(work, { kind: 'question', id, jobId, reportId, itemId, label, text }))
    await recordEvent(work, reportId, 'asked', { detail: label ? `${label}: ${text}` : text });
}

/** Asking again corrects the number or adds a message, and keeps the request's place in the queue. */
export async function requestCall(work: Work, link: Link, given: CallRequest) {
  const { jobId, reportId } = link.row;
  const requests = (await messagesOnShow(work.db, link)).filter(({ kind }) => kind === 'call_request');
  const open = wantsCall(link) ? requests.at(-1) : undefined;
  const [phone, text] = [given.phone || open?.phone || null, given.message || open?.text || ''];
  if (open?.phone === phone && open.text === text) return;
  if (requests.length >= MOST_CALL_REQUESTS)
    throw conflict('too_many_requests', 'This page cannot take any more requests. Please ring us.');
  await addMessage(work, { kind: 'call_request', jobId, reportId, phone, text });
  if (wantsCall(link)) return;
  await changeOffer(work.db, reportId, { callRequestedAt: work.now });
  await recordEvent(work, reportId, 'call_requested');
}
