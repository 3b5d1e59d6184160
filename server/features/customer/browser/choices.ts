import { isPicked, isPressed, kindOf, picksOf } from '../choosing/fields';
import { type Choosing, summarise } from '../choosing/summary';
import { all, post, show } from './dom';
import { refresh } from './follow';

const RETRY_MS = 3000;

const nothing = (): Choosing => ({ findings: [], decisions: {}, agreedEarlier: [] });

/** What this page shows as chosen, which is all that it ever confirms. */
export const choosing = nothing();
const unsaved = new Set<string>();
let symbol = '';
let saving = false;
let failing = false;

// Starting Intl would take a slow phone longer than all the rest of this script.
const money = (amount: number) => symbol + (amount / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');

const listOf = (itemIds: Iterable<string>) =>
  [...itemIds].flatMap((itemId) =>
    choosing.decisions[itemId] ? { itemId, ...choosing.decisions[itemId] } : [],
  );

export const asShown = () => ({
  decisions: listOf(Object.keys(choosing.decisions)),
  total: summarise(choosing, money).total,
});

/** Draws the totals and buttons, and the options of the findings in `itemIds`. */
function redraw(itemIds: string[] = []) {
  const { decisions } = choosing;
  if (all('#confirm').length === 0) return;
  const { texts, next } = summarise(choosing, money);
  if (failing) texts.progress = 'No signal. Not saved yet';
  for (const [name, text] of Object.entries(texts)) show(name, text);
  all('.bar a')[0]?.setAttribute('href', next);
  for (const button of all<HTMLButtonElement>('.decide button'))
    button.setAttribute('aria-pressed', `${isPressed(decisions, [button.name, button.value])}`);
  for (const sequel of all('.declined'))
    sequel.hidden = !sequel.parentNode?.querySelector('[value=declined][aria-pressed=true]');
  for (const risk of all('[data-undecided]')) risk.hidden = `${risk.dataset.undecided}` in decisions;
  for (const input of all<HTMLInputElement>('.option input')) {
    const picks = picksOf(input.value);
    if (picks.some(([itemId]) => itemIds.includes(itemId)))
      input.checked = isPicked(decisions, kindOf(input.name), picks);
  }
}

async function save() {
  if (saving || !unsaved.size) return;
  const batch = [...unsaved];
  unsaved.clear();
  saving = true;
  const { status } = await post('decisions', { decisions: listOf(batch) });
  failing = !status;
  // After a conflict the page is out of date, and its update drops whichever of these no longer stand.
  if (failing || status === 409) for (const { itemId } of listOf(batch)) unsaved.add(itemId);
  if (status >= 400) await refresh();
  saving = false;
  redraw();
  setTimeout(save, status === 200 ? 0 : RETRY_MS);
}

/** To be called once these findings' entries in `choosing.decisions` have been set. */
export function chosen(itemIds: string[]) {
  for (const itemId of itemIds) unsaved.add(itemId);
  redraw(itemIds);
  void save();
}

/** Takes the offer from the form. This page's own choices stay on every finding that is as it was. */
export function readOffer(form: HTMLFormElement | undefined) {
  const stored = form?.dataset.choosing;
  const fresh = stored ? (JSON.parse(stored) as Choosing) : nothing();
  const isFirst = !symbol;
  const before = choosing.findings.map((finding) => JSON.stringify(finding));
  const kept = fresh.findings.flatMap((each) => (before.includes(JSON.stringify(each)) ? each.itemId : []));
  const answered = { ...fresh.decisions, ...choosing.decisions };
  fresh.decisions = Object.fromEntries([
    ...Object.entries(fresh.decisions).filter(([itemId]) => !kept.includes(itemId)),
    ...Object.entries(choosing.decisions).filter(([itemId]) => kept.includes(itemId)),
  ]);
  for (const itemId of unsaved) if (!kept.includes(itemId)) unsaved.delete(itemId);
  Object.assign(choosing, fresh);
  failing &&= unsaved.size > 0;
  symbol = form?.dataset.symbol ?? '';
  // An extra can be ticked ahead of its finding's answer, so a kept finding that nobody has answered is left alone.
  const itemIds = fresh.findings.map(({ itemId }) => itemId);
  if (!isFirst) redraw(itemIds.filter((itemId) => answered[itemId] || !kept.includes(itemId)));
}

addEventListener('pagehide', () => unsaved.size && post('decisions', { decisions: listOf(unsaved) }));
