import { html } from '@remix-run/html-template';
import { dayInWords, timeInWords } from '@workshop/core/report/words';
import type { PageView } from './view';

function answerNotice({ timing: { answerBy, tooLateForToday }, dealership }: PageView) {
  const late = tooLateForToday
    ? 'Please answer as soon as you can. We may not finish all the work today.'
    : '';
  const advice = answerBy
    ? `Please answer by ${timeInWords(answerBy, dealership.timeZone)}, so that we can try to fit the work in today.`
    : late;
  return html`<p class="changed screen">Your vehicle is in the workshop. ${advice}</p>`;
}

function readyNotice(readyAt: string, { deciding, dealership: { timeZone } }: PageView) {
  const ready = `We expect your vehicle to be ready at ${timeInWords(readyAt, timeZone)} on ${dayInWords(readyAt, timeZone)}.`;
  return html`<p class="changed screen" data-news="${ready}">
    ${ready} ${deciding ? 'Any work that you approve now may make that later.' : ''}
  </p>`;
}

export function timingNotices(view: PageView) {
  const { inWorkshop, readyAt } = view.timing;
  return [inWorkshop && view.deciding ? answerNotice(view) : null, readyAt && readyNotice(readyAt, view)];
}
