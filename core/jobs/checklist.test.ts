import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completionBlock, percentDone, templateFor } from './checklist';

const steps = fc.array(
  fc.record({ key: fc.uuid(), label: fc.string(), mandatory: fc.boolean(), done: fc.boolean() }),
  { maxLength: 200 },
);

test('a job can be completed exactly when it is off the clock and no mandatory item is open', () => {
  fc.assert(
    fc.property(steps, fc.constantFrom('allocated', 'in_progress', 'paused'), (items, status) => {
      const free = status !== 'in_progress' && items.every((item) => item.done || !item.mandatory);
      expect(completionBlock({ status }, items) === undefined).toBe(free);
    }),
    { seed: 4 },
  );
});

test('199 of 200 items is 99%, not 100%', () => {
  expect(percentDone(Array.from({ length: 200 }, (_, n) => ({ done: n > 0 })))).toBe(99);
});

test('the chosen template wins over that of the job type, whose letter case does not matter', () => {
  const templates = [
    { id: 'a', jobTypes: ['service'] },
    { id: 'b', jobTypes: [] },
  ];
  expect(templateFor({ jobType: 'Service', checklistTemplateId: null }, templates).id).toBe('a');
  expect(templateFor({ jobType: 'service', checklistTemplateId: 'b' }, templates).id).toBe('b');
  expect(templateFor({ jobType: 'valet', checklistTemplateId: null }, templates)).toBeUndefined();
});
