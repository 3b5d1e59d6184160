import type { Gauge } from '../api/vhc-records';
import type { Fuel, TemplateItem, VhcTemplate } from '../api/vhc-template';

const tread: Gauge = { unit: 'mm', urgentBelow: 1.6, recommendedBelow: 3, max: 20, threeReadings: true };
const pad: Gauge = { unit: 'mm', urgentBelow: 3, recommendedBelow: 5, max: 20, threeReadings: false };
const withEngine: Fuel[] = ['petrol', 'diesel', 'hybrid'];

type Check = Omit<TemplateItem, 'group'>;

const check = (
  label: string,
  workKeywords: string[],
  readyNotes: string[],
  { gauge = null, fuels = [] }: Partial<Check> = {},
): Check => ({
  key: label.toLowerCase().replace(/\W+/g, '-'),
  label,
  gauge,
  fuels,
  readyNotes,
  workKeywords,
});

const group = (name: string, checks: Check[]) => checks.map((each) => ({ ...each, group: name }));

const tyre = (position: string) =>
  check(
    `${position} tyre`,
    ['tyre fitted', 'alignment', 'puncture', 'tyre'],
    [
      'The tread is close to the legal limit, so grip in the wet is reduced.',
      'The tread is below the legal limit. This tyre must be replaced.',
      'Worn on one edge, which points to the wheel alignment.',
      'There is a cut or bulge in the sidewall, so the tyre could fail.',
      'There is a nail or screw in the tread.',
    ],
    { gauge: tread },
  );

const brakes = (axle: 'Front' | 'Rear') => [
  check(
    `${axle} brake pads`,
    [`${axle} pads`, `${axle} shoes`, 'brake pads'],
    [
      'Worn close to the backing plate. Stopping distance will suffer.',
      'Getting low. Unlikely to last until the next service.',
      'Wearing unevenly from side to side.',
    ],
    { gauge: pad },
  ),
  check(
    `${axle} brake discs`,
    [`${axle} discs`, 'brake discs'],
    [
      'Worn to their minimum thickness.',
      'Badly rusted, so the pads cannot grip the whole surface.',
      'Warped, which causes a judder when braking.',
    ],
  ),
];

const bulbNotes = [
  'A bulb has failed. This would fail the MOT.',
  'The lens is cracked and is letting in water.',
];

/** Thirty items for a car with an engine. Notes are written for the customer to read. */
export const defaultVhcTemplate: VhcTemplate = {
  items: [
    ...group('Tyres', [
      ...['Nearside front', 'Offside front', 'Nearside rear', 'Offside rear'].map(tyre),
      check(
        'Spare wheel or repair kit',
        ['sealant', 'spare'],
        ['The sealant is out of date and may not work.', 'The spare tyre is not fit to use.'],
      ),
    ]),
    ...group('Brakes', [
      ...brakes('Front'),
      ...brakes('Rear'),
      check(
        'Parking brake',
        ['parking brake', 'handbrake'],
        ['It does not hold the car firmly on a slope.', 'It is sticking on, which wears the brakes.'],
      ),
    ]),
    ...group('Lights', [
      check(
        'Headlights',
        ['headlight', 'headlamp'],
        [...bulbNotes, 'The aim is wrong and may dazzle other drivers.'],
      ),
      check('Rear and brake lights', ['light bulb', 'bulb'], bulbNotes),
      check('Indicators and fog lights', ['indicator', 'light bulb', 'bulb'], bulbNotes),
    ]),
    ...group('Under the bonnet', [
      check(
        'Engine oil',
        ['oil filter', 'oil top', 'leak'],
        ['The level is low. Running it lower can damage the engine.', 'The oil is overdue for a change.'],
        { fuels: withEngine },
      ),
      check(
        'Coolant',
        ['coolant', 'antifreeze'],
        ['The level is low, which may mean a leak.', 'Too weak to protect against frost.'],
      ),
      check(
        'Brake fluid',
        ['brake fluid'],
        ['It has absorbed water, which weakens hard braking.', 'Due for its two-yearly change.'],
      ),
      check(
        '12-volt battery',
        ['battery'],
        ['It failed our test and may not start the car in cold weather.', 'It is starting to weaken.'],
      ),
      check(
        'Drive belts',
        ['drive belt', 'belt'],
        ['The belt is cracked and could snap.', 'The timing belt is due for a change by age or mileage.'],
        { fuels: withEngine },
      ),
      check(
        'Charging port and cable',
        ['charging'],
        ['The cable is damaged and is not safe to use.', 'The port flap does not seal.'],
        { fuels: ['electric'] },
      ),
    ]),
    ...group('Steering and suspension', [
      check(
        'Steering joints',
        ['track rod', 'ball joint', 'alignment'],
        [
          'A joint is worn, which makes the steering vague and wears the tyres.',
          'The car pulls to one side.',
        ],
      ),
      check(
        'Shock absorbers and springs',
        ['shock absorber', 'spring'],
        ['A shock absorber is leaking, which reduces grip.', 'A spring is broken. This would fail the MOT.'],
      ),
      check(
        'Bushes and wheel bearings',
        ['bearing', 'bush', 'link', 'suspension arm'],
        ['A rubber bush has split, which causes a knock.', 'A wheel bearing is noisy and will get worse.'],
      ),
    ]),
    ...group('Underside', [
      check(
        'Exhaust',
        ['exhaust'],
        ['It is leaking. This would fail the MOT.', 'Badly rusted, but not yet leaking.'],
        { fuels: withEngine },
      ),
      check(
        'Brake pipes and hoses',
        ['brake pipe', 'brake hose'],
        ['A pipe is badly rusted and could leak.', 'A rubber hose has started to crack.'],
      ),
      check(
        'Driveshafts and leaks',
        ['driveshaft', 'leak'],
        [
          'A rubber boot has split and is letting dirt into the joint.',
          'There is a leak that needs tracing.',
        ],
      ),
      check(
        'High-voltage cables and casing',
        ['high voltage'],
        ['The battery casing has been struck and needs a closer look.', 'A cable cover is damaged.'],
        { fuels: ['hybrid', 'electric'] },
      ),
    ]),
    ...group('Wipers and glass', [
      check(
        'Wiper blades and washers',
        ['wiper', 'washer'],
        ['The blades are split and smear the screen.', 'A washer jet is blocked.'],
      ),
      check('Mirrors', ['mirror'], ['The glass is cracked. This may fail the MOT.', 'A mirror is loose.']),
      check(
        'Windscreen',
        ['windscreen'],
        ['There is a chip that can be repaired before it spreads.', "There is a crack in the driver's view."],
      ),
    ]),
    ...group('Interior', [
      check(
        'Warning lights and horn',
        ['diagnostic', 'horn'],
        ['A warning light is on, and the fault needs reading.', 'The horn does not work.'],
      ),
      check('Seat belts', ['seat belt'], ['A belt is frayed.', 'A belt does not lock or pull back in.']),
      check(
        'Heating and air conditioning',
        ['air conditioning', 'air con', 'cabin filter', 'pollen filter'],
        ['The air conditioning is not blowing cold.', 'The cabin filter is clogged.'],
      ),
    ]),
  ],
};
