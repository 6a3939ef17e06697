import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { OPERATION_KINDS } from '../../../server/src/sync/handlers';
import { exportKindSchema } from '../../../src/domain/exports';
import { recordKindSchema } from '../../../src/domain/insights';
import { buildOperation } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import {
  applyByteEdit,
  applyMutations,
  BYTE_EDIT,
  generateMutations,
  HEADER_FIELDS,
} from './mutations';
import { encodeRequest, sendRawRequest, type RawRequest, type RequestParts } from './rawRequests';
import { listRoutes, type Field } from './routeList';
import { createRequestFactory } from './validRequests';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Multiplies the number of requests. */
const SCALE = Number(process.env.FUZZ_SCALE ?? 1);

/** These routes can remove records that other valid requests need, so they use a second team. */
const DESTRUCTIVE_ROUTE_PATTERN = /^PATCH \/members|\/(deactivate|remove)$/;

const fixture = createServerFixture({
  webDir: 'public',
  tileSource: { info: { maxZoom: 15, bounds: [-180, -90, 180, 90] }, getTile: async () => null },
  logger: { level: 'error' },
});

const routes = await listRoutes();
const readRoutes = routes.filter(({ name }) => name.startsWith('GET '));
const writeRoutes = routes.filter((route) => !readRoutes.includes(route));
const BROWSER_BUILD_ROUTE = {
  name: 'GET /app/{file}',
  fields: [{ path: ['path', 'file'], schema: { type: 'string' } }, ...HEADER_FIELDS],
};

let mainFactory, destructiveFactory;
beforeAll(async () => {
  mainFactory = await createRequestFactory(fixture);
  destructiveFactory = await createRequestFactory(fixture);
});

const getFactory = (routeName: string) =>
  DESTRUCTIVE_ROUTE_PATTERN.test(routeName) ? destructiveFactory : mainFactory;

const sendRequest = (request: RawRequest) => sendRawRequest(fixture.server.url, request);

async function expectNoServerError(request: RawRequest) {
  const { status, body } = await sendRequest(request);
  expect(status, body).toBeLessThan(500);
}

/** The seed depends on `name`, so that routes with the same fields get different values. */
function assertProperty(name: string, runCount: number, property: fc.IAsyncProperty<unknown>) {
  const seed = SEED * 10_000 + Buffer.from(name).reduce((sum, byte) => sum + byte);
  return fc.assert(property, { seed, numRuns: runCount * SCALE, unbiased: true });
}

/** Returns the cells of the uploaded file, if the request has one. */
const listFileCells = ({ form }: RequestParts): Field[] =>
  (form?.file ?? []).flatMap((row, rowIndex) =>
    row.map((_, columnIndex) => ({
      path: ['form', 'file', rowIndex, columnIndex],
      schema: { type: 'string' },
    })),
  );

/** Returns the fields of the route `name` below `prefix`, with `replacement` in place of that prefix. */
function rebaseFields(name: string, prefix: Field['path'], replacement: Field['path']): Field[] {
  return routes
    .find((route) => route.name === name)
    .fields.filter(({ path }) => path.join('.').startsWith(`${prefix.join('.')}.`))
    .map(({ path, schema }) => ({ path: [...replacement, ...path.slice(prefix.length)], schema }));
}

test.each(routes.map(({ name }) => name))(
  '%s accepts its entry in validRequests.ts',
  async (name) => {
    const { buildRequest } = getFactory(name);
    const { status, body } = await sendRequest(encodeRequest(name, await buildRequest(name)));
    expect(status, body).toBeLessThan(300);
  },
);

test.each(OPERATION_KINDS)('POST /sync gives no mutated %s operation a 5xx', async (kind) => {
  const { admin, buildRequest, storedIds } = mainFactory;
  const fields = [
    ...rebaseFields(`POST /${kind}`, ['body'], ['record']),
    ...rebaseFields('POST /sync', ['body', 'operations', 0], []).filter(
      ({ path }) => path[0] === 'replay',
    ),
  ];
  const mutationLists = fc.array(generateMutations(fields, storedIds), {
    minLength: 5,
    maxLength: 5,
  });
  const property = fc.asyncProperty(mutationLists, async (lists) => {
    const operations = [];
    for (const mutations of lists) {
      const { body } = await buildRequest(`POST /${kind}`);
      const { record, replay } = applyMutations({ record: body }, mutations);
      operations.push(buildOperation(kind, record, { replay: Boolean(replay) }));
    }
    const response = await admin.sendRequest('POST', '/sync', { operations });
    for (const { status } of response.body.results ?? [response]) expect(status).toBeLessThan(500);
  });
  await assertProperty(kind, Math.ceil(fields.length / 6), property);
});

// Reads come last, so that they return the unusual values that the writes stored.
describe.each(
  [...writeRoutes, ...readRoutes, BROWSER_BUILD_ROUTE].map(({ name, fields }) => [name, fields]),
)('%s', (name, routeFields) => {
  const buildRequest = () => getFactory(name).buildRequest(name);

  function assertMutationsHandled(fields: Field[], runCount: number) {
    const property = fc.asyncProperty(
      generateMutations(fields, getFactory(name).storedIds),
      async (mutations) => {
        const parts = applyMutations(await buildRequest(), mutations);
        await expectNoServerError(encodeRequest(name, parts));
      },
    );
    return assertProperty(name, runCount, property);
  }

  if (routeFields.length > 0) {
    test('mutated fields cause no 5xx', async () => {
      const fields = [...routeFields, ...listFileCells(await buildRequest())];
      await assertMutationsHandled(fields, fields.length);
    });
  }

  test('mutated headers cause no 5xx', () => assertMutationsHandled(HEADER_FIELDS, 1));

  if (!name.startsWith('GET ')) {
    test('a corrupted body causes no 5xx', async () => {
      const property = fc.asyncProperty(BYTE_EDIT, async (edit) => {
        const { payload = Buffer.of(), ...request } = encodeRequest(name, await buildRequest());
        await expectNoServerError({ ...request, payload: applyByteEdit(payload, edit) });
      });
      await assertProperty(name, 1, property);
    });

    test('a declared body of 1 GB gets 413 before it is sent', async () => {
      const request = encodeRequest(name, await buildRequest());
      const headers = {
        'content-type': 'application/json',
        ...request.headers,
        'content-length': String(2 ** 30),
      };
      const response = await sendRequest({ ...request, headers, payload: undefined, agent: false });
      expect(response.status).toBe(413);
    });
  }
});

describe('with the unusual values that were accepted', () => {
  test.each(exportKindSchema.options)('the %s export succeeds', async (kind) => {
    expect(await mainFactory.admin.fetchStatus('GET', `/exports/${kind}.csv`)).toBe('200');
  });

  test.each(recordKindSchema.options)('the %s list of Insights succeeds', async (kind) => {
    for (const month of ['1970-01', '2027-01', '2999-12']) {
      const path = `/insights/records?kind=${kind}&month=${month}`;
      expect(await mainFactory.admin.fetchStatus('GET', path)).toBe('200');
    }
  });

  test('every order batch downloads', async () => {
    const { admin } = mainFactory;
    for (const { id } of (await admin.get('/order-batches')).items)
      expect(await admin.fetchStatus('GET', `/order-batches/${id}.csv`)).toBe('200');
  });
});
