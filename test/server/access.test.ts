import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { aClockIn, TODAY } from '../support/samples';
import { buildOperation, buildVisit } from './support/builders';
import { createClient } from './support/client';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

test('only the sign-in, service and map routes work without a valid token', async () => {
  const { paths } = await fixture.anonymous.get('/openapi.json');
  const client = createClient(fixture.server.url, 'not-a-token');
  const publicRoutes = [];
  for (const path in paths) {
    for (const method of Object.keys(paths[path]).map((name) => name.toUpperCase())) {
      const status = await client.fetchStatus(method, path.replace('{id}', randomUUID()));
      if (status !== '401 unauthorized') publicRoutes.push(`${method} ${path}`);
    }
  }
  expect(publicRoutes.sort()).toEqual([
    'GET /health',
    'GET /map',
    'GET /map/tiles/{z}/{x}/{y}',
    'GET /openapi.json',
    'POST /auth/forgot',
    'POST /auth/login',
    'POST /auth/reset',
    'POST /auth/signup',
    'POST /auth/verify',
  ]);
});

test.each(['/sync', '/visits'])('GET %s rejects an account with no team', async (path) => {
  const account = await fixture.createAccount();
  expect(await account.fetchStatus('GET', path)).toBe('403 no_team');
});

describe('read access', () => {
  const READ_ROUTES = [
    ['/visits/', 'visit'],
    ['/reports/', 'report'],
    ['/activity/', 'rep'],
    ['/visits?userId=', 'rep'],
    ['/attendance?month=2027-01&userId=', 'rep'],
  ];
  let team, director, otherTeamAdmin, ids;

  beforeAll(async () => {
    team = await fixture.createTeam();
    director = await fixture.addMember(team.admin, 'manager');
    otherTeamAdmin = await fixture.createAdmin();
    await team.admin.patch(`/members/${team.manager.id}`, { managerId: director.id });
    const visit = await team.rep.post('/visits', buildVisit(team.customer));
    const report = await team.rep.post('/reports', { date: TODAY });
    ids = { visit: visit.id, report: report.id, rep: team.rep.id };
  });

  test.each(READ_ROUTES)('GET %s<%s> succeeds for superiors at any depth', async (prefix, key) => {
    const expectedBody = await team.rep.get(prefix + ids[key]);
    for (const superior of [team.manager, director, team.admin])
      expect(await superior.get(prefix + ids[key])).toEqual(expectedBody);
  });

  test.each(READ_ROUTES)('GET %s<%s> is an unknown id to anyone else', async (prefix, key) => {
    for (const caller of [team.peer, otherTeamAdmin]) {
      const { body } = await caller.sendRequest('GET', prefix + randomUUID());
      expect(await caller.sendRequest('GET', prefix + ids[key])).toMatchObject({
        status: 404,
        body,
      });
    }
  });

  test("a rep cannot list their manager's visits", async () => {
    expect(await team.rep.fetchStatus('GET', `/visits?userId=${team.manager.id}`)).toBe(
      '404 not_found',
    );
  });

  test("a customer's history omits the visits that the caller may not see", async () => {
    expect((await team.peer.get(`/visits?customerId=${team.customer.id}`)).items).toEqual([]);
  });

  test("the feed omits another team's customers", async () => {
    expect((await otherTeamAdmin.pullChanges()).customers).toEqual([]);
  });
});

describe('after a rep moves to another manager', () => {
  test('only the new manager sees the earlier visits', async () => {
    const { admin, manager, rep, customer } = await fixture.createTeam();
    const newManager = await fixture.addMember(admin, 'manager');
    const visit = await rep.post('/visits', buildVisit(customer));
    await admin.patch(`/members/${rep.id}`, { managerId: newManager.id });
    expect((await newManager.get('/visits')).items).toEqual([visit]);
    expect((await manager.get('/visits')).items).toEqual([]);
  });

  test("the old manager's repeated operation no longer returns the record", async () => {
    const { admin, manager, rep } = await fixture.createTeam();
    const target = { userId: rep.id, month: '2027-01' };
    const headers = { 'idempotency-key': randomUUID() };
    await manager.post('/targets', target, headers);
    await admin.patch(`/members/${rep.id}`, { managerId: admin.id });
    expect(await manager.fetchStatus('POST', '/targets', target, headers)).toBe('404 not_found');
  });
});

describe('write access', () => {
  let team;
  beforeAll(async () => {
    team = await fixture.createTeam();
    await team.admin.post('/attendance', aClockIn());
  });

  test.each([
    ['/attendance', () => aClockIn()],
    ['/reports', () => ({ date: TODAY })],
    ['/visits', () => buildVisit(team.customer)],
  ])("POST %s rejects another member's userId, even from an admin", async (path, buildRecord) => {
    const record = { ...buildRecord(), userId: team.rep.id };
    expect(await team.admin.fetchStatus('POST', path, record)).toBe('404 not_found');
  });

  test.each([
    ['overwrite', { summary: 'Changed' }],
    ['discard', { deleted: true }],
  ])("an admin cannot %s a rep's open visit", async (_action, change) => {
    const visit = buildVisit(team.customer, { status: 'in_progress' });
    await team.rep.post('/visits', visit);
    expect(await team.admin.fetchStatus('POST', '/visits', { ...visit, ...change })).toBe(
      '404 not_found',
    );
  });

  test.each([
    ['/attendance', aClockIn()],
    ['/reports', { date: TODAY }],
  ])(
    "POST %s with the id of another member's record creates a separate record",
    async (path, record) => {
      const { id } = await team.rep.post(path, record);
      expect((await team.peer.post(path, { ...record, id })).id).not.toBe(id);
    },
  );

  test("a peer's discard of a rep's visit is handled like that of an unknown id", async () => {
    const visit = await team.rep.post(
      '/visits',
      buildVisit(team.customer, { status: 'in_progress' }),
    );
    for (const id of [visit.id, randomUUID()])
      expect(await team.peer.post('/visits', { id, deleted: true })).toEqual({ id, deleted: true });
    expect(await team.rep.get(`/visits/${visit.id}`)).toEqual(visit);
  });

  test("a reference to another team's id is rejected", async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const statuses = await rep.pushOperations(
      buildOperation('visits', buildVisit(team.customer)),
      buildOperation('plans', { date: TODAY, customerId: team.customer.id }),
      buildOperation('targets', { userId: team.rep.id, month: '2027-01' }),
      buildOperation('customers', { id: customer.id, ownerId: team.rep.id }),
    );
    expect(statuses).toEqual([404, 404, 404, 404]);
  });

  test("deleting another team's customer has no effect", async () => {
    const { cursor } = await team.rep.pullChanges();
    const otherTeamAdmin = await fixture.createAdmin();
    await otherTeamAdmin.post('/customers', { id: team.customer.id, deleted: true });
    expect((await team.rep.pullChanges(cursor)).customers).toEqual([]);
  });
});
