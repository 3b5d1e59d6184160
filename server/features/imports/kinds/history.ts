import { hash, randomUUID } from 'node:crypto';
import { dayAt } from '@workshop/core/time/calendar';
import type { Work } from '../../../platform/work';
import { plain } from '../cells/cell';
import { serialNumber, text } from '../cells/words';
import { Problem, type Entry, type Fields, type Kind, type Outcome, type Row } from '../kind';
import { into, saveAll } from './bulk';
import { dayField, JOB_NUMBER_HEADINGS, registrationField, vehicleFields } from './common-fields';
import { findVehicles, saveVehicles } from './vehicles';

const fields = {
  registration: { ...registrationField, identifies: true },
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
const keyOf = ({ registration, date, plannerRef, description }: Values) =>
  `${registration} ${date} ${plannerRef ?? hash('sha1', plain(description)).slice(0, 8)}`;

async function addMissingVehicles(work: Work, entries: Entry<Values>[]) {
  const wanted = new Map(
    entries.map(({ values: { registration, make, model } }) => [registration, { registration, make, model }]),
  );
  const known = await findVehicles(work, [...wanted.keys()]);
  const missing = [...wanted.values()].filter(({ registration }) => !known.has(registration));
  if (missing.length === 0) return known;
  await saveVehicles(work, missing);
  return findVehicles(work, [...wanted.keys()]);
}

async function save(work: Work, entries: Entry<Values>[]): Promise<Outcome[]> {
  const register = await addMissingVehicles(work, entries);
  const found = await work.db
    .selectFrom('jobs')
    .leftJoin('pastJobs', 'pastJobs.jobId', 'jobs.id')
    .select(['id', 'plannerRef', 'vehicleId', 'description', 'mileage', 'findings', 'customerErasedAt'])
    .where('dealershipId', '=', work.dealership.id)
    .where(
      'plannerRef',
      'in',
      entries.flatMap(({ key, values }) => [key, values.plannerRef ?? key]),
    )
    .execute();
  const jobs = new Map(found.map((job) => [job.plannerRef, job]));

  const plans = entries.map(({ key, values }) => {
    const vehicleId = register.get(values.registration)?.id;
    const before = jobs.get(key);
    // The app's own record of a job is fuller than the DMS's line for it, and an erased one stays redacted.
    const leftAlone = before
      ? before.customerErasedAt !== null
      : jobs.get(values.plannerRef ?? '')?.vehicleId === vehicleId;
    // These may name the customer, and no erasure would reach what is remembered of such a line.
    if (leftAlone) Object.assign(values, { description: '', findings: '' });
    const jobId = before?.id ?? randomUUID();
    const job = {
      id: jobId,
      dealershipId: work.dealership.id,
      plannerRef: key,
      vehicleId,
      plannedDate: values.date,
      status: 'complete',
      customerFirstName: '',
      customerContact: '',
      jobType: '',
      position: 0,
      plannedMinutes: 0,
      createdAt: work.now,
      description: values.description,
      mileage: values.mileage ?? null,
    };
    const details = { jobId, reference: values.plannerRef ?? '', findings: values.findings ?? '' };
    return {
      leftAlone,
      job: {
        row: job,
        existing: before && { ...job, description: before.description, mileage: before.mileage },
      },
      details: { row: details, existing: before && { ...details, findings: before.findings ?? '' } },
    };
  });
  const ofJobs = await saveAll(
    plans.map(({ leftAlone, job }) => (leftAlone ? 'unchanged' : job)),
    into(work, 'jobs', ['id']),
  );
  const ofDetails = await saveAll(
    plans.map(({ leftAlone, details }) => (leftAlone ? 'unchanged' : details)),
    into(work, 'pastJobs', ['jobId']),
  );
  return ofJobs.map((outcome, at) => (ofDetails[at] === 'updated' ? 'updated' : outcome));
}

/** For callers that hold a transaction already, such as the demo. */
export const addPastJobs = (work: Work, jobs: Values[]) =>
  save(
    work,
    jobs.map((values) => ({ key: keyOf(values), values, stated: values, changed: values })),
  );

export const history: Kind<typeof fields, Values> = {
  fields,
  batchRows: 100,
  sortBy: 'registration',
  begin: ({ now, dealership }) => {
    const today = dayAt(now, dealership.timeZone);
    return {
      identify: (values) =>
        values.date > today
          ? new Problem('date', 'A past job cannot be dated in the future.')
          : { key: keyOf(values), values },
      save,
    };
  },
};
