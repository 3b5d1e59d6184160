import { Refusal } from '@workshop/core/api/answer';
import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from '@workshop/core/api/imports';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Takes the body as bytes whatever its label, since browsers and scripts label a CSV file in many ways. */
export function acceptFileBodies(scope: FastifyInstance) {
  scope.removeContentTypeParser(['text/plain', 'application/x-www-form-urlencoded']);
  scope.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: MAX_IMPORT_BYTES }, (_, bytes, parsed) =>
    parsed(null, bytes),
  );
  scope.setErrorHandler((error: { code?: string }, http) => {
    const tooLarge =
      error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' && !http.headers['content-type']?.includes('json');
    throw tooLarge ? new Refusal(413, 'too_large', IMPORT_TOO_LARGE) : error;
  });
}

export function fileIn({ body = Buffer.alloc(0), headers }: FastifyRequest): Buffer {
  if (Buffer.isBuffer(body) && !headers['content-type']?.startsWith('multipart/')) return body;
  throw new Refusal(
    415,
    'not_a_file',
    'Send the CSV file or workbook itself as the body, not JSON or a form.',
  );
}
