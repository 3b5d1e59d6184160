import { MAX_MILEAGE } from '@workshop/core/api/vehicles';
import { isPlaceholder, plateOf } from '@workshop/core/vehicles/registration';
import { isVin, VIN_LENGTH, vinOf } from '@workshop/core/vehicles/vin';
import { CellError, plain, quoted, type CellReader } from './cell';
import { readNumber } from './numbers';

/** Empty for "TBA" and the like. */
export const registration: CellReader<string> = (cell) => {
  const typed = String(cell).normalize('NFKC');
  const plate = plateOf(typed);
  // #N/A is a spreadsheet's failed lookup, and says nothing of the car.
  if (plate === '' && !typed.startsWith('#') && (isPlaceholder(typed) || /^[-–?.]+$/.test(typed))) return '';
  if (plate === '' || plate.length > VIN_LENGTH || /[^\p{L}\p{N} .·–-]/u.test(typed))
    throw new CellError(`${quoted(cell)} is not a registration.`);
  return plate;
};

/** Null for "TBA" and the like. */
export const vin: CellReader<string | null> = (cell) => {
  const value = vinOf(String(cell));
  if (value !== null && (typeof cell === 'number' || !isVin(value)))
    throw new CellError(`${quoted(cell)} is not a VIN, which has ${VIN_LENGTH} letters and digits.`);
  return value;
};

const MILES = /(miles?|mls|mi)\.?$/;
const KILOMETRES = /(kms?|kilomet(re|er)s?)\.?$/;
const KILOMETRES_IN_A_MILE = 1.609344;

/** Whole miles. A unit in the cell counts before the column's. */
const odometer =
  (columnUnit: RegExp): CellReader<number> =>
  (cell, context) => {
    const units = [MILES, KILOMETRES].find((unit) => unit.test(plain(cell))) ?? columnUnit;
    const expected = 'a mileage, such as 48250';
    const reading = readNumber(
      cell,
      { expected, units, threeDigitsAre: 'thousands', max: MAX_MILEAGE },
      context,
    );
    return Math.round(units === KILOMETRES ? reading / KILOMETRES_IN_A_MILE : reading);
  };

export const mileage = odometer(MILES);
export const kilometres = odometer(KILOMETRES);
