import { decisionError } from '@workshop/core/quote/pricing';
import { allDecided, decisionsIn, fieldsOf, isPicked, itemsOf, picksOf } from '../choosing/fields';
import { type Choosing, summarise } from '../choosing/summary';
import { all, base, post, show } from './dom';

const RETRY_MS = 3000;

export function takeDecisions(confirmation: HTMLFormElement) {
  const { symbol, choosing: stored = '' } = confirmation.dataset;
  const choosing = JSON.parse(stored) as Choosing;
  const { findings, decisions } = choosing;
  // Starting Intl would take a slow phone longer than all the rest of this script.
  const money = (amount: number) => symbol + (amount / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  const listOf = (itemIds: Iterable<string>) =>
    [...itemIds].map((itemId) => ({ itemId, ...decisions[itemId] }));
  const unsaved = new Set<string>();
  let saving = false;
  let failing = false;

  function redraw() {
    const { texts, next } = summarise(choosing, money);
    if (failing) texts.progress = 'No signal. Not saved yet';
    for (const [name, text] of Object.entries(texts)) show(name, text);
    all('.bar a')[0]?.setAttribute('href', next);
    for (const button of all<HTMLButtonElement>('.choices button'))
      button.setAttribute('aria-pressed', `${allDecided(decisions, itemsOf(button.name), button.value)}`);
  }

  async function save() {
    if (saving || !unsaved.size) return;
    const batch = [...unsaved];
    unsaved.clear();
    saving = true;
    const status = await post('decisions', { decisions: listOf(batch) });
    saving = false;
    // The link has expired or been replaced, and the server's page says which.
    if (status >= 400) return location.reload();
    failing = !status;
    if (failing) batch.forEach((itemId) => unsaved.add(itemId));
    redraw();
    setTimeout(save, failing ? RETRY_MS : 0);
  }

  /** Takes a card's answer with the options that are ticked on it, or returns why it cannot. */
  function decide(form: HTMLFormElement, { name, value }: HTMLButtonElement) {
    const ticked = all<HTMLInputElement>('input:checked', form).map((input): [string, string] => [
      input.name,
      input.value,
    ]);
    const given = decisionsIn([...ticked, [name, value]]);
    const [problem] = findings.flatMap((finding) =>
      given.flatMap((one) => (one.itemId === finding.itemId && decisionError(finding, one)) || []),
    );
    if (problem) return problem;
    for (const { itemId, ...decision } of given) {
      decisions[itemId] = decision;
      unsaved.add(itemId);
    }
    for (const input of all<HTMLInputElement>('.option input')) {
      const picks = picksOf(input.value);
      if (picks.some(([itemId]) => itemsOf(name).includes(itemId)))
        input.checked = isPicked(decisions, input.name, picks);
    }
    redraw();
    void save();
    return '';
  }

  for (const form of all<HTMLFormElement>('.decide')) {
    const [approve, decline] = all<HTMLButtonElement>('.choices button', form);
    const say = (problem: string) => all('.problem', form).forEach((node) => (node.textContent = problem));
    if (!approve || !decline) continue;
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
  addEventListener('pagehide', () => unsaved.size && post('decisions', { decisions: listOf(unsaved) }));

  // Sent from here so that a lost signal leaves the page, and all that was chosen, in place.
  confirmation.onsubmit = async (event) => {
    event.preventDefault();
    const button = confirmation.querySelector('button');
    const { total } = summarise(choosing, money);
    button?.toggleAttribute('disabled', true);
    show('problem', '');
    const name = new FormData(confirmation).get('name');
    const status = await post('confirm', { name, decisions: listOf(Object.keys(decisions)), total });
    if (status >= 400) return submitPlainly(confirmation, [...fieldsOf(decisions), ['total', total]]);
    if (status) return location.replace(`${base}?confirmed`);
    button?.toggleAttribute('disabled', false);
    show('problem', "We couldn't hear back from the workshop. Check your signal and confirm again.");
  };
}

/** The server answers a refused form with the page as it now stands, and the reason. */
function submitPlainly(form: HTMLFormElement, fields: [string, string][]) {
  all('[type=hidden]', form).forEach((field) => field.remove());
  for (const [name, value] of fields)
    form.append(Object.assign(document.createElement('input'), { type: 'hidden', name, value }));
  form.submit();
}
