// Sends each row's request as every caller of the scenario, and checks the results against its policy.
// `params`, `query` and `body` of a row are functions of the scenario's ids and the caller.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { isDeepStrictEqual } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { OPERATION_KINDS } from '../../../server/src/sync/handlers';
import { exportKindSchema } from '../../../src/domain/exports';
import { buildOperation } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import { OPERATION_ROWS } from './operationRows';
import { ALLOWED, NO_EFFECT, UNAUTHORIZED_MEMBERS } from './policies';
import { READ_ROWS } from './readRows';
import { createScenario, createUnknownIds } from './scenario';
import { createSnapshotStore } from './snapshot';
import { WRITE_ROWS } from './writeRows';

const listRouteRows = (rowsByRoute, isWrite: boolean) =>
  Object.entries(rowsByRoute).flatMap(([route, rows]) =>
    [rows].flat().map((row) => ({ title: '', ...row, route, isWrite })),
  );

function listOperationRows(kind: string, rows) {
  const [[, firstPolicy, buildFirstRecord]] = rows;
  const syncRow = {
    route: 'POST /sync',
    title: kind,
    policy: firstPolicy,
    body: (ids, caller) => ({ operations: [buildOperation(kind, buildFirstRecord(ids, caller))] }),
  };
  const recordRows = rows.map(([title, policy, body]) => ({
    route: `POST /${kind}`,
    title,
    policy,
    body,
  }));
  return [syncRow, ...recordRows].map((row) => ({ ...row, isWrite: true }));
}

const ROWS = [
  ...listRouteRows(READ_ROWS, false),
  ...listRouteRows(WRITE_ROWS, true),
  ...Object.entries(OPERATION_ROWS).flatMap(([kind, rows]) => listOperationRows(kind, rows)),
];

// Routes are collected from the router, because /openapi.json omits hidden ones.
const registeredRoutes = new Set<string>();
function collectRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => registeredRoutes.add(`${method} ${url}`));
}
subscribe('fastify.initialization', collectRoutes);
afterAll(() => unsubscribe('fastify.initialization', collectRoutes));

const fixture = createServerFixture();
let scenario, knownIds, snapshotStore, initialSnapshot;

beforeAll(async () => {
  scenario = await createScenario(fixture);
  knownIds = { ...scenario.teamIds, ...scenario.privateIds };
  snapshotStore = await createSnapshotStore(fixture.server);
  initialSnapshot = await snapshotStore.readSnapshot();
});

/** Returns the status and the text of the response. For POST /sync, they are the operation's. */
async function sendRowRequest(row, callerName: string, ids = knownIds) {
  const caller = scenario.callers[callerName];
  const [method, pathPattern] = row.route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => row.params(ids, caller)[name]);
  const query = new URLSearchParams(row.query?.(ids, caller));
  let { status, body } = await caller.sendRequest(
    method,
    `${path}?${query}`,
    row.body?.(ids, caller),
  );
  if (body.results) [{ status, error: body = {} }] = body.results;
  return {
    status: status < 300 ? `${status}` : `${status} ${body.code}`,
    text: Buffer.isBuffer(body) ? String(body) : JSON.stringify(body),
  };
}

/** Sends the request with unknown ids, and maps those that the response echoes to the known ones. */
async function sendWithUnknownIds(row, callerName: string) {
  const unknownIds = createUnknownIds(
    callerName === 'otherTeamAdmin' ? knownIds : scenario.privateIds,
  );
  const response = await sendRowRequest(row, callerName, { ...knownIds, ...unknownIds });
  for (const [key, unknownId] of Object.entries(unknownIds))
    response.text = response.text.replaceAll(unknownId, knownIds[key]);
  return response;
}

