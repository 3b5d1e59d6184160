import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { notFound } from '../../platform/refusals';
import { findJob } from '../jobs/access';
import { changePlate } from './change-plate';
import { findVehicle, searchVehicles } from './find';
import { saveJobVehicle } from './register';
import { visitsOf } from './visits';

export function vehicleRoutes(app: FastifyInstance) {
  implement(app, 'searchVehicles', (work, { query }) => searchVehicles(work, query.search));

  implement(app, 'changePlate', async (work, request) => {
    await changePlate(work, request);
    return { ok: true };
  });

  implement(app, 'lookUpVehicle', async (work, { query }) => {
    const vehicle = await findVehicle(work, query);
    // A job that came with only a registration leaves an entry that says nothing.
    const { vin, make, model, colour, year, fuelType, motExpiry, mileage } = vehicle ?? {};
    if (!vehicle || ![vin, make, model, colour, year, fuelType, motExpiry, mileage].some(Boolean)) {
      throw notFound('That vehicle');
    }
    return vehicle;
  });

  implement(app, 'getVehicleHistory', async (work, { query, http }) => {
    const vehicle = await findVehicle(work, query);
    return vehicle ? visitsOf(work, http.caller, vehicle.id, query.limit) : [];
  });

  implement(app, 'getJobHistory', async (work, { params, query, http }) => {
    const job = await findJob(work, params.id);
    return visitsOf(work, http.caller, job.vehicleId, query.limit, job);
  });

  implement(app, 'saveJobVehicle', async (work, { params, body }) => {
    await saveJobVehicle(work, params.id, body);
    return { ok: true };
  });
}
