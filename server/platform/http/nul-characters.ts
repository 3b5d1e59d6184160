import { Stream } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { invalidField } from '../refusals';

const isContainer = (value: unknown): value is object =>
  Array.isArray(value) || Object.prototype.toString.call(value) === '[object Object]';

/** The name of a field that holds a NUL. It keeps its own list, since JSON can nest deeper than the stack. */
function fieldWithNul(input: unknown): string | undefined {
  const waiting: [string, unknown][] = [['body', input]];
  for (const [name, value] of waiting) {
    if (name.includes('\0') || (typeof value === 'string' && value.includes('\0'))) return name;
    if (isContainer(value)) for (const entry of Object.entries(value)) waiting.push(entry);
  }
  return undefined;
}

/** PostgreSQL cannot store the NUL character and SQLite cuts text short at it, so no route ever sees one. */
export function refuseNulCharacters(app: FastifyInstance) {
  app.addHook('preValidation', async ({ params, query, body }) => {
    // A file arrives as a buffer or a stream, and whoever reads it checks it.
    const field = fieldWithNul([params, query, body instanceof Stream ? undefined : body]);
    if (field !== undefined) throw invalidField(field, 'Remove the hidden NUL character from this text.');
  });
}
