import multipart from '@fastify/multipart';
import { Refusal } from '@workshop/core/api/answer';
import { maxBytes, type MediaKind } from '@workshop/core/media/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalidField } from '../../platform/refusals';
import { tooLarge } from './store';

interface Upload {
  /** The text fields that came before the file, or a refusal that names the first wrong one. */
  fieldsAs<Fields>(schema: z.ZodType<Fields>): Fields;
  fileName: string;
  /** Refuses at once a request that declares more bytes than this kind of file may have. */
  contentAs(kind: MediaKind): AsyncIterable<Buffer>;
}

const FORM_OVERHEAD = 65_536;

const cutShort = () =>
  new Refusal(400, 'cut_short', 'The upload was cut short or is not valid form data. Send it again.');

export const missingField = (field: string) =>
  invalidField(field, `${field}: Send this field before the file`);

/** Lets this scope's routes call `readUpload`. The size limit depends on the kind, so `stageFile` enforces it. */
export async function acceptUploads(app: FastifyInstance) {
  await app.register(multipart, { limits: { files: 1, fields: 20, fieldSize: 2048, fileSize: Infinity } });
  // Many clients read no answer until they have sent everything, so the rest of a refused file is let through.
  app.addHook('onSend', async ({ raw }) => void raw.unpipe().resume());
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart())
    throw new Refusal(415, 'not_multipart', 'Send the file as multipart/form-data.');
  const part = await request.file().catch(() => {
    throw cutShort();
  });
  if (!part) throw invalidField('file', 'Attach the file, after the other fields.');
  // The stream can fail before it is read. Reading it then reports the same error.
  part.file.on('error', () => undefined);

  async function* content(file: AsyncIterable<Buffer>) {
    try {
      for await (const chunk of file) yield chunk;
    } catch {
      throw cutShort();
    }
  }

  const given = Object.entries(part.fields).flatMap(([name, field]) =>
    field && 'value' in field && field.value !== ''
      ? [[name, String(field.value).replaceAll('\0', '')] as const]
      : [],
  );
  const fields = Object.fromEntries(given);
  return {
    fieldsAs(schema) {
      const { data, error } = schema.safeParse(fields);
      if (!error) return data;
      const [issue] = error.issues;
      const field = String(issue?.path[0]);
      throw field in fields ? invalidField(field, `${field}: ${issue?.message}`) : missingField(field);
    },
    fileName: part.filename ?? '',
    contentAs(kind) {
      if (Number(request.headers['content-length']) > maxBytes(kind) + FORM_OVERHEAD) throw tooLarge(kind);
      return content(part.file);
    },
  };
}
