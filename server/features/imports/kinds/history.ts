import { hash } from 'node:crypto';
import { dayAt } from '@workshop/core/time/calendar';
import type { Work } from '../../../platform/work';
import { plain } from '../cells/cell';
import { serialNumber, text } from '../cells/words';
import { Problem, type Fields, type Kind, type Part, type Row } from '../kind';
import { onlyChanged } from './bulk';
import {
  dayField,
  JOB_NUMBER_HEADINGS,
  registrationField,
  unnamedVehicle,
  vehicleFields,
} from './common-fields';
import { savePastJobs } from './past-jobs';

const fields = {
  registration: { ...registrationField, required: true },
  vin: vehicleFields.vin,
  date: {
    ...dayField,
    label: 'Date',
    headings: [
      'Invoice Date',
      'Completed Date',
      'Date Completed',
      'Service Date',
      'Job Date',
      'Date Out',
      'Date In',
      'Planned Date',
    ],
    identifies: true,
  },
  description: {
    label: 'Work done',
    read: text(4000),
    headings: ['Work Carried Out', 'Work Description', 'Job Description', 'Details', 'Work'],
    example: 'Full service, front pads',
    identifies: true,
  },
  plannerRef: {
    label: 'Job number',
    read: serialNumber(60),
    headings: [...JOB_NUMBER_HEADINGS, 'Invoice No', 'Invoice'],
    example: '4870',
    strict: true,
  },
  mileage: vehicleFields.mileage,
  kilometres: vehicleFields.kilometres,
  findings: {
    label: 'Findings',
    read: text(4000),
    headings: ['Advisories', 'Advisory', 'VHC Notes', 'Recommendations'],
    example: 'Rear tyres at 3 mm',
  },
  make: vehicleFields.make,
  model: vehicleFields.model,
} satisfies Fields;

type Values = Row<typeof fields>;

/** A DMS reuses job numbers over the years, and some exports have none. */
const keyOf = ({ registration, vin, date, plannerRef, description }: Values) =>
  `${registration || vin} ${date} ${plannerRef ?? hash('sha1', plain(description)).slice(0, 8)}`;

/** An export has a row for each piece of work on an invoice. */
function merge(parts: [Part<Values>, ...Part<Values>[]]): Values {
  const [{ values: first }] = parts;
  const given = <Name extends keyof Values>(name: Name) => parts.flatMap(({ values }) => values[name] ?? []);
  const joined = (name: 'description' | 'findings') => [...new Set(given(name))].join('; ');
  const readings = given('mileage');
  return {
    ...first,
    vin: given('vin')[0] ?? first.vin,
    make: given('make')[0] ?? first.make,
    model: given('model')[0] ?? first.model,
    description: joined('description'),
    findings: joined('findings') || first.findings,
    mileage: readings.length > 0 ? Math.max(...readings) : first.mileage,
  };
}

/** For callers that hold a transaction already, such as the demo. */
export const addPastJobs = (work: Work, jobs: Values[]) =>
  savePastJobs(
    work,
    jobs.map((values) => ({ key: keyOf(values), values })),
  );

export const history: Kind<typeof fields, Values> = {
  fields,
  batchRows: 100,
  sortBy: 'registration',
  begin: ({ now, dealership }) => {
    const today = dayAt(now, dealership.timeZone);
    return {
      identify(values) {
        if (!values.registration && !values.vin) return unnamedVehicle;
        if (values.date > today) return new Problem('date', 'A past job cannot be dated in the future.');
        return { key: keyOf(values), values };
      },
      merging: { by: ['registration', 'vin', 'date', 'plannerRef', 'description'], merge },
      save: onlyChanged<Values>(savePastJobs),
    };
  },
};
