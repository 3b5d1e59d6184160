import { randomUUID } from 'node:crypto';
import type { Vehicle } from '@workshop/core/api/jobs';
import { plateOf } from '@workshop/core/vehicles/registration';
import { vinOf } from '@workshop/core/vehicles/vin';
import type { FormerPlate, VehicleRow } from '../../platform/tables/jobs';

/** A vehicle as a form or a row of a file names it. What is left out is not being changed. */
export interface Sighting extends GivenDetails {
  registration?: string | null;
  vin?: string | null;
  /** The vehicle that the job has now. */
  currentId?: string;
  /** The day of a past visit, whose plate may have changed since and whose details only fill gaps. */
  seenOn?: string;
  /** Further details, for a vehicle that has to be added. */
  ifNew?: GivenDetails;
}

const NO_DETAILS = {
  make: '',
  model: '',
  colour: null,
  year: null,
  fuelType: null,
  motExpiry: null,
  mileage: null,
};
type Details = Pick<Vehicle, keyof typeof NO_DETAILS>;
/** Null clears a detail. */
type GivenDetails = { [Name in keyof Details]?: Details[Name] | null };
const DETAILS = Object.keys(NO_DETAILS) as (keyof Details)[];

function copyDetails(vehicle: VehicleRow, from: GivenDetails, which: 'all' | 'unknown') {
  for (const name of DETAILS) {
    if (from[name] === undefined || (which === 'unknown' && vehicle[name] !== NO_DETAILS[name])) continue;
    (vehicle as Record<typeof name, unknown>)[name] = from[name] ?? NO_DETAILS[name];
  }
  return vehicle;
}

/** A plate from the planner or a person is the present one. One from history gives way to a later visit's. */
const outdates = (seenOn: string | undefined, { registration, plateSeenOn }: VehicleRow) =>
  !seenOn || (plateSeenOn === null ? !registration : plateSeenOn < seenOn);

/**
 * The rule for which vehicle is which: its VIN where known, else its plate, else the job that it came with.
 * It works on the few stored vehicles that some sightings could mean, and notes what must be written.
 */
export class Identities {
  readonly vehicles = new Map<string, VehicleRow>();
  /** The vehicles that turned out to be another one, each with the id of that one. */
  readonly merged = new Map<string, string>();
  readonly platesGivenUp: FormerPlate[] = [];
  private readonly byPlate = new Map<string, VehicleRow>();
  private readonly byVin = new Map<string | null, VehicleRow>();

  constructor(
    private readonly dealershipId: string,
    private readonly today: string,
    stored: VehicleRow[],
    private readonly formerPlates: FormerPlate[],
  ) {
    for (const row of stored) this.keep({ ...row });
  }

  /** Follows any merges to the vehicle that now stands for this id. */
  get(id: string): VehicleRow {
    const vehicle = this.vehicles.get(id);
    if (vehicle) return vehicle;
    const into = this.merged.get(id);
    if (!into) throw new Error('A vehicle is missing from the register');
    return this.get(into);
  }

  record(sighting: Sighting): VehicleRow {
    return copyDetails(this.identify(sighting), sighting, sighting.seenOn ? 'unknown' : 'all');
  }

  private identify({ registration, vin: typedVin, currentId, seenOn, ifNew = {} }: Sighting): VehicleRow {
    const current = currentId ? this.get(currentId) : undefined;
    let plate = plateOf(registration ?? '');
    let vin = vinOf(typedVin ?? '');
    const statesVin = typeof typedVin === 'string';
    if (current && !vin && !plate) {
      const deniesItsName = current.vin ? statesVin : Boolean(current.registration);
      if (registration === undefined || !deniesItsName) return current;
    }
    // A job whose car lacks a plate or a VIN is being told it, and is not being given another car.
    if (current && !current.vin && registration === undefined) plate = current.registration;
    if (current && !current.registration && !statesVin && !this.byPlate.get(plate)?.vin) {
      vin = current.vin;
    }

    const found = vin ? this.withVin(vin, plate, seenOn) : this.withPlate(plate, seenOn);
    const wasNameless = current && !current.registration && !current.vin;
    const [first = this.blank(ifNew), ...others] = wasNameless ? [...found, current] : found;
    const vehicle = this.unite([first, ...others], current);
    vehicle.vin ??= vin;
    this.keep(vehicle);
    if (plate && (vin || found.length === 0 || !seenOn)) this.givePlate(vehicle, plate, seenOn);
    return vehicle;
  }

