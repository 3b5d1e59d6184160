import { clientId, day, errorBody, id, text } from '@workshop/core/api/fields';
import { dayAt } from '@workshop/core/time/calendar';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import { transact, type Work } from '../../platform/work';
import { lockJob } from '../jobs/access';
import { acceptUploads, readUpload } from '../media/receive';
import { findRepeat, recordMedia, stageFile } from '../media/store';
import { findVehicle, formerHolders } from '../vehicles/find';
import { isSameVisit, wasWorkedOn } from '../vehicles/same-visit';

const documentFields = z.object({
  id: clientId,
  registration: text(40).optional(),
  vin: text(40).optional(),
  plannerRef: text(60).optional(),
  date: day.optional(),
});
const stored = z.object({ id, fileName: z.string(), mime: z.string(), sizeBytes: z.number() });

async function findJobId(
  work: Work,
  { id, registration, vin, plannerRef, date }: z.infer<typeof documentFields>,
) {
  const vehicle = await findVehicle(work, { registration, vin });
  // An old invoice bears the plate that the car had then.
  const vehicles = [vehicle ?? [], vin ? [] : await formerHolders(work, registration ?? '')].flat();
  const jobs = await work.db
    .selectFrom('jobs')
    .leftJoin('pastJobs', 'pastJobs.jobId', 'jobs.id')
    .select(['id', 'plannerRef', 'reference', 'plannedDate', 'status', 'workedMs', 'completedAt', 'visit'])
    .where('vehicleId', 'in', ['', ...vehicles.map((each) => each.id)])
    .execute();
  const matching = jobs.filter(
    (job) =>
      (!plannerRef || plannerRef === (job.reference ?? job.plannerRef)) &&
      (!date || date === job.plannedDate),
  );
  // A booking that nobody clocked shows in history only as the DMS's own record of it.
  const isRecordedByDms = (job: (typeof jobs)[number]) =>
    !wasWorkedOn(job) && matching.some((past) => isSameVisit(job, past.reference, past.plannedDate));
  const candidates = matching.filter((job) => !isRecordedByDms(job));
  // A repeat stays with the visit that it was first given to.
  const held = await work.db.selectFrom('media').select('jobId').where('id', '=', id).executeTakeFirst();
  const holder = candidates.find((job) => job.id === held?.jobId);
  if (holder) return holder.id;
  // A return that is only booked has no papers yet.
  const today = dayAt(work.now, work.dealership.timeZone);
  const begun = candidates.filter((job) => job.visit === 1 || job.plannedDate <= today || wasWorkedOn(job));
  const [first, second] = begun.length > 0 ? begun : candidates;
  if (!first) throw notFound('A job with that vehicle, number and date');
  if (second) throw conflict('several_jobs', 'Several jobs match. Give both plannerRef and date.');
  return first.id;
}

async function upload(http: FastifyRequest) {
  const { services } = http.server;
  const dealership = http.plannerOf;
  const sent = await readUpload(http);
  const fields = sent.fieldsAs(documentFields);
  if (!fields.registration && !fields.vin) throw invalidField('registration', 'Give registration or vin.');
  if (!fields.plannerRef && !fields.date) throw invalidField('plannerRef', 'Give plannerRef, date or both.');

  const jobId = await transact(services, { dealership }, (work) => findJobId(work, fields));
  const owner = { services, db: services.db, dealership };
  const repeat = await findRepeat(owner, { id: fields.id, jobId, kind: 'document' });
  if (repeat) return repeat;

  const staged = await stageFile(owner, 'document', sent.contentAs('document'));
  return transact(services, { dealership }, async (work) => {
    // An invoice carries a name and address, and a DMS sends its documents again.
    if ((await lockJob(work, jobId)).customerErasedAt !== null) {
      throw conflict('customer_erased', 'This job’s customer has been erased, so it takes no documents.');
    }
    return (
      await recordMedia(work, { id: fields.id, jobId, fileName: sent.fileName, uploadedBy: null }, staged)
    ).row;
  });
}

export async function documentRoute(app: FastifyInstance) {
  await acceptUploads(app);
  app.post('/planner/documents', {
    schema: {
      tags: ['planner'],
      security: [{ bearer: [] }],
      operationId: 'sendPlannerDocument',
      summary: 'Attach a PDF or image to a past or current job: these fields, then `file`',
      consumes: ['multipart/form-data'],
      body: documentFields.extend({ file: z.file() }),
      response: { 200: stored, '4xx': errorBody },
    },
    // The body is a stream, checked as it arrives. Its schema is here for the reference alone.
    validatorCompiler: () => () => true,
    handler: upload,
  });
}
