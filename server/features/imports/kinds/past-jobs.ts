import { randomUUID } from 'node:crypto';
import { indexCustomers } from '../../../platform/customer-keys';
import type { CarName } from '../../../platform/redactor';
import type { Work } from '../../../platform/work';
import { isSameVisit, wasWorkedOn } from '../../vehicles/same-visit';
import { saveVehicles } from '../../vehicles/save';
import { plain } from '../cells/cell';
import { erasedNamesIn, withoutCustomer } from '../jobs/customer';
import type { Keyed, Outcome } from '../kind';
import { into, saveAll } from './bulk';

interface PastJob {
  registration?: string;
  vin?: string | null;
  make?: string | null;
  model?: string | null;
  date: string;
  plannerRef?: string | null;
  description: string;
  findings?: string | null;
  mileage?: number | null;
}

/** The stored jobs that the entries could be: those kept under their keys, and their vehicles' others. */
async function readCandidates({ db, dealership }: Work, entries: Keyed<PastJob>[], vehicleIds: string[]) {
  const jobs = db
    .selectFrom('jobs')
    .leftJoin('pastJobs', 'pastJobs.jobId', 'jobs.id')
    .select(['id', 'plannerRef', 'vehicleId', 'plannedDate', 'status', 'workedMs', 'completedAt'])
    .select(['description', 'mileage', 'reference', 'findings'])
    .select(['dealershipId', 'customerErasedAt', 'erasureMarks']);
  const ofVehicles = await jobs.where('vehicleId', 'in', [...new Set(vehicleIds)]).execute();
  const byKey = new Map(ofVehicles.map((job) => [job.plannerRef, job]));
  const keys = entries.map(({ key }) => key).filter((key) => !byKey.has(key));
  if (keys.length > 0) {
    const elsewhere = jobs.where('dealershipId', '=', dealership.id).where('plannerRef', 'in', keys);
    for (const job of await elsewhere.execute()) byKey.set(job.plannerRef, job);
  }
  return { byKey, ofVehicles };
}

type StoredJob = Awaited<ReturnType<typeof readCandidates>>['ofVehicles'][number];

/** A DMS exports old visits under the car's present plate, so the key alone would double them after a change. */
const isImportOf = (job: StoredJob, { date, plannerRef, description }: PastJob) =>
  job.plannedDate === date &&
  job.reference === (plannerRef ?? '') &&
  (Boolean(plannerRef) || job.customerErasedAt !== null || plain(job.description) === plain(description));

/** The app's own record of a job is fuller than the DMS's line for it, and an erased one stays redacted. */
const standsFor = (job: StoredJob, { plannerRef, date }: PastJob) =>
  isSameVisit(job, plannerRef, date) && (wasWorkedOn(job) || job.customerErasedAt !== null);

/** A visit from before its car's customer was erased may be sent only afterwards. */
function wordingAfterErasure({ date, description, findings }: PastJob, ofCar: StoredJob[], cars: CarName[]) {
  const erased = ofCar.filter(
    ({ customerErasedAt }) => customerErasedAt && customerErasedAt >= Date.parse(date),
  );
  if (erased.length === 0) return {};
  const redacted = (text: string) => withoutCustomer(text, erasedNamesIn(text, erased), [], cars);
  return { description: redacted(description), findings: findings && redacted(findings) };
}

export async function savePastJobs(work: Work, entries: Keyed<PastJob>[]): Promise<Outcome[]> {
  const saved = await saveVehicles(
    work,
    entries.map(({ values: { registration, vin, make, model, date } }) => ({
      registration,
      vin,
      make,
      model,
      seenOn: date,
    })),
  );
  const vehicles = saved.map(({ vehicle }) => vehicle);
  const vehicleIds = vehicles.map(({ id }) => id);
  const { byKey, ofVehicles } = await readCandidates(work, entries, vehicleIds);

  const plans = entries.map(({ key, values }, at) => {
    const others = ofVehicles.filter((job) => job.vehicleId === vehicleIds[at]);
    Object.assign(values, wordingAfterErasure(values, others, vehicles.slice(at, at + 1)));
    const before = byKey.get(key) ?? others.find((job) => isImportOf(job, values));
    const leftAlone = before
      ? before.customerErasedAt !== null
      : others.some((job) => standsFor(job, values));
    const jobId = before?.id ?? randomUUID();
    const job = {
      id: jobId,
      dealershipId: work.dealership.id,
      plannerRef: before?.plannerRef ?? key,
      // The plate may be on another car by now, so only a VIN moves a stored visit.
      vehicleId: before && !values.vin ? before.vehicleId : vehicleIds[at],
      plannedDate: values.date,
      status: 'complete',
      customerFirstName: '',
      customerContact: '',
      jobType: '',
      position: 0,
      plannedMinutes: 0,
      createdAt: work.now,
      description: values.description,
      mileage: values.mileage === undefined ? (before?.mileage ?? null) : values.mileage,
    };
    const { findings = before?.findings } = values;
    const details = { jobId, reference: values.plannerRef ?? '', findings: findings ?? '' };
    // These may name the customer, and an erasure reaches only what is remembered under the job's own key.
    if (leftAlone || job.plannerRef !== key) Object.assign(values, { description: '', findings: undefined });
    const stored = before && {
      vehicleId: before.vehicleId,
      description: before.description,
      mileage: before.mileage,
    };
    return {
      leftAlone,
      job: { row: job, existing: stored && { ...job, ...stored } },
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
  const taken = plans.filter(({ leftAlone }) => !leftAlone);
  await indexCustomers(
    work.db,
    taken.map(({ job, details }) => ({ findings: details.row.findings, ...job.row })),
  );
  return ofJobs.map((outcome, at) => (ofDetails[at] === 'updated' ? 'updated' : outcome));
}
