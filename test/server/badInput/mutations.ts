import fc from 'fast-check';
import { BOUNDARY } from './rawRequests';
import type { Field } from './routeList';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    `${'x'.repeat(79)}😀😀`,
    '😀'.repeat(80),
    '\ufdfa'.repeat(40),
  ],
  ...['\x01\uffff', '\u202e', 'a\r\nb: c', '%', '%00', '%ED%A0%BD', '../..', '\\', '"', '{a,b}'],
  ...['__proto__', 'constructor', 'NULL', "O'Brien", '100%_', '=1+1', '{{x}} $t(x)', '\\u0000'],
  'x'.repeat(4_000),
  'x'.repeat(4_001),
];
const NUMBERS = [0, 1, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308];
const AMOUNTS = ['0', '0.01', '-1', '1e9', 'NaN', '999999999999.99', `${'9'.repeat(28)}.99`];
const MONTHS = ['0000-01', '1969-12', '1970-01', '2027-02', '2027-13', '2999-12', '9999-12'];
const DATES = [
  ...['0000-01-01', '1970-01-01', '2027-01-20', '2027-02-29', '2028-02-29', '2999-12-31'],
  ...['9999-12-31', 'infinity'],
];
const INSTANTS = [
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '+275760-09-13T00:00:00Z'],
  ...['1970-01-01T00:00:00Z', '1970-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999999Z'],
  ...['2999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z', '2027-01-21T23:59:60Z'],
  ...['2027-01-21T16:59:59.999Z', '2027-01-21T00:00:00+07:00'],
];
const TIME_ZONES = ['Pacific/Kiritimati', 'etc/gmt+12', 'Africa/Monrovia', 'constructor', '+07:00'];
const PAGE_CURSORS = [...INSTANTS.map((instant) => `${instant}_${NIL_ID}`), '_', `_${NIL_ID}`];
const SYNC_CURSORS = ['0', '1', '9'.repeat(15), '9'.repeat(30)].flatMap((version) => [
  `${version}.tag`,
  `${version}.${version}.tag`,
]);
const STRUCTURES = [
  ...[undefined, null, true, [], [null], ['a', 'b'], {}, { toString: 1 }],
  JSON.parse('{"__proto__":{"role":"admin"}}'),
  JSON.parse('['.repeat(200) + ']'.repeat(200)),
];

const ANY_VALUE = fc.oneof(
  ...[TEXTS, NUMBERS, STRUCTURES, [...AMOUNTS, ...DATES, ...INSTANTS]].map((values) =>
    fc.constantFrom(...values),
  ),
);

/** Returns values of the field's own type, many of which pass validation and reach the SQL. */
function listTypedValues({ path, schema }: Field, storedIds: string[]): unknown[] {
  const name = String(path.at(-1));
  if (schema.enum) return schema.enum;
  if (schema.type === 'null') return [null];
  if (schema.type === 'boolean') return [true, false];
  if (schema.type === 'number' || schema.type === 'integer')
    return [schema.minimum, schema.maximum, ...NUMBERS];
  if (schema.type !== 'string') return STRUCTURES;
  if (schema.format === 'uuid') return [NIL_ID, ...storedIds];
  if (schema.format === 'date') return DATES;
  if (schema.format === 'date-time') return INSTANTS;
  if (name === 'month') return MONTHS;
  if (name === 'timeZone') return TIME_ZONES;
  if (name === 'after') return PAGE_CURSORS;
  if (name === 'since' || name === 'mark') return SYNC_CURSORS;
  return /price|amount|total/i.test(name) ? AMOUNTS : TEXTS;
}

interface Mutation {
  path: Field['path'];
  value: unknown;
}

/** Generates one to three replacements of `fields`. An id may become any of `storedIds`. */
export function generateMutations(fields: Field[], storedIds: string[]): fc.Arbitrary<Mutation[]> {
  const mutations = fields.map((field) =>
    fc.record({
      path: fc.constant(field.path),
      value: fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...listTypedValues(field, storedIds)) },
        { weight: 1, arbitrary: ANY_VALUE },
      ),
    }),
  );
  return fc.array(fc.oneof(...mutations), { minLength: 1, maxLength: 3 });
}

function applyMutation(target: unknown, { path: [key, ...path], value }: Mutation): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(
    typeof key === 'number' ? [] : {},
    typeof target === 'object' && target,
  );
  copy[key] = applyMutation(copy[key], { path, value });
  return copy;
}

export const applyMutations = <T>(target: T, mutations: Mutation[]) =>
  mutations.reduce(applyMutation, target) as T;

const HEADER_VALUES = {
  authorization: ['', 'Bearer', 'Bearer é', 'Basic YTpi'],
  'content-type': [
    ...['', ';', 'text/plain', 'application/json', 'application/json; charset=utf-16'],
    ...['multipart/form-data', `multipart/form-data; boundary=${BOUNDARY}`],
    `multipart/form-data; boundary=${'x'.repeat(300)}`,
  ],
  'content-encoding': ['gzip', 'unknown'],
  'accept-encoding': ['*', 'identity;q=0', 'gzip;q=NaN', 'constructor'],
  range: ['bytes=9-1', 'bytes=99999999999999999999-', 'bytes=0-0,-1'],
  'if-match': ['"other"'],
  'if-none-match': ['*', '"'],
  'if-modified-since': ['Thu, 31 Feb 0000 25:00:00 GMT'],
  origin: ['null'],
  'x-forwarded-for': ['', ',,', 'not an address'],
};

/** The standard headers that any route may receive. */
export const HEADER_FIELDS: Field[] = Object.entries(HEADER_VALUES).map(([name, values]) => ({
  path: ['header', name],
  schema: { enum: values },
}));

/** Replaces `deleteCount` bytes of a payload with `bytes`, starting at `offsetPercent` of its length. */
export const BYTE_EDIT = fc.record({
  offsetPercent: fc.noBias(fc.nat(100)),
  deleteCount: fc.constantFrom(0, 1, 20, Infinity),
  bytes: fc.uint8Array({ maxLength: 4 }),
});

export function applyByteEdit(payload: Buffer, { offsetPercent, deleteCount, bytes }): Buffer {
  const offset = Math.floor((payload.length * offsetPercent) / 100);
  return Buffer.concat([
    payload.subarray(0, offset),
    bytes,
    payload.subarray(offset + deleteCount),
  ]);
}
