import { expect, test } from 'vitest';
import { nameForCustomer, vehicleLabel } from './label';
import { plateOf } from './registration';
import { vinOf } from './vin';

test('a placeholder is no plate and no VIN, but a plate that begins with one is real', () => {
  for (const typed of ['TBA', 't.b.c.', 'New car', 'No reg', 'N/A', 'UNREG', '-', '0', '']) {
    expect([plateOf(typed), vinOf(typed)]).toEqual(['', null]);
  }
  expect([plateOf('tba 1'), vinOf('9'.repeat(17))]).toEqual(['TBA1', null]);
});

test.each([
  [{ registration: 'AB12CDE', vin: 'WF0XXXGCDX1A20002' }, 'AB12 CDE', 'AB12 CDE'],
  [{ vin: 'WF0XXXGCDX1A20002', make: 'Ford' }, '1A20002', 'your Ford'],
  [{}, 'No plate', 'your vehicle'],
])('%j is %s to staff and %s to its owner', (known, toStaff, toOwner) => {
  const vehicle = { registration: '', vin: null, make: '', model: '', ...known };
  expect([vehicleLabel(vehicle), nameForCustomer(vehicle)]).toEqual([toStaff, toOwner]);
});
