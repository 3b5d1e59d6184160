import { html, type SafeHtml } from '@remix-run/html-template';
import { LONGEST_MESSAGE, type Question } from '@workshop/core/api/customer-link';
import { readContact } from '@workshop/core/people/contact';
import { hasItem } from '@workshop/core/report/versions';
import { weekdayMoment } from '@workshop/core/report/words';
import { hidden, notice, problem } from './frame';
import { icons } from './icons';
import type { PageView } from './view';

function exchange(
  { label, text, at, unanswered, replies }: Question,
  { dealership }: PageView,
  named: boolean,
) {
  const when = (moment: string) => weekdayMoment(moment, dealership.timeZone);
  const news = `${dealership.name} has replied to your question.`;
  return html`<div class="said neutral">
      <small>You, ${when(at)}${named && label ? `, about ${label}` : ''}</small>
      <p class="note">${text}</p>
      ${unanswered ? html`<small role="status">Sent. Our reply will appear here.</small>` : null}
    </div>
    ${replies.map(
      (reply) =>
        html`<div class="said action" id="reply-${reply.id}" data-news="${news}">
          <small>${dealership.name}, ${when(reply.at)}</small>
          <p class="note">${reply.text}</p>
        </div>`,
    )}`;
}

/** Where a plain form lands once its question has been taken. */
export const threadId = (itemId?: string | null) => `questions${itemId ? `-${itemId}` : ''}`;

function thread(view: PageView, questions: Question[], invitation: string, itemId?: string): SafeHtml {
  const typed = view.typed?.itemId === itemId ? view.typed?.text : undefined;
  // prettier-ignore
  return html`<div class="part" id="${threadId(itemId)}">${questions.map((question) => exchange(question, view, question.itemId !== itemId))}
<details class="ask screen" ${typed === undefined ? null : 'open'}><summary>${invitation}</summary>
<form class="part" method="post" action="${view.base}/questions" data-send>${itemId && hidden(['itemId', itemId])}
<label>Your question<textarea name="text" maxlength="${LONGEST_MESSAGE}" required>${typed}</textarea></label>
${problem}<button class="button">Send question</button></form></details></div>`;
}

/** The questions about a card's findings, and the form for another. */
export function questionsAbout(itemIds: string[], view: PageView): SafeHtml {
  const questions = view.questions.filter(({ itemId }) => itemId && itemIds.includes(itemId));
  return thread(view, questions, 'Ask about this', itemIds[0]);
}

/** Those about the whole report, and about findings that no longer have a card. */
export function otherQuestions(view: PageView): SafeHtml {
  const carded = [...view.offer.findings, ...view.updating];
  const questions = view.questions.filter(({ itemId }) => !itemId || !hasItem(carded, { itemId }));
  return thread(view, questions, 'Ask us a question');
}

/** The job's own number is never shown, since a link can be passed on. */
export function callRequest({ base, job, callRequested, callNumber, typed }: PageView): SafeHtml {
  const known = readContact(job.contact).phone;
  const promise = `The workshop has your request and will ring ${callNumber ?? 'you'} as soon as it can.`;
  // prettier-ignore
  return html`<div id="call" class="screen"><div aria-live="polite">${callRequested ? notice('action', 'We will call you', promise) : null}</div>
<details class="ask" ${typed?.phone === undefined ? null : 'open'}><summary>${icons.phone}${callRequested ? 'Change the number or message' : 'Ask us to call you'}</summary>
<form class="part" method="post" action="${base}/call" data-send>
<label>Your phone number${known ? ', if not the one that we have' : ''}<input name="phone" type="tel" autocomplete="tel" maxlength="30" value="${typed?.phone}" ${known || callRequested ? null : 'required'} /></label>
<label>Message (optional)<textarea name="message" maxlength="${LONGEST_MESSAGE}">${typed?.message}</textarea></label>
${problem}<button class="button">Request a call</button></form></details></div>`;
}
