import { api } from '@workshop/core/api';
import { errorBody } from '@workshop/core/api/fields';
import { uploadFields, type Media, type UploadFields } from '@workshop/core/api/media';
import { isBranding } from '@workshop/core/media/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireRole } from '../../platform/http/caller';
import { transactAs } from '../../platform/http/implement';
import { invalidField, notFound } from '../../platform/refusals';
import type { Work } from '../../platform/work';
import { findJob } from '../jobs/access';
import { checkMayBrand, lockOwner } from '../media/access';
import { mediaAdded } from './changes';
import { mediaPresenter } from '../media/links';
import { acceptUploads, missingField, readUpload } from '../media/receive';
import { findRepeat, recordMedia, stageFile } from '../media/store';
import { jobIdOfItem } from '../vhc/dropped-items';

function checkedFields(data: UploadFields): UploadFields {
  if (isBranding(data.kind) && data.jobId) throw invalidField('jobId', 'Branding belongs to no job.');
  if (!isBranding(data.kind) && !data.jobId) throw missingField('jobId');
  if (data.vhcItemId && data.kind !== 'photo')
    throw invalidField('vhcItemId', 'Only a photo can belong to an item.');
  return data;
}

async function checkItem({ db }: Work, jobId: string | null, id: string) {
  if ((await jobIdOfItem(db, id)) !== jobId) throw notFound('That health check item');
}

async function upload(http: FastifyRequest): Promise<Media> {
  const { services } = http.server;
  const { user, dealership } = http.caller;
  const sent = await readUpload(http);
  const {
    id,
    kind,
    jobId = null,
    vhcItemId = null,
    fileName = sent.fileName,
  } = checkedFields(sent.fieldsAs(uploadFields));

  // The right to upload, and whether this is a repeat, are settled before any of the file is kept.
  const repeat = await transactAs(http, async (work) => {
    if (jobId) await findJob(work, jobId);
    else checkMayBrand(work);
    const row = await findRepeat(work, { id, jobId, kind });
    if (!row && vhcItemId) await checkItem(work, jobId, vhcItemId);
    return row && (await mediaPresenter(work, http.caller))(row);
  });
  if (repeat) return repeat;

  const staged = await stageFile({ services, db: services.db, dealership }, kind, sent.contentAs(kind));
  return transactAs(http, async (work) => {
    await lockOwner(work, jobId);
    const { row, created } = await recordMedia(
      work,
      { id, jobId, vhcItemId, fileName, uploadedBy: user.id },
      staged,
    );
    if (created) await mediaAdded(work, row);
    return (await mediaPresenter(work, http.caller))(row);
  });
}

export async function receiveFiles(app: FastifyInstance) {
  const { path, summary, access, body, response } = api.uploadMedia;
  await acceptUploads(app);
  app.post(path, {
    schema: {
      operationId: 'uploadMedia',
      summary,
      security: [{ bearer: [] }],
      consumes: ['multipart/form-data'],
      body: body.extend({ file: z.file() }),
      response: { 200: response, '4xx': errorBody },
    },
    // The body is a stream, checked as it arrives. Its schema is here for the reference alone.
    validatorCompiler: () => () => true,
    onRequest: requireRole(access),
    handler: upload,
  });
}
