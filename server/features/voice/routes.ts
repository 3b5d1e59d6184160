import { availableParallelism } from 'node:os';
import multipart from '@fastify/multipart';
import { Refusal } from '@workshop/core/api/answer';
import { errorBody } from '@workshop/core/api/fields';
import { TRANSCRIBE_PATH } from '@workshop/core/api/route';
import {
  MAX_RECORDING_BYTES,
  MAX_RECORDING_SECONDS,
  transcribeQuery,
  transcript,
  type TranscribeQuery,
} from '@workshop/core/api/voice';
import { byOwnClock } from '@workshop/core/clock/own-clock';
import { dayAt } from '@workshop/core/time/calendar';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { requireRole } from '../../platform/http/caller';
import { implementBare, transactAs } from '../../platform/http/implement';
import { invalidField } from '../../platform/refusals';
import { jobsOn, presentJobs } from '../jobs/read';
import { recognise, recogniseReply } from './recognise';
import { missingSpeechTools, RATE } from './tools';
import { createUnpacker } from './unpacker';

/** Beyond this a technician would wait longer than a tap takes, so they are told at once. */
const MOST_WAITING = 16;

async function readRecording(http: FastifyRequest): Promise<Buffer> {
  const part = http.isMultipart() ? await http.file() : undefined;
  if (!part) throw invalidField('file', 'Send the recording as a multipart field named "file".');
  const recording = await part.toBuffer();
  if (part.file.truncated) {
    throw new Refusal(413, 'too_large', `A voice command can be up to ${MAX_RECORDING_BYTES / 2 ** 20} MB.`);
  }
  return recording;
}

export async function voiceRoutes(app: FastifyInstance) {
  const { settings } = app.services;
  const available = () => missingSpeechTools(settings.speechModelDir).length === 0;
  const inTurn = pLimit(Math.max(1, availableParallelism() - 1));
  const unpacker = createUnpacker();
  app.addHook('onClose', unpacker.close);
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_RECORDING_BYTES, files: 1, parts: 10 },
  });

  implementBare(app, 'getVoiceStatus', async () => {
    const ready = available();
    if (ready) unpacker.standBy();
    return { available: ready };
  });

  const schema = {
    operationId: 'transcribe',
    summary:
      "Hear a clock command in a recording (multipart field `file`), given the caller's jobs for today",
    security: [{ bearer: [] }],
    consumes: ['multipart/form-data'],
    querystring: transcribeQuery,
    response: { 200: transcript, '4xx': errorBody },
  };
  app.post<{ Querystring: TranscribeQuery }>(
    TRANSCRIBE_PATH,
    { schema, onRequest: requireRole(['technician']) },
    async (http) => {
      const recording = await readRecording(http);
      if (!available()) {
        throw new Refusal(503, 'no_recogniser', 'Speech recognition is not installed on the server.');
      }
      const jobs = await transactAs(http, async (work) => {
        const rows = await jobsOn(work, dayAt(work.now, work.dealership.timeZone), work.user.id);
        return (await presentJobs(work, rows)).map((job) => byOwnClock(job, work.user.id));
      });
      if (inTurn.pendingCount >= MOST_WAITING) {
        throw new Refusal(429, 'busy', 'The server is busy listening to others. Try again in a moment.');
      }
      return inTurn(async () => {
        const samples = await unpacker.samplesOf(recording);
        if (samples.length > MAX_RECORDING_SECONDS * RATE) {
          throw new Refusal(
            413,
            'too_long',
            `A voice command can last up to ${MAX_RECORDING_SECONDS} seconds.`,
          );
        }
        return http.query.expect === 'reply'
          ? recogniseReply(samples, settings)
          : recognise(samples, jobs, settings);
      }).finally(unpacker.standBy);
    },
  );
}
