import fc from 'fast-check';

interface Schema {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  nullable?: boolean;
  properties?: Record<string, Schema>;
  items?: Schema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

const AWKWARD_TEXT = [
  '',
  ' ',
  '0',
  '0.00',
  '-1',
  '999999999.99',
  "'; --",
  '%',
  '_',
  '\\',
  '"',
  '*',
  '<b>',
  '__proto__',
  'constructor',
  'a\0b',
  '\ud83d',
  'Zoë 🔧',
  '\r\n',
  '../..',
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 1e-9, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e21, 1e308];
const EDGE_DAYS = ['0000-01-01', '1900-01-01', '2027-02-03', '2027-03-28', '2999-12-31', '9999-12-31'];

/** Of any type, so mostly not valid. */
export const anyValue = fc.oneof(
  fc.constantFrom<unknown>(...AWKWARD_TEXT, ...AWKWARD_NUMBERS, null, true, [], {}, 'x'.repeat(5000)),
  fc.jsonValue({ maxDepth: 2 }),
);

const ID_FIELD = /^(ids?|replaces|\d)$|Ids?$/;

/** Values that fit a field's JSON schema or nearly do, with its edges made likely. `ids` are those of real records. */
export function fromSchema(name: string, schema: Schema, ids: fc.Arbitrary<string>): fc.Arbitrary<unknown> {
  const { type, format, anyOf, properties = {}, minimum = 0, maximum = 1000, maxLength = 20 } = schema;
  if (schema.nullable) return fc.option(fromSchema(name, { ...schema, nullable: false }, ids));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (anyOf) return fc.oneof(...anyOf.map((option) => fromSchema(name, option, ids)));
  if (type === 'boolean') return fc.boolean();
  if (type === 'array') return fc.array(fromSchema(name, schema.items ?? {}, ids), { maxLength: 3 });
  if (type === 'object') {
    const fields = Object.entries(properties).map(
      ([key, field]) => [key, fromSchema(key, field, ids)] as const,
    );
    return fc.record(Object.fromEntries(fields));
  }
  if (type === 'integer' || type === 'number')
    return fc.constantFrom(minimum, maximum, 1, ...AWKWARD_NUMBERS);
  if (format === 'uuid') return fc.uuid();
  if (ID_FIELD.test(name)) return fc.oneof(ids, ids, fc.uuid());
  if (format === 'date') return fc.constantFrom(...EDGE_DAYS);
  if (format === 'date-time') {
    const zones = fc.constantFrom('00:00:00Z', '08:30:00Z', '23:59:59.999-23:59', '00:00:00+23:59');
    return fc.tuple(fc.constantFrom(...EDGE_DAYS), zones).map((parts) => parts.join('T'));
  }
  if (type !== 'string') return anyValue;
  return fc.oneof(fc.constantFrom(...AWKWARD_TEXT, '界'.repeat(maxLength)), fc.string({ unit: 'binary' }));
}
