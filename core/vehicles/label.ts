import { spacePlate } from './plate';
import { SHORT_VIN_LENGTH } from './vin';

export interface VehicleIdentity {
  registration: string;
  vin?: string | null;
}

/** What a vehicle is called wherever its plate would be shown. */
export const vehicleLabel = ({ registration, vin }: VehicleIdentity): string =>
  spacePlate(registration) || vin?.slice(-SHORT_VIN_LENGTH) || 'No plate';

type Described = Pick<VehicleIdentity, 'registration'> & { make: string; model: string };

export const makeAndModel = ({ make, model }: Omit<Described, 'registration'>): string =>
  `${make} ${model}`.trim();

/** A customer does not know their car by its VIN. */
export const nameForCustomer = (vehicle: Described): string =>
  spacePlate(vehicle.registration) || `your ${makeAndModel(vehicle) || 'vehicle'}`;
