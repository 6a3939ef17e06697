import { expect, test } from 'vitest';
import { buildOrderLines, buildVisit } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import { fetchInsights } from './fixtures';

const fixture = createServerFixture();

async function fetchMemberIds(viewer, params = {}) {
  return new Set((await fetchInsights(viewer, params)).members.map(({ userId }) => userId));
}

test('a rep sees only their own figures', async () => {
  const { rep } = await fixture.createTeam();
  expect(await fetchMemberIds(rep)).toEqual(new Set([rep.id]));
});

test('managerId selects the manager and the members below', async () => {
  const { admin, manager, rep } = await fixture.createTeam();
  expect(await fetchMemberIds(admin, { managerId: manager.id })).toEqual(
    new Set([manager.id, rep.id]),
  );
});

test('userId selects one member', async () => {
  const { admin, manager } = await fixture.createTeam();
  expect(await fetchMemberIds(admin, { userId: manager.id })).toEqual(new Set([manager.id]));
});

test('a deactivated member is listed for a month with visits', async () => {
  const { admin, manager, rep, customer } = await fixture.createTeam();
  await rep.post('/visits', buildVisit(customer, { orderLines: buildOrderLines() }));
  await admin.patch(`/members/${rep.id}`, { active: false });
  expect((await fetchInsights(manager)).members).toContainEqual(
    expect.objectContaining({ userId: rep.id, active: false, orderTotal: '45.50' }),
  );
});

test('a deactivated member is omitted from a month without figures', async () => {
  const { admin, manager, rep } = await fixture.createTeam();
  await admin.patch(`/members/${rep.id}`, { active: false });
  expect(await fetchMemberIds(manager)).toEqual(new Set([manager.id]));
});
