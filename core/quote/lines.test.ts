import { describe, expect, test } from 'vitest';
import { describeWork, priceMenuItem, replaceableLines } from './lines';
import { aLine, aMenuItem, anItem } from '../testing/vhc';
import { quotedTotals } from '../vhc/findings';

describe('a quote', () => {
  test('copies parts and labour as one price, with its VAT', () => {
    expect(priceMenuItem(aMenuItem(), { vatPercent: 20, pricesIncludeVat: true })).toMatchObject({
      name: 'Front brake pads, fitted',
      priceTotal: '189.00',
      vat: '31.50',
      labourMinutes: 48,
      needsParts: true,
    });
  });

  test('totals urgent and recommended work apart, without the lines of an item turned back to OK', () => {
    const items = [
      anItem({ status: 'urgent', quoteLines: [aLine(), aLine({ id: 'clip', priceTotal: '0.10' })] }),
      anItem({
        id: 'wheel',
        status: 'recommended',
        quoteLines: [aLine({ id: 'tyre', priceTotal: '118.50' })],
      }),
      anItem({ status: 'ok', quoteLines: [aLine()] }),
    ];
    expect(quotedTotals(items)).toEqual({ urgent: 18910, recommended: 11850, total: 30760, from: false });
  });

  test('never offers to replace approved work', () => {
    const item = anItem({ quoteLines: [aLine({ decision: 'approved' }), aLine({ id: 'open' })] });
    expect(replaceableLines(item).map(({ id }) => id)).toEqual(['open']);
  });

  test.each([
    [48, true, 'Adds 0.8 h · parts and labour'],
    [2, false, 'Adds 0.1 h · labour only'],
    [0, true, 'Parts only'],
  ])('describes %i minutes', (labourMinutes, needsParts, words) => {
    expect(describeWork({ labourMinutes, needsParts })).toBe(words);
  });
});
