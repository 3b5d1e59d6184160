import { decisionError } from '@workshop/core/quote/pricing';
import { decisionsIn, itemsOf } from '../choosing/fields';
import { asShown, choosing, chosen, readOffer } from './choices';
import { all, base, post, show } from './dom';
import { refresh } from './follow';

/** Long enough that a tap aimed at one total cannot land on the next. */
const SETTLE_MS = 1500;
const NO_ANSWER = "We couldn't hear back from the workshop. Check your signal and confirm again.";

/** Takes a card's answer with the options that are ticked on it, or returns why it cannot. */
function decide(form: HTMLFormElement, { name, value }: HTMLButtonElement) {
  const ticked = all<HTMLInputElement>('input:checked', form).map((input): [string, string] => [
    input.name,
    input.value,
  ]);
  const given = decisionsIn([...ticked, [name, value]]);
  const [problem] = choosing.findings.flatMap((finding) =>
    given.flatMap((one) => (one.itemId === finding.itemId && decisionError(finding, one)) || []),
  );
  if (problem) return problem;
  for (const { itemId, ...decision } of given) choosing.decisions[itemId] = decision;
  chosen(itemsOf(name));
  return '';
}

function takeAnswers(form: HTMLFormElement) {
  const [approve, decline] = all<HTMLButtonElement>('.choices button', form);
  const say = (problem: string) => all('.problem', form).forEach((node) => (node.textContent = problem));
  if (!approve || !decline) return;
  for (const button of [approve, decline]) {
    button.onclick = (event) => {
      event.preventDefault();
      say(decide(form, button));
    };
  }
  form.onchange = ({ target }) => {
    // Choosing an option is a yes. Ticking an extra is not, but it changes a yes that was given.
    const isChoice = (target as HTMLInputElement).type === 'radio';
    if (!isChoice && approve.getAttribute('aria-pressed') !== 'true') return;
    const problem = decide(form, approve);
    // With its only extra unticked, a finding has no work left to approve.
    say(problem && !form.querySelector('[type=radio]') ? decide(form, decline) : problem);
  };
}

const holdConfirm = (held: boolean) => all('[data-show=confirm]')[0]?.toggleAttribute('disabled', held);

/** Sent from here so that a lost signal leaves the page, and all that was chosen, in place. */
async function confirm(form: HTMLFormElement) {
  holdConfirm(true);
  show('problem', '');
  const { status, text } = await post('confirm', { name: new FormData(form).get('name'), ...asShown() });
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
  all<HTMLFormElement>('.decide').forEach(takeAnswers);
  if (!confirmation) return;
  confirmation.onsubmit = (event) => {
    event.preventDefault();
    void confirm(confirmation);
  };
}
