import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyWork, decideBy } from '../testing/quotes';
import { aLine } from '../testing/vhc';
import { newLine, priceWork } from './lines';
import { covers } from './overlap';
import { priceDecisions, quotedFrom } from './pricing';

const rules = { vatPercent: 20, pricesIncludeVat: true };

const anyDecided = fc
  .array(fc.tuple(fc.array(anyWork, { minLength: 1, maxLength: 4 }), fc.nat(999)), { maxLength: 6 })
  .map((rows) => {
    const findings = rows.map(([works], place) => ({
      itemId: `${place}`,
      lines: works.map((work, index) =>
        newLine(
          { ...work, id: `${place}.${index}`, vhcItemId: `${place}` },
          { ...priceWork(work, work.price, rules), ...work },
        ),
      ),
    }));
    return {
      findings,
      decisions: Object.fromEntries(
        findings.map(({ itemId, lines }, place) => [itemId, decideBy(lines, rows[place][1])]),
      ),
    };
  });

test('no work is charged twice, and none is free unless other work pays for it', () => {
  fc.assert(
    fc.property(anyDecided, ({ findings, decisions }) => {
      const { lines } = priceDecisions(findings, decisions);
      const charged = lines.filter(({ free }) => !free).map(({ line }) => line);
      for (const one of charged) expect(charged.filter((other) => covers(one, other))).toEqual([one]);
      for (const { line, coveredBy } of lines.filter((taken) => taken.coveredBy)) {
        const payer = lines.find((taken) => taken.line === coveredBy);
        expect(payer.coveredBy).toBeNull();
        if (line.availability === 'today') expect(payer.free).toBeNull();
      }
    }),
    { seed: 18, numRuns: 500 },
  );
});

test('the same decisions cost the same, whichever report they were made on', () => {
  fc.assert(
    fc.property(anyDecided, fc.nat(6), ({ findings, decisions }, split) => {
      const earlier = findings.slice(split).map((finding) => {
        const { decision, lineIds = [] } = decisions[finding.itemId];
        return { ...finding, decision, takenLineIds: lineIds };
      });
      const { visit, total, credit } = priceDecisions(findings.slice(0, split), decisions, earlier);
      expect(visit.total).toBe(priceDecisions(findings, decisions).total);
      expect(priceDecisions(earlier, decisions).total - credit.total + total).toBe(visit.total);
    }),
    { seed: 18, numRuns: 500 },
  );
});

test('"from" takes a dearer choice where it includes other work', () => {
  const choice = (id, priceTotal, rest) =>
    aLine({ id, workKey: id, priceTotal, offeredAs: 'choice', ...rest });
  const findings = [
    { itemId: 'pads', lines: [aLine()] },
    { itemId: 'discs', lines: [choice('discs', '250.00'), choice('both', '389.00', { includes: ['pads'] })] },
  ];
  expect(quotedFrom(findings)).toMatchObject({ total: 38900, from: true });
});
