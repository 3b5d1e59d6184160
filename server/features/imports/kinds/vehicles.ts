import type { Work } from '../../../platform/work';
import type { Sighting } from '../../vehicles/identity';
import { saveVehicles } from '../../vehicles/save';
import type { Entry, Kind, Row } from '../kind';
import { recall } from '../memory';
import { onlyChanged } from './bulk';
import { registrationField, unnamedVehicle, vehicleFields } from './common-fields';

const fields = { registration: { ...registrationField, required: true as const }, ...vehicleFields };

type Values = Row<typeof fields>;

/** A row that gains a VIN was remembered by its plate. What it said then is still no change. */
async function withoutRepeats(work: Work, entries: Entry<Values>[]): Promise<Partial<Values>[]> {
  const plateOf = ({ changed }: Entry<Values>) => (changed.vin && changed.registration) || '';
  const plates = entries.map(plateOf).filter(Boolean);
  const byPlate =
    plates.length > 0 ? await recall<Record<string, unknown>>(work, 'vehicles', plates) : undefined;
  return entries.map((entry) => {
    const last = byPlate?.get(plateOf(entry));
    if (!last) return entry.changed;
    const news = Object.entries(entry.changed).filter(
      ([name, value]) => name === 'registration' || value !== last[name],
    );
    return Object.fromEntries(news);
  });
}

async function save(work: Work, entries: Entry<Values>[]) {
  const news = await withoutRepeats(work, entries);
  const sightings = entries.map(({ stated }, at): Sighting => {
    const identity = stated.vin ? { vin: stated.vin } : { registration: stated.registration };
    return { ...news[at], ...identity, ifNew: stated };
  });
  return (await saveVehicles(work, sightings)).map(({ outcome }) => outcome);
}

export const vehicles: Kind<typeof fields, Values> = {
  fields,
  batchRows: 250,
  sortBy: 'registration',
  begin() {
    const vinsByPlate = new Map<string, string>();
    return {
      identify(values, note) {
        const { registration, vin } = values;
        if (!vin) return registration ? { key: registration, values } : unnamedVehicle;
        if (registration && (vinsByPlate.get(registration) ?? vin) !== vin) {
          note('registration', 'Another row gives this registration to a different VIN, so it was not read.');
          return { key: vin, values: { ...values, registration: undefined } };
        }
        if (registration) vinsByPlate.set(registration, vin);
        return { key: vin, values };
      },
      save: onlyChanged(save),
    };
  },
};
