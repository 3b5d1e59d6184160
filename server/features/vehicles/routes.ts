import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { notFound } from '../../platform/refusals';
import { findJob } from '../jobs/access';
import { findVehicle, saveJobVehicle } from './register';
import { visitsOf } from './visits';

export function vehicleRoutes(app: FastifyInstance) {
  implement(app, 'lookUpVehicle', async (work, { query }) => {
    const vehicle = await findVehicle(work, query.registration);
    // A job that came with only a registration leaves an entry that says nothing.
    const { make, model, colour, year, fuelType, motExpiry, mileage } = vehicle ?? {};
    if (!vehicle || ![make, model, colour, year, fuelType, motExpiry, mileage].some(Boolean)) {
      throw notFound('That registration');
    }
    return vehicle;
  });

  implement(app, 'getVehicleHistory', async (work, { query, http }) => {
    const vehicle = await findVehicle(work, query.registration);
    return vehicle ? visitsOf(work, http.caller, vehicle.id) : [];
  });

  implement(app, 'getJobHistory', async (work, { params, http }) => {
    const job = await findJob(work, params.id);
    return visitsOf(work, http.caller, job.vehicleId, job);
  });

  implement(app, 'saveJobVehicle', async (work, { params, body }) => {
    await saveJobVehicle(work, params.id, body);
    return { ok: true };
  });
}
