import { html, type SafeHtml } from '@remix-run/html-template';
import type { OfferedFinding, OfferedLine } from '@workshop/core/api/offer-records';
import { dotted } from '@workshop/core/jobs/words';
import { formatMoney, sum, toMinor } from '@workshop/core/quote/money';
import { linesOffered, quotedFrom } from '@workshop/core/quote/pricing';
import { tiers, tierWords } from '@workshop/core/tyres/list';
import { CHOICE, allDecided, isPicked, type Pick } from '../choosing/fields';
import { changeMark } from './changes';
import { evidence, type Photo, statusBadge } from './findings';
import { icons } from './icons';
import { decisionForm, type Option, optionsOf } from './options';
import { questionsAbout } from './questions';
import type { PageView } from './view';

type Placed = { itemId: string; line: OfferedLine };

const distinct = <Value>(values: Value[]) => [...new Set(values)];
const total = (lines: OfferedLine[], priceOf: (line: OfferedLine) => string) =>
  sum(lines.map((line) => toMinor(priceOf(line))));
const picksOf = (placed: Placed[]) => placed.map(({ itemId, line }): Pick => [itemId, line.id]);

/** The grades that every one of these tyres is offered in, each with its line on each tyre. */
const sharedGrades = (tyres: OfferedFinding[]) =>
  tiers.flatMap((tier) => {
    const placed = tyres.flatMap(({ itemId, lines }) => {
      const line = linesOffered({ lines }, 'choice').find(({ tyre }) => tyre?.tier === tier);
      return line ? { itemId, line } : [];
    });
    return placed.length === tyres.length ? { tier, placed } : [];
  });

/** The findings for which one grade can be chosen. One with other work that it needs keeps its own card. */
export function tyresToGroup(findings: OfferedFinding[]): OfferedFinding[] {
  const tyres = findings.filter(
    (finding) =>
      linesOffered(finding, 'needed').length === 0 &&
      linesOffered(finding, 'choice').some(({ tyre }) => tyre),
  );
  return tyres.length > 1 && sharedGrades(tyres).length > 0 ? tyres : [];
}

function grades(tyres: OfferedFinding[], { dealership: { currency } }: PageView): Option[] {
  return sharedGrades(tyres).map(({ tier, placed }) => {
    const lines = placed.map(({ line }) => line);
    const prices = distinct(lines.map(({ priceTotal }) => toMinor(priceTotal)));
    const later = lines.filter(({ availability }) => availability === 'another_visit').length;
    return {
      name: tierWords[tier],
      detail: dotted(
        distinct(lines.map(({ tyre }) => tyre?.brand)).join(', '),
        prices
          .map(
            (price) =>
              `${lines.filter(({ priceTotal }) => toMinor(priceTotal) === price).length} × ${formatMoney(price, currency)}`,
          )
          .join(' + '),
        later === 0
          ? 'today'
          : later === lines.length
            ? 'needs another visit'
            : `${later} of them on another visit`,
      ),
      price: total(lines, ({ priceTotal }) => priceTotal),
      priceBefore: total(lines, ({ priceBefore, priceTotal }) => priceBefore ?? priceTotal),
      picks: picksOf(placed),
    };
  });
}

/** The same extra on several tyres is one tick. */
function extras(tyres: OfferedFinding[]): Option[] {
  const all = tyres.flatMap(({ itemId, lines }) =>
    linesOffered({ lines }, 'extra').map((line) => ({ itemId, line })),
  );
  return distinct(all.map(({ line }) => line.workKey ?? line.id)).map((key) => {
    const placed = all.filter(({ line }) => (line.workKey ?? line.id) === key);
    const charged = chargedLines(placed);
    return {
      name: placed[0]?.line.name ?? '',
      detail: placed.length === 1 ? '' : charged.length === 1 ? 'Charged once' : `On ${placed.length} tyres`,
      price: total(charged, ({ priceTotal }) => priceTotal),
      priceBefore: total(charged, ({ priceBefore, priceTotal }) => priceBefore ?? priceTotal),
      picks: picksOf(placed),
    };
  });
}

const chargedLines = (placed: Placed[]) =>
  quotedFrom(placed.map(({ itemId, line }) => ({ itemId, lines: [line] }))).lines.flatMap(({ line, free }) =>
    free ? [] : line,
  );

/** Worn tyres share a card, where a grade is chosen once. Each can still be decided by itself. */
export function tyresCard(tyres: OfferedFinding[], view: PageView, photo: Photo): SafeHtml {
  const itemIds = tyres.map(({ itemId }) => itemId);
  const options = { choices: grades(tyres, view), extras: extras(tyres) };
  const sizes = distinct(tyres.flatMap(({ lines }) => lines.flatMap(({ tyre }) => tyre?.size ?? [])));
  const isAlike =
    itemIds.every((itemId) => !view.choices[itemId]) ||
    allDecided(view.choices, itemIds, 'declined') ||
    options.choices.some(({ picks }) => isPicked(view.choices, CHOICE, picks));
  const status = tyres.some((tyre) => tyre.status === 'urgent') ? 'urgent' : 'recommended';
  const title = `${tyres.length} tyres`;
  return html`<section class="card finding ${status}" id="tyres">
    <div>
      <h2>${title}</h2>
      <small>${sizes.join(' and ')}</small>
    </div>
    ${tyres.map(
      (tyre) =>
        html`<div class="part" id="item-${tyre.itemId}">
          <div class="row">
            <h3>${tyre.label}</h3>
            ${statusBadge(tyre)}
          </div>
          ${changeMark(tyre, view.changes)}${evidence(tyre, photo)}
        </div>`,
    )}
    ${decisionForm(title, itemIds, options, view)}
    <details class="each" ${isAlike ? null : 'open'}>
      <summary>Decide each tyre${icons.chevron}</summary>
      ${tyres.map(
        (tyre) =>
          html`<div class="part" role="group" aria-label="${tyre.label}">
            <h3>${tyre.label}</h3>
            ${decisionForm(tyre.label, [tyre.itemId], optionsOf(tyre, view), view)}
          </div>`,
      )}
    </details>
    ${questionsAbout(itemIds, view)}
  </section>`;
}
