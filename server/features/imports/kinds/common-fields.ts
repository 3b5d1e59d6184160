import { briefDay } from '@workshop/core/report/words';
import { VIN_LENGTH } from '@workshop/core/vehicles/vin';
import { day } from '../cells/dates';
import { hours, minutes } from '../cells/durations';
import { year } from '../cells/numbers';
import { kilometres, mileage, registration, vin } from '../cells/vehicles';
import { text } from '../cells/words';
import { Problem, type Fields } from '../kind';

export const dayField = {
  read: day,
  example: '03/02/2027',
  describe: briefDay,
};

const describeMinutes = (value: number) => `${value} minutes`;
export const minutesField = { read: minutes, example: '90', describe: describeMinutes };
export const hoursField = { read: hours, example: '1.5', describe: describeMinutes };

export const JOB_NUMBER_HEADINGS = [
  ...[
    'WIP No',
    'WIP',
    'Job No',
    'Job Card No',
    'Job Card',
    'Job Ref',
    'Job ID',
    'RO No',
    'RO',
    'Repair Order',
  ],
  ...['Booking Ref', 'Booking No', 'Order No', 'Reference', 'Ref', 'Job'],
];

export const registrationField = {
  label: 'Registration',
  read: registration,
  headings: [
    'Reg No',
    'Registration No',
    'Vehicle Registration',
    'Vehicle Reg',
    'Reg',
    'VRM',
    'VRN',
    'Number Plate',
    'Plate',
  ],
  example: 'AB12 CDE',
  unless: 'vin',
};

export const unnamedVehicle = new Problem(
  'registration',
  `Give a registration, or a VIN of ${VIN_LENGTH} letters and digits.`,
);

export const vehicleFields = {
  vin: {
    label: 'VIN',
    read: vin,
    headings: [
      'VIN No',
      'Vehicle VIN',
      'Chassis No',
      'Chassis',
      'VIN/Chassis No',
      'Vehicle Identification No',
    ],
    example: 'WF0XXXGCDX1A20001',
  },
  make: {
    label: 'Make',
    read: text(60),
    headings: ['Vehicle Make', 'Manufacturer', 'Marque'],
    example: 'Ford',
  },
  model: {
    label: 'Model',
    read: text(100),
    headings: ['Vehicle Model', 'Model Description'],
    example: 'Focus',
  },
  colour: { label: 'Colour', read: text(60), headings: ['Color', 'Vehicle Colour'], example: 'Blue' },
  year: {
    label: 'Year',
    read: year,
    headings: ['Year of Manufacture', 'Model Year', 'Reg Year'],
    example: '2019',
  },
  fuelType: { label: 'Fuel type', read: text(40), headings: ['Fuel'], example: 'Petrol' },
  motExpiry: {
    ...dayField,
    label: 'MOT expiry',
    headings: ['MOT Expiry Date', 'MOT Due', 'MOT Due Date', 'Next MOT'],
  },
  mileage: {
    label: 'Mileage',
    read: mileage,
    headings: ['Current Mileage', 'Last Mileage', 'Odometer', 'Odometer Reading', 'Miles'],
    example: '48250',
  },
  kilometres: {
    label: 'Mileage in kilometres',
    read: kilometres,
    headings: [
      'Odometer',
      'Odometer Reading',
      'Odo',
      'Mileage',
      'Current Mileage',
      'Last Mileage',
      '',
    ].flatMap((name) =>
      ['km', 'kms', 'kilometres', 'kilometers'].map((unit) => (name ? `${name} (${unit})` : unit)),
    ),
    example: '77650',
    insteadOf: 'mileage',
    describe: (miles: number) => `${miles.toLocaleString('en-GB')} miles`,
  },
} satisfies Fields;
