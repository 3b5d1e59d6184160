import { Refusal } from '@workshop/core/api/answer';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { notFound } from '../../platform/refusals';
import { MissingFileError, type ByteRange } from '../../platform/storage';
import type { MediaRow } from '../../platform/tables/media';
import { keyOf } from './files';

/** A malformed request, or one for several ranges, gets the whole file, as HTTP allows. */
function rangeOf(reply: FastifyReply, size: number): ByteRange | undefined {
  const { range } = reply.request.headers;
  if (!range) return undefined;
  // The parser takes a suffix longer than the file for an error; HTTP takes it for the whole file.
  const ranges = parseRange(
    size,
    range.replace(/=-(\d+)$/, (_, last) => `=-${Math.min(Number(last), size)}`),
  );
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal(416, 'bad_range', 'That range is beyond the end of the file.');
  }
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Answers with a file, or with its thumbnail or poster. The caller has checked the right to it. */
export async function sendMedia(reply: FastifyReply, row: MediaRow, part: 'file' | 'preview' = 'file') {
  if (row.processing !== 'ready') throw notFound('That file');
  const range = part === 'file' ? rangeOf(reply, row.sizeBytes) : undefined;
  const content = await reply.server.services.storage.read(keyOf(row, part), range).catch((error) => {
    throw error instanceof MissingFileError ? notFound('That file') : error;
  });
  reply.headers({ 'cache-control': 'private, max-age=43200', 'x-content-type-options': 'nosniff' });
  if (part === 'preview') return reply.type('image/jpeg').send(content);

  reply.type(row.mime).headers({
    'accept-ranges': 'bytes',
    etag: `"${row.id}-${row.sizeBytes}"`,
    'content-length': range ? range.end - range.start + 1 : row.sizeBytes,
  });
  // Only a document's name is meant to be seen; the others would show the customer a phone's file names.
  if (row.kind === 'document')
    reply.header('content-disposition', contentDisposition(row.fileName, { type: 'inline' }));
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${row.sizeBytes}`);
  return reply.send(content);
}
