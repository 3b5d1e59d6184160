import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readContact } from '../people/contact';
import { gaugeLayout, limitSentence } from '../vhc/gauge';
import { toDecimal } from '../quote/money';
import { priceDecisions, quotedFrom } from '../quote/pricing';
import { aLine } from '../testing/vhc';
import { buildOffer, hasLostWork, headline, revisionOf } from './offer';
import { quotedTotals } from '../vhc/findings';

const seeded = { seed: 5, numRuns: 200 };

const line = (id, price = 18_900) =>
  aLine({
    id,
    workKey: id,
    name: `Work ${id}`,
    priceTotal: toDecimal(price),
    vat: toDecimal(Math.round(price / 6)),
    labourMinutes: 48,
    needsParts: true,
  });

const item = (id, status, quoteLines = [], rest = {}) => ({
  id,
  label: `Item ${id}`,
  status,
  note: null,
  value: null,
  unit: null,
  gauge: null,
  photoIds: [],
  quoteLines,
  ...rest,
});

const confirmed = (offer, decide) => ({
  state: 'confirmed',
  findings: offer.findings.map((finding, index) => ({ ...finding, decision: decide(index) })),
});

const anyItems = fc
  .array(
    fc.tuple(
      fc.constantFrom('ok', 'recommended', 'urgent', 'not_checked'),
      fc.array(fc.nat(500_000), { maxLength: 3 }),
    ),
    { minLength: 1, maxLength: 12 },
  )
  .map((rows) =>
    rows.map(([status, prices], index) =>
      item(
        `${index}`,
        status,
        prices.map((price, place) => line(`${index}.${place}`, price)),
      ),
    ),
  );

describe('an offer', () => {
  test('shows every item once, urgent work first, at the total that the technician saw', () => {
    fc.assert(
      fc.property(anyItems, (items) => {
        const offer = buildOffer(items, []);
        const statuses = offer.findings.map((finding) => finding.status);
        expect(statuses).toEqual(statuses.toSorted().toReversed());
        expect(offer.findings.length + offer.ok.length + offer.notChecked.length).toBe(items.length);
        expect(quotedFrom(offer.findings).total).toBe(quotedTotals(items).total);
        expect(priceDecisions(offer.findings, {}).total).toBe(0);
      }),
      seeded,
    );
  });

  test('never offers an approved line again, and is empty until something new is found', () => {
    fc.assert(
      fc.property(anyItems, fc.func(fc.constantFrom('approved', 'declined')), (items, decide) => {
        const first = confirmed(buildOffer(items, []), decide);
        expect(buildOffer(items, [first]).findings).toEqual([]);

        const more = items.map((each) => ({
          ...each,
          quoteLines: [...each.quoteLines, line(`${each.id}+`)],
        }));
        const further = buildOffer(more, [first]);
        const approved = first.findings.filter((finding) => finding.decision === 'approved');
        expect(quotedFrom(further.findings).total + quotedFrom(approved).total).toBe(
          quotedTotals(more).total,
        );
      }),
      seeded,
    );
  });

  test('offers declined work again once it has become urgent', () => {
    const first = confirmed(buildOffer([item('a', 'recommended', [line('1')])], []), () => 'declined');
    expect(buildOffer([item('a', 'urgent', [line('1')])], [first]).findings).toHaveLength(1);
  });

  test('has a revision that follows what is shown and ignores order', () => {
    const revision = (items) => revisionOf(buildOffer(items, []));
    fc.assert(
      fc.property(anyItems, (items) => {
        const reversed = items
          .toReversed()
          .map((each) => ({ ...each, quoteLines: each.quoteLines.toReversed() }));
        expect(revision(reversed)).toBe(revision(items));
      }),
      seeded,
    );
    const versions = [
      item('a', 'urgent', [line('1')]),
      item('a', 'recommended', [line('1')]),
      item('a', 'urgent', [line('1', 18_901)]),
      item('a', 'urgent', [line('1')], { note: 'Worn' }),
      item('a', 'urgent', [line('1')], { value: 2 }),
      item('a', 'urgent', [line('1')], { photoIds: ['p'] }),
      item('a', 'ok'),
      item('a', 'not_checked'),
    ];
    expect(new Set(versions.map((each) => revision([each]))).size).toBe(versions.length);
  });

  test('has lost work when a line is removed or its item turns OK, and not when work is added', () => {
    const { findings } = buildOffer([item('a', 'urgent', [line('1')])], []);
    const lost = (now) => hasLostWork(findings, buildOffer([now], []));
    expect(lost(item('a', 'urgent'))).toBe(true);
    expect(lost(item('a', 'ok', [line('1')]))).toBe(true);
    expect(lost(item('a', 'urgent', [line('1'), line('2')]))).toBe(false);
  });

  test.each([
    [[item('a', 'urgent', [line('1')]), item('b', 'urgent')], 'Sam', 'Sam, 1 thing needs your decision'],
    [[item('a', 'urgent'), item('b', 'recommended')], 'Sam', 'Sam, we have advice on 2 things'],
    [[item('a', 'ok')], '', 'Everything we checked is OK'],
    [[item('a', 'ok'), item('b', 'not_checked')], 'Sam', 'Sam, everything we could check is OK'],
  ])('has a headline that fits: %#', (items, name, expected) => {
    expect(headline(buildOffer(items, []), name)).toBe(expected);
  });
});

test('calls only the tread limit legal, and keeps the marker on the bar', () => {
  const measured = (gauge) =>
    buildOffer([item('a', 'urgent', [], { value: 1, unit: 'mm', gauge })], []).findings[0].measurement;
  const tyre = measured({ urgentBelow: 1.6, recommendedBelow: 3, threeReadings: true });
  expect(limitSentence(tyre)).toBe('This is below the legal limit of 1.6\u00a0mm.');
  expect(limitSentence(measured({ urgentBelow: 2, recommendedBelow: 3, threeReadings: true }))).toBe(
    'Below 2.0\u00a0mm is urgent.',
  );
  expect(gaugeLayout(9, tyre.limits)).toEqual({ urgentEnd: 27, recommendedEnd: 50, marker: 99 });
});

test.each([
  ['Sam@Example.com', 'sam@example.com', null],
  ['07700 900123', null, '07700900123'],
  ['+44 (0)7700 900123', null, '+447700900123'],
  [
    'Home: (01632) 960001 / Mob: 07700-900123; sam1234567@example.com',
    'sam1234567@example.com',
    '07700900123',
  ],
  ['Sam <sam@example.com>', 'sam@example.com', null],
  ['at reception', null, null],
])('reads the contact %s', (contact, email, phone) => {
  expect(readContact(contact)).toEqual({ email, phone });
});