/** Sends the request as each of `callerNames`, reads the resulting state and then undoes it. */
async function runRequests(row, callerNames: string[], sendRequest = sendRowRequest) {
  const responses = {};
  for (const callerName of callerNames) responses[callerName] = await sendRequest(row, callerName);
  if (!row.isWrite) return { responses };

  const snapshot = await snapshotStore.readSnapshot();
  if (!isDeepStrictEqual(snapshot, initialSnapshot))
    await snapshotStore.restoreSnapshot(initialSnapshot);
  return { responses, snapshot };
}

/** Omits what any caller may change: attempt counts, their operation ids and their own team. */
function selectProtectedState({ throttles, mailed_codes, operations, ...snapshot }, policy) {
  if (policy.otherTeamAdmin !== NO_EFFECT) return snapshot;
  const { teamId } = scenario.callers.otherTeamAdmin;
  const isProtected = (row) => row.team_id !== teamId && row.id !== teamId;
  return mapValues(snapshot, (rows) => rows.filter(isProtected));
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

test('every route has a row', () => {
  // A HEAD route shares the hooks and the handler of its GET route. OPTIONS * is the CORS preflight.
  const expectedRoutes = [...registeredRoutes]
    .filter((route) => route !== 'OPTIONS *')
    .map((route) => route.replace(/^HEAD/, 'GET'));
  expect(new Set(ROWS.map(({ route }) => route))).toEqual(new Set(expectedRoutes));
});

test('every operation kind has a row', () => {
  expect(new Set(Object.keys(OPERATION_ROWS))).toEqual(new Set(OPERATION_KINDS));
});

test('every export kind has a row', () => {
  const kinds = READ_ROWS['GET /exports/:kind.:format'].map(({ params }) => params().kind);
  expect(new Set(kinds)).toEqual(new Set(exportKindSchema.options));
});

describe.each(ROWS.map((row) => [`${row.route} ${row.title}`.trim(), row]))('%s', (_title, row) => {
  const { policy, isWrite, returnedIds = [], returnedText } = row;
  const allowedNames = Object.keys(policy).filter((name) => policy[name] === ALLOWED);
  const deniedNames = Object.keys(policy).filter((name) => policy[name] !== ALLOWED);
  const unauthorizedNames = UNAUTHORIZED_MEMBERS.filter((name) => deniedNames.includes(name));
  const hasIdParameter = [row.params, row.query, row.body].some((build) => build?.length > 0);
  let allowed, denied;

  beforeAll(async () => {
    denied = await runRequests(row, deniedNames);
    allowed = await runRequests(row, allowedNames);
  });

  test('each caller gets the status of the policy', () => {
    const statuses = mapValues(
      { ...denied.responses, ...allowed.responses },
      ({ status }) => status,
    );
    expect(statuses).toEqual(
      mapValues(policy, (result) => (result === ALLOWED ? expect.stringMatching(/^2/) : result)),
    );
  });

  if (hasIdParameter && !row.isIdCredential && unauthorizedNames.length > 0) {
    test('an inaccessible id gets the same response as an unknown id', async () => {
      const { responses } = await runRequests(row, unauthorizedNames, sendWithUnknownIds);
      expect(denied.responses).toMatchObject(responses);
    });
  }

  if (returnedIds.length > 0 || returnedText) {
    test('only the allowed callers receive the data', () => {
      const markers = returnedIds.map((key) => knownIds[key]).concat(returnedText ?? []);
      const receivedMarkers = mapValues({ ...denied.responses, ...allowed.responses }, ({ text }) =>
        markers.filter((marker) => text.includes(marker)),
      );
      expect(receivedMarkers).toEqual(
        mapValues(policy, (result) => (result === ALLOWED ? markers : [])),
      );
    });
  }

  if (isWrite) {
    test('the allowed callers change the stored state', () => {
      const { operations, ...snapshot } = allowed.snapshot;
      expect(initialSnapshot).not.toMatchObject(snapshot);
    });
  }

  if (isWrite && deniedNames.length > 0) {
    test('the other callers change nothing', () => {
      expect(selectProtectedState(denied.snapshot, policy)).toEqual(
        selectProtectedState(initialSnapshot, policy),
      );
    });
  }
});
