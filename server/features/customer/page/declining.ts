import { html, type SafeHtml } from '@remix-run/html-template';
import { delaysOffered, reasonWords, reminderDelays, riskOf } from '@workshop/core/report/declining';
import { allDecided, type Button, fieldName } from '../choosing/fields';
import { answerButton } from './buttons';
import { icons } from './icons';
import type { PageView } from './view';

/** What follows a no: its risk, and the offers of a reminder and of giving a reason. None of it needs an answer. */
export function afterDeclining(label: string, itemIds: string[], landing: string, view: PageView): SafeHtml {
  const findings = view.offer.findings.filter(({ itemId }) => itemIds.includes(itemId));
  const risks = [...new Set(findings.flatMap((finding) => riskOf(finding) ?? []))];
  const button = (kind: Button, value: string, caption: string) =>
    answerButton([fieldName(kind, itemIds), value], view, { tone: 'action', caption, landing });
  const delays = delaysOffered[risks.length ? 'urgent' : 'recommended'];
  const hasReason = itemIds.some((itemId) => view.choices[itemId]?.reason);
  // prettier-ignore
  return html`<div class="part declined" role="group" aria-label="${label}, declined" ${allDecided(view.choices, itemIds, 'declined') ? null : 'hidden'}>
${risks.map((risk) => html`<p class="risk" role="alert">${risk}</p>`)}
<fieldset><legend>Shall we remind you?</legend><div class="wrap">${delays.map((delay) => button('remindIn', delay, reminderDelays[delay].words))}</div></fieldset>
<details class="each" ${hasReason ? 'open' : null}><summary>Tell us why${icons.chevron}</summary>
<div class="wrap">${Object.entries(reasonWords).map(([reason, words]) => button('reason', reason, words))}</div></details></div>`;
}
