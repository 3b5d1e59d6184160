import { plain, type CellReader } from '../cells/cell';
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

export const jobFields = {
  plannerRef: {
    label: 'Job number',
    read: serialNumber(40),
    headings: JOB_NUMBER_HEADINGS,
    example: '5101',
    identifies: true,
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
  registration: { ...registrationField, required: true },
  description: {
    label: 'Description',
    read: text(1000),
    headings: ['Work Required', 'Job Description', 'Work Description', 'Work Requested', 'Details', 'Work'],
    example: 'Full service',
    required: true,
  },
  allottedMinutes: {
    ...minutesField,
    label: 'Allotted minutes',
    headings: ['Allotted Mins', 'Allocated Minutes', 'Minutes', 'Mins', 'Time Mins'],
    required: true,
  },
  allottedHours: {
    ...hoursField,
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
