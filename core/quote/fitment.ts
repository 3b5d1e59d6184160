import type { Vehicle } from '../api/jobs';
import type { MenuItem } from '../api/menu';
import { knownFuel } from '../vehicles/fuel';
import { allIncluded } from './included';
import { wordsOf } from './work-words';

type Fitment = Pick<MenuItem, 'makes' | 'models'> & Partial<Pick<MenuItem, 'fuels'>>;
type Fitted = Pick<Vehicle, 'make'> & Partial<Pick<Vehicle, 'model' | 'fuelType'>>;

const makeAliases = new Map([
  ['vw', 'volkswagen'],
  ['mercedes', 'mercedesbenz'],
]);

function makeKey(make: string): string {
  const key = wordsOf(make).join('');
  return makeAliases.get(key) ?? key;
}

/** "Focus" covers "Focus ST-Line", and "CHR" covers "C-HR", but "C3" does not cover "C30". */
function coversModel(named: string, model: string): boolean {
  const wanted = wordsOf(named).join('');
  return wordsOf(model).some((_, last, words) => words.slice(0, last + 1).join('') === wanted);
}

/** An item that names no makes fits them all, and likewise for models and fuels. What is not known of the vehicle rules nothing out. */
export function fitsVehicle(vehicle: Fitted): (item: Fitment) => boolean {
  const make = makeKey(vehicle.make);
  const { model } = vehicle;
  const fuel = knownFuel(vehicle.fuelType ?? '');
  const isMake = remembered((named) => makeKey(named) === make);
  const isModel = remembered((named) => model === undefined || coversModel(named, model));
  return ({ makes, models, fuels = [] }) =>
    (makes.length === 0 || makes.some(isMake)) &&
    (models.length === 0 || models.some(isModel)) &&
    (fuels.length === 0 || !fuel || fuels.includes(fuel));
}

/** A large menu repeats a few dozen makes and models thousands of times. */
function remembered(test: (named: string) => boolean) {
  const answers = new Map<string, boolean>();
  return (named: string) => {
    const answer = answers.get(named) ?? test(named);
    answers.set(named, answer);
    return answer;
  };
}

/** What can be quoted for a vehicle. Each item names all that it includes, however indirectly. */
export function menuFor(vehicle: Fitted, menu: readonly MenuItem[]): MenuItem[] {
  const fits = fitsVehicle(vehicle);
  const includes = new Map(
    menu.filter((item) => item.includes.length > 0).map((item) => [item.id, item.includes]),
  );
  return menu
    .filter((item) => item.active && fits(item))
    .map((item) =>
      includes.has(item.id) ? { ...item, includes: allIncluded(item.includes, includes) } : item,
    );
}

const engineWork =
  /\b(oil (and|&|\+) filter|oil (change|service|filter|top)|engine|(timing|cam|drive|fan|aux\w*) ?(belt|chain)|(spark|glow) plug|fuel|exhaust|silencer|catalytic|dpf|egr|adblue|clutch|turbo|alternator|starter motor)/i;

/** Where the menu does not say, an item's name shows whether it needs an engine. That is a guess, so it refuses nothing. */
export function unlikelyFor({
  fuelType,
}: Pick<Vehicle, 'fuelType'>): (item: Pick<MenuItem, 'name' | 'fuels'>) => boolean {
  const electric = knownFuel(fuelType ?? '') === 'electric';
  return ({ name, fuels }) => electric && fuels.length === 0 && engineWork.test(name);
}
