import type { PayType } from '@workshop/core/jobs/lines';
import { CellError, plain, quoted, type CellReader } from '../cells/cell';
import { timeOfDay } from '../cells/dates';
import { reference, serialNumber, text, yesOrNo } from '../cells/words';
import type { Fields } from '../kind';
import {
  dayField,
  hoursField,
  JOB_NUMBER_HEADINGS,
  minutesField,
  registrationField,
  vehicleFields,
} from './common-fields';

/** Every DMS has statuses of its own. Only cancellation matters, since the app knows the rest better. */
const isCancelled: CellReader<boolean> = (cell) => /^(cancel|delet|void|no[ -]?show)/.test(plain(cell));

const PAY_WORDS: [PayType, RegExp][] = [
  ['customer', /^(c|cp|cust|customer|retail|cash)$/],
  ['warranty', /^(w|wp|wty|warr|warranty|recall)$/],
  ['internal', /^(i|ip|int|internal)$/],
];

const payType: CellReader<PayType> = (cell) => {
  const word = plain(cell).replace(/[ -]?pay$|\.$/, '');
  const [found] = PAY_WORDS.find(([, words]) => words.test(word)) ?? [];
  if (!found) throw new CellError(`${quoted(cell)} is not customer, warranty or internal (C, W or I).`);
  return found;
};

/** Work is often booked before anyone knows how long it will take. */
function orNoTimeYet(read: CellReader<number>): CellReader<number> {
  const lenient: CellReader<number> = (cell, context) =>
    /^(tb[acd]|n\/a|[-–?])$/.test(plain(cell)) ? 0 : read(cell, context);
  return Object.assign(lenient, { shows: read.shows });
}

export const jobFields = {
  plannerRef: {
    label: 'Job number',
    read: serialNumber(40),
    headings: JOB_NUMBER_HEADINGS,
    example: '5101',
    identifies: true,
  },
  line: {
    label: 'Line',
    read: (cell, context) => serialNumber(10)(cell, context).toUpperCase(),
    headings: ['Line Code', 'Line No', 'Job Line', 'RO Line', 'WIP Line'],
    example: 'A',
  },
  plannedDate: {
    ...dayField,
    label: 'Planned date',
    headings: [
      'Date Due In',
      'Due In Date',
      'Due In',
      'Booking Date',
      'Appointment Date',
      'Job Date',
      'Date In',
      'Date',
    ],
    required: true,
  },
  registration: registrationField,
  description: {
    label: 'Description',
    read: text(1000),
    headings: ['Work Required', 'Job Description', 'Work Description', 'Work Requested', 'Details', 'Work'],
    example: 'Full service',
    required: true,
  },
  allottedMinutes: {
    ...minutesField,
    read: orNoTimeYet(minutesField.read),
    label: 'Allotted minutes',
    headings: ['Allotted Mins', 'Allocated Minutes', 'Minutes', 'Mins', 'Time Mins'],
    required: true,
  },
  allottedHours: {
    ...hoursField,
    read: orNoTimeYet(hoursField.read),
    label: 'Allotted hours',
    headings: [
      'Allotted Hrs',
      'Allocated Hours',
      'Allowed Hours',
      'Sold Hours',
      'Booked Hours',
      'Labour Hours',
      'Est Hours',
      'Hours',
      'Hrs',
      'Time Hrs',
    ],
    insteadOf: 'allottedMinutes',
  },
  payType: {
    label: 'Pay type',
    read: payType,
    headings: ['Charge Type', 'Sale Type', 'Labour Type', 'Charge To', 'Payer'],
    example: 'C',
  },
  technician: {
    label: 'Technician',
    read: text(254),
    headings: [
      'allocatedTechId',
      'Technician Email',
      'Tech Email',
      'Technician Name',
      'Tech Name',
      'Tech',
      'Allocated Tech',
      'Allocated To',
      'Mechanic',
      'Technician Code',
      'Tech Code',
      'Technician No',
      'Tech No',
      'Technician ID',
      'Tech ID',
      'Tech Initials',
    ],
    example: 'dan@garage.example',
  },
  jobType: {
    label: 'Job type',
    read: (cell, context) => plain(text(60)(cell, context)),
    headings: ['Work Type', 'Service Type', 'Type'],
    example: 'service',
  },
  customerFirstName: {
    label: 'Customer first name',
    read: text(100),
    headings: ['First Name', 'Customer Forename', 'Forename', 'Given Name'],
    example: 'Sam',
  },
  customerName: {
    label: 'Customer name',
    read: text(100),
    headings: ['Full Name', 'Contact Name', 'Cust Name', 'Customer'],
    example: 'Mr Sam Example',
  },
  customerContact: {
    label: 'Customer contact',
    read: reference(254),
    headings: ['Contact', 'Contact Details', 'Customer Email', 'Email', 'Email Address'],
    example: 'sam@customer.example',
  },
  customerPhone: {
    label: 'Customer phone',
    read: reference(40),
    headings: [
      'Customer Mobile',
      'Mobile',
      'Mobile No',
      'Phone',
      'Phone No',
      'Telephone',
      'Tel',
      'Tel No',
      'Contact No',
    ],
    example: '07700 900123',
  },
  customerWaiting: {
    label: 'Customer waiting',
    read: yesOrNo,
    headings: ['Waiting', 'Waiter', 'While You Wait', 'WYW'],
    example: 'yes',
  },
  dueTime: {
    label: 'Due time',
    read: timeOfDay,
    headings: ['Time Due Out', 'Due Out', 'Promised Time', 'Promise Time', 'Ready By', 'Collection Time'],
    example: '11:30',
  },
  cancelled: { label: 'Cancelled', read: yesOrNo, headings: ['Canceled'], example: 'no', strict: true },
  status: {
    label: 'Status',
    read: isCancelled,
    headings: ['Job Status', 'Booking Status'],
    example: 'cancelled',
    insteadOf: 'cancelled',
  },
  approvedMinutesIncluded: {
    ...minutesField,
    label: 'Approved minutes included',
    headings: ['Approved Minutes'],
    example: '48',
    strict: true,
  },
  approvedHoursIncluded: {
    ...hoursField,
    label: 'Approved hours included',
    headings: ['Approved Hours'],
    example: '0.8',
    insteadOf: 'approvedMinutesIncluded',
  },
  ...vehicleFields,
} satisfies Fields;
