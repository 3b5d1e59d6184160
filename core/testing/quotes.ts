import fc from 'fast-check';

const WORK = ['pads', 'discs', 'hub', 'alignment', 'tyre'];

/** One unit of work, drawn from so few kinds that lines often repeat or include one another, even in circles. */
export const anyWork = fc
  .record({
    workKey: fc.constantFrom(...WORK),
    price: fc.integer({ min: 100, max: 50_000 }),
    labourMinutes: fc.nat(120),
    needsParts: fc.boolean(),
    qty: fc.integer({ min: 1, max: 4 }),
    offeredAs: fc.constantFrom('needed', 'choice', 'choice', 'extra'),
    includes: fc.subarray(WORK, { maxLength: 1 }),
    availability: fc.constantFrom('today', 'today', 'today', 'another_visit'),
    discount: fc.option(
      fc.record({ percent: fc.integer({ min: 1, max: 100 }), reason: fc.constant('Goodwill') }),
      { nil: undefined, freq: 2 },
    ),
  })
  .map((work) => {
    const oncePerJob = work.workKey === 'alignment';
    return { ...work, name: work.workKey, oncePerJob, qty: oncePerJob ? 1 : work.qty };
  });

/** Decides a finding from a number, so that a shrunk case stays valid. */
export function decideBy(lines: readonly { id: string; offeredAs: string }[], dice: number) {
  const choices = lines.filter(({ offeredAs }) => offeredAs === 'choice');
  const extras = lines.filter(({ offeredAs }, index) => offeredAs === 'extra' && (dice >> (index + 2)) % 2);
  const lineIds = [choices[dice % (choices.length || 1)] ?? [], extras].flat().map(({ id }) => id);
  const takesAny = lineIds.length > 0 || lines.some(({ offeredAs }) => offeredAs === 'needed');
  return takesAny && dice % 5 !== 4
    ? { decision: 'approved' as const, lineIds }
    : { decision: 'declined' as const };
}