  /** A vehicle known only by this plate is the same car, unless the VIN is known to have a later plate. */
  private withVin(vin: string, plate: string, seenOn?: string): VehicleRow[] {
    const [named, holder] = [this.byVin.get(vin), this.byPlate.get(plate)];
    const isSame = holder && !holder.vin && (!named || outdates(seenOn, named));
    return [named ?? [], isSame ? holder : []].flat();
  }

  /** A past visit belongs to the car that had the plate on its day. */
  private withPlate(plate: string, seenOn?: string): VehicleRow[] {
    const holder = this.byPlate.get(plate);
    const [former] = [...this.formerPlates, ...this.platesGivenUp]
      .filter(({ registration, until }) => seenOn && registration === plate && seenOn < until)
      .sort((a, b) => a.until.localeCompare(b.until));
    return [former ? this.get(former.vehicleId) : (holder ?? [])].flat();
  }

  /** Makes one vehicle of any number. The job's own survives, so that its customer's link does. */
  unite(same: [VehicleRow, ...VehicleRow[]], current?: VehicleRow): VehicleRow {
    const [first, ...others] = same;
    if (others.length === 0) return first;
    const survivor = same.find((vehicle) => vehicle === current) ?? first;
    const whole = { ...first, id: survivor.id };
    for (const other of others) {
      copyDetails(whole, other, 'unknown');
      if (other.mileage !== null) whole.mileage = Math.max(other.mileage, whole.mileage ?? 0);
      whole.vin ??= other.vin;
      if (!whole.registration) {
        Object.assign(whole, { registration: other.registration, plateSeenOn: other.plateSeenOn });
      }
    }
    for (const vehicle of same) {
      this.byPlate.delete(vehicle.registration);
      if (vehicle === survivor) continue;
      this.vehicles.delete(vehicle.id);
      this.merged.set(vehicle.id, survivor.id);
    }
    this.keep(Object.assign(survivor, whole));
    return survivor;
  }

  givePlate(vehicle: VehicleRow, plate: string, seenOn?: string) {
    const holder = this.byPlate.get(plate);
    if (!outdates(seenOn, vehicle) || (holder && !outdates(seenOn, holder))) return;
    if (holder !== vehicle) for (const each of [vehicle, holder ?? []].flat()) this.takePlate(each, seenOn);
    this.keep(Object.assign(vehicle, { registration: plate, plateSeenOn: seenOn ?? null }));
  }

  private takePlate(vehicle: VehicleRow, until = this.today) {
    const { id: vehicleId, dealershipId, registration } = vehicle;
    if (!registration) return;
    this.platesGivenUp.push({ dealershipId, registration, vehicleId, until });
    this.byPlate.delete(registration);
    Object.assign(vehicle, { registration: '', plateSeenOn: until });
  }

  private keep(vehicle: VehicleRow) {
    this.vehicles.set(vehicle.id, vehicle);
    if (vehicle.registration) this.byPlate.set(vehicle.registration, vehicle);
    if (vehicle.vin) this.byVin.set(vehicle.vin, vehicle);
  }

  private blank(details: GivenDetails): VehicleRow {
    const { dealershipId } = this;
    const vehicle = {
      id: randomUUID(),
      dealershipId,
      registration: '',
      vin: null,
      plateSeenOn: null,
      ...NO_DETAILS,
    };
    return copyDetails(vehicle, details, 'all');
  }
}
