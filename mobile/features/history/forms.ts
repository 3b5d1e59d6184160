import type { Vehicle } from '@workshop/core/api/jobs';
import { mileage, vehicleDetails } from '@workshop/core/api/vehicles';
import { briefDay } from '@workshop/core/report/words';
import { readWrittenDay } from '@workshop/core/time/written-day';
import { z } from 'zod';

const { make, model, colour, year, fuelType } = vehicleDetails.shape;

const typed = z.string().trim();
const orNull = typed.transform((text) => text || null);
const wholeNumber = (text: string) =>
  /^(\d+|\d{1,3}([,. ]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;

export const mileageForm = z.object({ mileage: typed.transform(wholeNumber).pipe(mileage) });

export const detailsForm = z.object({
  make,
  model,
  colour: orNull.pipe(colour),
  year: typed.transform((text) => (text ? wholeNumber(text) : null)).pipe(year),
  fuelType: orNull.pipe(fuelType),
  motExpiry: typed
    .refine((text) => !text || readWrittenDay(text), 'Enter a date, such as 14/03/2027')
    .transform(readWrittenDay),
});

export type ShownVehicle = Omit<Vehicle, 'id'>;

export const detailsAsTyped = (vehicle: ShownVehicle): z.input<typeof detailsForm> => ({
  make: vehicle.make,
  model: vehicle.model,
  colour: vehicle.colour ?? '',
  year: String(vehicle.year ?? ''),
  fuelType: vehicle.fuelType ?? '',
  motExpiry: vehicle.motExpiry ? briefDay(vehicle.motExpiry) : '',
});

export const detailLabels = {
  make: 'Make',
  model: 'Model',
  colour: 'Colour',
  year: 'Year',
  fuelType: 'Fuel',
  motExpiry: 'MOT expiry',
} as const;

export const detailNames = Object.keys(detailLabels) as (keyof typeof detailLabels)[];

export const inMiles = (miles: number) => `${miles.toLocaleString('en-GB')} miles`;
