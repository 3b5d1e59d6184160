import { z } from 'zod';
import { normaliseRegistration, plateOf } from '../vehicles/registration';
import { isVin, SHORTEST_VIN_SEARCH, VIN_LENGTH, vinOf } from '../vehicles/vin';
import { day, done, id, listLimit, text } from './fields';
import { jobLine, vehicle } from './jobs';
import { media } from './media';
import { controllers, roles, route, workshop } from './route';
import { customerDecision } from './vhc-records';

export const MAX_MILEAGE = 2_000_000;
export const YEARS = { min: 1885, max: 2100 };

const MILES = 'Enter whole miles, such as 48250';
export const mileage = z.int(MILES).min(0, MILES).max(MAX_MILEAGE, 'That is more than any odometer shows');
const YEAR = 'Enter a year, such as 2019';

/** As typed in a form, where it may be left blank. */
export const vin = text(40).refine((typed) => {
  const stored = vinOf(typed);
  return stored === null || isVin(stored);
}, `Enter all ${VIN_LENGTH} letters and digits, or leave it blank`);

export const vehicleDetails = z.object({
  make: text(60),
  model: text(100),
  colour: text(60).nullable(),
  year: z.int(YEAR).min(YEARS.min, YEAR).max(YEARS.max, YEAR).nullable(),
  fuelType: text(40).nullable(),
  motExpiry: day.nullable(),
});
export type VehicleDetails = z.infer<typeof vehicleDetails>;

const pastFinding = z.object({
  id,
  label: z.string(),
  status: z.enum(['urgent', 'recommended']),
  note: z.string().nullable(),
  value: z.number().nullable(),
  unit: z.string().nullable(),
  customerDecision,
});
export type PastFinding = z.infer<typeof pastFinding>;

const visit = z.object({
  jobId: id,
  /** Empty for imported history that came with no job number. */
  plannerRef: z.string(),
  date: day,
  mileage: z.number().nullable(),
  description: z.string(),
  finished: z.boolean(),
  lines: z
    .array(
      jobLine.pick({
        id: true,
        code: true,
        description: true,
        payType: true,
        workedSeconds: true,
        writeUp: true,
      }),
    )
    .default([]),
  approvedWork: z.array(z.string()),
  findings: z.array(pastFinding),
  /** Findings as the DMS worded them. */
  importedFindings: z.string(),
  documents: z.array(media),
});
export type Visit = z.infer<typeof visit>;

const vehicleQuery = z
  .object({
    registration: text(40),
    vin: text(40).describe(`The whole VIN, or at least its last ${SHORTEST_VIN_SEARCH} characters`),
    id,
  })
  .partial()
  .refine(({ registration, vin, id }) => normaliseRegistration([registration, vin, id].join('')), {
    path: ['registration'],
    message: 'Enter a registration or a VIN',
  });
export type VehicleQuery = z.infer<typeof vehicleQuery>;

export const VISITS_AT_FIRST = 100;
const visitLimit = { limit: listLimit(VISITS_AT_FIRST) };

export const MOST_VEHICLE_MATCHES = 20;

export const newPlate = z.object({
  registration: text(20).refine(plateOf, 'Enter the new registration'),
  ifTaken: z
    .enum(['join', 'move'])
    .optional()
    .describe(
      'Where another vehicle has the plate: `join` if it is the same car, or `move` to take the plate from it',
    ),
});

export const vehicleRoutes = {
  searchVehicles: route({
    method: 'GET',
    path: '/vehicles',
    summary: 'Find vehicles by a present or former registration, or by the end of the VIN',
    access: controllers,
    query: z.object({ search: text(40) }),
    response: z.array(vehicle),
  }),
  changePlate: route({
    method: 'PUT',
    path: '/vehicles/:id/registration',
    summary: 'Give a vehicle a new plate. It keeps its history',
    access: controllers,
    body: newPlate,
    response: done,
  }),
  lookUpVehicle: route({
    method: 'GET',
    path: '/vehicles/lookup',
    summary: "A vehicle's details from the dealership's own register, or 404",
    access: roles,
    query: vehicleQuery,
    response: vehicle.omit({ id: true }),
  }),
  getVehicleHistory: route({
    method: 'GET',
    path: '/vehicles/history',
    summary: "A vehicle's visits, latest first",
    access: controllers,
    query: vehicleQuery.safeExtend(visitLimit),
    response: z.array(visit),
  }),
  getJobHistory: route({
    method: 'GET',
    path: '/jobs/:id/history',
    summary: "The earlier visits of a job's vehicle, latest first",
    access: roles,
    query: z.object(visitLimit),
    response: z.array(visit),
    stored: true,
    aspect: 'history',
  }),
  saveJobVehicle: route({
    method: 'PUT',
    path: '/jobs/:id/vehicle',
    summary: "Record the mileage at this visit, or correct the vehicle's details in the register",
    access: workshop,
    body: vehicleDetails.extend({ mileage }).partial(),
    response: done,
    lane: 'edits',
  }),
};
