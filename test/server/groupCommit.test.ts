import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { CHUNK_BYTES, createGroupCommitter } from '../../server/src/ledger/groupCommit';
import { readHead } from '../../server/src/ledger/ledger';
import { pushBacklog } from '../../server/src/sync/push';
import { LIMITS } from '../../src/domain/limits';
import { aCustomer, at } from '../support/samples';
import { buildOperation, buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

async function createPair() {
  const admin = await fixture.createAdmin();
  return { admin, rep: { ...(await fixture.addMember(admin)), teamId: admin.teamId } };
}

/** Queues one push per entry in the same tick, by default of a customer. Returns each answer or problem code. */
function pushTogether(...pushes) {
  const { db } = fixture.server;
  const commitGrouped = createGroupCommitter(db);
  const answers = pushes.map(
    ({ sender, customer = aCustomer(), operation, mark, byteCount = 1_000 }) =>
      pushBacklog(db, commitGrouped, {
        delivery: { teamId: sender.teamId, userId: sender.id, now: at('12:00'), language: 'en' },
        push: { operations: [operation ?? buildOperation('customers', customer)], mark },
        byteCount,
        log: { error() {} },
      }).catch(({ code }) => code),
  );
  return Promise.all(answers);
}

const getOutcomes = (answers) => answers.map((answer) => answer.results?.[0].status ?? answer);

describe('concurrent pushes to one team', () => {
  test('share one commit', async () => {
    const { admin, rep } = await createPair();
    const [first, second] = await pushTogether({ sender: admin }, { sender: rep });
    expect(first.mark).toBe(second.mark);
    expect(await rep.pullChanges()).toMatchObject({ mark: first.mark, customers: [{}, {}] });
  });

  test('commit separately if one member sent both', async () => {
    const { rep } = await createPair();
    const [first, second] = await pushTogether({ sender: rep }, { sender: rep });
    expect(first.mark).not.toBe(second.mark);
  });

  test('commit separately if one is large', async () => {
    const { admin, rep } = await createPair();
    const largePush = { sender: rep, byteCount: LIMITS.pushBytes };
    const [first, second] = await pushTogether({ sender: admin }, largePush);
    expect(first.mark).not.toBe(second.mark);
  });

  test('are applied in arrival order', async () => {
    const { admin, rep } = await createPair();
    const customer = aCustomer({ name: 'First', phone: '1' });
    const edit = { id: customer.id, name: 'Second' };
    await pushTogether({ sender: admin, customer }, { sender: rep, customer: edit });
    expect((await rep.pullChanges()).customers).toMatchObject([{ name: 'Second', phone: '1' }]);
  });
});

describe.each([
  ['one statement', 1_000],
  ['several statements', CHUNK_BYTES],
])('a group that is saved in %s', (_, byteCount) => {
  test("applies each correction to the order that the group's earlier pushes left", async () => {
    const { admin, manager, rep, customer } = await fixture.createTeam();
    const visit = buildVisit(customer, { orderLines: buildOrderLines() });
    const [firstLine, secondLine] = visit.orderLines;
    const buildPush = ({ id }, kind, record) => ({
      sender: { id, teamId: admin.teamId },
      operation: buildOperation(kind, record),
      byteCount,
    });
    const correction = { visitId: visit.id, reason: 'Wrong quantity' };
    const buildCorrection = (...orderLines) => ({ ...correction, id: randomUUID(), orderLines });
    await pushTogether(
      buildPush(rep, 'visits', visit),
      buildPush(manager, 'orderCorrections', buildCorrection(firstLine)),
      buildPush(admin, 'orderCorrections', buildCorrection(firstLine, { ...secondLine, qty: 5 })),
    );
    expect(await rep.get(`/visits/${visit.id}`)).toMatchObject({
      orderLines: [{ qty: 3 }, { qty: 5 }],
      orderCorrections: [
        { previousLines: [{ qty: 3 }, { qty: 2 }] },
        { previousLines: [{ qty: 3 }] },
      ],
    });
  });

  test('gives each change its own version', async () => {
    const { admin, rep } = await createPair();
    await pushTogether({ sender: admin, byteCount }, { sender: rep, byteCount });
    const query = sql`select distinct version from customers where team_id = ${admin.teamId}`;
    expect((await query.execute(fixture.server.db)).rows).toHaveLength(2);
  });

  test('counts a customer once although two pushes wrote it', async () => {
    const { admin, rep } = await createPair();
    const customer = aCustomer();
    const edit = { sender: rep, customer: { id: customer.id, name: 'Second' }, byteCount };
    await pushTogether({ sender: admin, customer, byteCount }, edit);
    expect(await readHead(fixture.server.db, admin.teamId, false)).toMatchObject({ customers: 1 });
  });
});

describe('a push is stored although another in its group', () => {
  beforeAll(() =>
    sql`alter table customers add check (name <> 'Fails')`.execute(fixture.server.db),
  );

  test('has an unknown mark', async () => {
    const { admin, rep } = await createPair();
    const answers = await pushTogether({ sender: rep, mark: '1.unknown' }, { sender: admin });
    expect(getOutcomes(answers)).toEqual(['history_changed', 200]);
    expect((await admin.pullChanges()).customers).toMatchObject([{ ownerId: admin.id }]);
  });

  test('comes from a deactivated member', async () => {
    const { admin, rep } = await createPair();
    await sql`update members set active = false where id = ${rep.id}`.execute(fixture.server.db);
    const answers = await pushTogether({ sender: rep }, { sender: admin });
    expect(getOutcomes(answers)).toEqual(['unauthorized', 200]);
    expect((await admin.pullChanges()).customers).toMatchObject([{ ownerId: admin.id }]);
  });

  test.each([
    ['the same', 1_000],
    ['an earlier', CHUNK_BYTES],
  ])('causes a database error in %s statement', async (_, byteCount) => {
    const { admin, rep } = await createPair();
    const customer = aCustomer({ name: 'Fails' });
    const answers = await pushTogether({ sender: rep, customer, byteCount }, { sender: admin });
    expect(getOutcomes(answers)).toEqual([500, 200]);
    expect((await admin.pullChanges()).customers).toMatchObject([{ ownerId: admin.id }]);
  });
});
