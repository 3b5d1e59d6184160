import { Refusal } from '@workshop/core/api/answer';

export const notFound = (what: string) => new Refusal(404, 'not_found', `${what} was not found.`);
export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);
export const conflict = (code: string, message: string) => new Refusal(409, code, message);
export const invalidField = (field: string, message: string) =>
  new Refusal(400, 'invalid', message, { [field]: message });

export const unusableFile = (message: string) => new Refusal(422, 'unusable_file', message);
