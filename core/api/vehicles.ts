import { z } from 'zod';
import { normaliseRegistration } from '../vehicles/registration';
import { day, done, id, text } from './fields';
import { vehicle } from './jobs';
import { media } from './media';
import { controllers, roles, route, workshop } from './route';
import { customerDecision } from './vhc-records';

export const MAX_MILEAGE = 2_000_000;
export const YEARS = { min: 1885, max: 2100 };

const MILES = 'Enter whole miles, such as 48250';
export const mileage = z.int(MILES).min(0, MILES).max(MAX_MILEAGE, 'That is more than any odometer shows');
const YEAR = 'Enter a year, such as 2019';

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

export const visit = z.object({
  jobId: id,
  /** Empty for imported history that came with no job number. */
  plannerRef: z.string(),
  date: day,
  mileage: z.number().nullable(),
  description: z.string(),
  finished: z.boolean(),
  approvedWork: z.array(z.string()),
  findings: z.array(pastFinding),
  /** Findings as the DMS worded them. */
  importedFindings: z.string(),
  documents: z.array(media),
});
export type Visit = z.infer<typeof visit>;

const byRegistration = z.object({
  registration: text(40).refine(normaliseRegistration, 'Enter a registration'),
});

export const vehicleRoutes = {
  lookUpVehicle: route({
    method: 'GET',
    path: '/vehicles/lookup',
    summary: "A vehicle's details from the dealership's own register, or 404",
    access: roles,
    query: byRegistration,
    response: vehicle.omit({ id: true }),
  }),
  getVehicleHistory: route({
    method: 'GET',
    path: '/vehicles/history',
    summary: "A vehicle's visits, latest first",
    access: controllers,
    query: byRegistration,
    response: z.array(visit),
  }),
  getJobHistory: route({
    method: 'GET',
    path: '/jobs/:id/history',
    summary: "The earlier visits of a job's vehicle, latest first",
    access: roles,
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
