import { Refusal } from '@workshop/core/api/answer';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { outageBehind, refusedValue } from '../database/failures';

const MOST_FIELDS_NAMED = 20;

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, MOST_FIELDS_NAMED)
      .map(({ instancePath, message = 'Not valid' }): [string, string] => [
        instancePath.slice(1).replaceAll('/', '.'),
        message,
      ]);
    const message = fields.map(([field, problem]) => (field ? `${field}: ${problem}` : problem)).join('. ');
    return new Refusal(400, 'invalid', message, Object.fromEntries(fields));
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return refusedValue(error);
  return new Refusal(statusCode, statusCode === 413 ? 'too_large' : 'bad_request', error.message);
}

/** What to tell the caller. Anything that is our fault is logged. */
export function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  const refusal = asRefusal(error);
  if (refusal) return refusal;
  request.log.error({ err: error }, 'A request failed');
  return (
    outageBehind(error) ?? new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.')
  );
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, fields } = refusalFor(error, request);
  return reply.code(status).type('application/json').send({ error: { code, message, fields } });
}
