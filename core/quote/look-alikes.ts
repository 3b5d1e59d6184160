import type { LineChanges } from '../api/vhc';
import type { QuoteLine, Vhc, VhcItem } from '../api/vhc-records';
import { buildOffer } from '../report/offer';
import { offeredLines } from '../vhc/findings';
import { covers } from './overlap';
import { unitPriceOf } from './pricing';
import { areApart, joiningWords, placeWords, termsOf, usualTerms } from './work-words';

interface Placed {
  item: VhcItem;
  line: QuoteLine;
}

/** Work that would be charged twice if its names mean what they seem to. */
export interface LookAlike {
  key: string;
  /** The work that is paid for. */
  wider: string;
  /** The work that it seems to include, or null where the same work is quoted again. */
  narrower: string | null;
  labels: string[];
  /** What makes it be charged once. A line with no changes is removed, as approved work does it already. */
  remedy: (Placed & { changes: LineChanges | null })[];
}

const saysNothing = new Set([
  ...joiningWords,
  ...placeWords,
  ...termsOf('fitted fit supply supplied replace replacement renew change new kit pair set'),
]);

/** Parts that a car has several of, so that two findings may well need one each. */
const oneOfSeveral =
  /\b(tyre|\d{3} \d\d ?z?r? ?\d\d|puncture|valve|balanc\w+|bearing|spring|bulb|caliper|pipe|hose|link|arm|bush|joint|boot|rod|absorber|alloy)\b/;
const forTheWholeCar = /\b(alignment|rotation|pair|set|four|all)\b/;

function describe({ item, line }: Placed) {
  const terms = usualTerms(line.name);
  const name = terms.join(' ');
  // "Pads and discs" leaves "brake" unsaid.
  const implied = /\b(pad|disc)\b/.test(name) ? 'brake' : null;
  const ownPlace = terms.filter((term) => placeWords.includes(term));
  return {
    item,
    line,
    words: terms.filter((term) => !saysNothing.has(term) && term !== implied),
    ownPlace,
    place: ownPlace.length > 0 ? ownPlace : termsOf(item.label),
    isAxleWork: implied !== null || /\bpair\b/.test(name),
    repeats: line.tyre !== null || (oneOfSeveral.test(name) && !forTheWholeCar.test(name)),
  };
}
type Described = ReturnType<typeof describe>;

const endIn = (place: string[]) => place.filter((term) => term === 'front' || term === 'rear');

function seemsToCover(wider: Described, narrower: Described): boolean {
  const [one, other] = [wider.line, narrower.line];
  if (covers(one, other) || covers(other, one) || unitPriceOf(one) < unitPriceOf(other)) return false;
  if (one.decision === 'approved' && other.decision === 'approved') return false;
  const separate =
    wider.item === narrower.item
      ? one.offeredAs === 'choice' && other.offeredAs === 'choice'
      : narrower.repeats || (narrower.isAxleWork && areApart(endIn(wider.place), endIn(narrower.place)));
  if (separate || areApart(wider.ownPlace, narrower.ownPlace)) return false;
  return narrower.words.length > 0 && narrower.words.every((word) => wider.words.includes(word));
}

function remedyFor(wider: Placed, narrower: Placed): LookAlike['remedy'][number] {
  const { item, line } = wider.line.decision === 'approved' ? narrower : wider;
  if (wider.line.workKey === narrower.line.workKey) return { item, line, changes: { oncePerJob: true } };
  if (line === narrower.line) return { item, line, changes: null };
  return { item, line, changes: { includes: line.includes.concat(narrower.line.workKey ?? []) } };
}

/** Among the work that is about to be offered and the work already approved, what the menu does not say overlaps. */
export function lookAlikes({ items, reports }: Pick<Vhc, 'items' | 'reports'>): LookAlike[] {
  const offered = new Set(
    buildOffer(items, reports).findings.flatMap(({ lines }) => lines.map(({ id }) => id)),
  );
  const quoted = items.flatMap((item) => offeredLines(item).map((line) => ({ item, line })));
  // Of two equals, the one that can still be changed is taken for the wider.
  const lines = [
    ...quoted.filter(({ line }) => offered.has(line.id)),
    ...quoted.filter(({ line }) => line.decision === 'approved'),
  ].map(describe);

  const found = new Map<string, LookAlike>();
  for (const wider of lines) {
    for (const narrower of lines.filter((other) => seemsToCover(wider, other))) {
      const [one, other] = [wider.line.workKey, narrower.line.workKey];
      if (other === null || (one !== other && found.has(`${other} ${one}`))) continue;
      const key = `${one} ${other}`;
      const { labels = [], remedy = [] } = found.get(key) ?? {};
      const step = remedyFor(wider, narrower);
      found.set(key, {
        key,
        wider: wider.line.name,
        narrower: wider.line.name === narrower.line.name ? null : narrower.line.name,
        labels: [...new Set([...labels, wider.item.label, narrower.item.label])],
        remedy: [...remedy.filter(({ line }) => line !== step.line), step],
      });
    }
  }
  return [...found.values()];
}
