import { decisionError } from '@workshop/core/quote/pricing';
import { type Field, itemsOf, press } from '../choosing/fields';
import { asShown, choosing, chosen, readOffer } from './choices';
import { all, base, post, show } from './dom';
import { refresh } from './follow';

/** Long enough that a tap aimed at one total cannot land on the next. */
const SETTLE_MS = 1500;
const NO_ANSWER = "We couldn't hear back from the workshop. Check your signal and confirm again.";

/** Takes a card's answer with the options that are ticked on it, or returns why it cannot. */
function decide({ name, value }: HTMLButtonElement) {
  const ticked = all<HTMLInputElement>('input:checked').map((input): Field => [input.name, input.value]);
  const given = press([name, value], choosing.decisions, ticked);
  const [problem] = choosing.findings.flatMap((finding) =>
    given.flatMap((one) => (one.itemId === finding.itemId && decisionError(finding, one)) || []),
  );
  if (problem) return problem;
  for (const { itemId, ...decision } of given) choosing.decisions[itemId] = decision;
  chosen(itemsOf(name));
  return '';
}

function takeAnswers(card: HTMLElement) {
  const buttons = all<HTMLButtonElement>('button', card);
  const say = (problem: string) => all('.problem', card).forEach((node) => (node.textContent = problem));
  for (const button of buttons) {
    button.onclick = (event) => {
      event.preventDefault();
      say(decide(button));
      // The record will say that the warning was shown, so it must not open below the fold.
      if (button.value === 'declined') all('.risk', card).pop()?.scrollIntoView({ block: 'nearest' });
      if (card.id === 'all-urgent') all('.bar a')[0]?.click();
    };
  }
  const [approve, decline] = buttons;
  if (!approve || !decline) return;
  // Enter on an option would otherwise confirm the whole report.
  card.onkeydown = ({ key, target }) => key !== 'Enter' || !(target instanceof HTMLInputElement);
  card.onchange = ({ target }) => {
    // Choosing an option is a yes. Ticking an extra is not, but it changes a yes that was given.
    const isChoice = (target as HTMLInputElement).type === 'radio';
    if (!isChoice && approve.getAttribute('aria-pressed') !== 'true') return;
    const problem = decide(approve);
    // With its only extra unticked, a finding has no work left to approve.
    say(problem && !card.querySelector('[type=radio]') ? decide(decline) : problem);
  };
}

const holdConfirm = (held: boolean) => all('[data-show=confirm]')[0]?.toggleAttribute('disabled', held);

/** Sent from here so that a lost signal leaves the page, and all that was chosen, in place. */
async function confirm(form: HTMLFormElement) {
  holdConfirm(true);
  show('problem', '');
  const { name, orderNumber } = Object.fromEntries(new FormData(form));
  const { status, text } = await post('confirm', { name, orderNumber, risksShown: true, ...asShown() });
  if (status === 200) return location.replace(`${base}?confirmed`);
  holdConfirm(false);
  if (status) await refresh();
  const isOurs = status === 400 || status === 409;
  show('problem', isOurs ? (JSON.parse(text) as { error: Error }).error.message : NO_ANSWER);
}

let settling: number | undefined;

export function letUpdateSettle() {
  holdConfirm(true);
  clearTimeout(settling);
  settling = setTimeout(holdConfirm, SETTLE_MS, false);
}

/** Runs again after each update to the page. */
export function takeDecisions() {
  const [confirmation] = all<HTMLFormElement>('#confirm');
  readOffer(confirmation);
  all('.decide').forEach(takeAnswers);
  if (!confirmation) return;
  confirmation.onsubmit = (event) => {
    event.preventDefault();
    void confirm(confirmation);
  };
}
