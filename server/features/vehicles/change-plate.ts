import type { Request } from '../../platform/http/implement';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { plateOf } from '@workshop/core/vehicles/registration';
import { conflict, notFound } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { findVehicle } from './find';
import { editRegister } from './save';

export async function changePlate(work: Work, { params: { id }, body }: Request<'changePlate'>) {
  const registration = plateOf(body.registration);
  const vehicle = await findVehicle(work, { id });
  if (!vehicle) throw notFound('That vehicle');
  const holder = await findVehicle(work, { registration });
  const other = holder?.id === id ? undefined : holder;
  if (other && body.ifTaken === undefined) {
    throw conflict(
      'plate_taken',
      `The register already has a vehicle with the plate ${vehicleLabel(other)}.`,
    );
  }
  const same = body.ifTaken === 'join' ? other : undefined;
  if (same?.vin && vehicle.vin)
    throw conflict('different_vins', 'Their VINs differ, so they are two vehicles.');

  await editRegister(work, [{ currentId: id, registration }], (identities) => {
    const kept = identities.get(id);
    if (same) identities.unite([kept, identities.get(same.id)]);
    identities.givePlate(kept, registration);
  });
}
