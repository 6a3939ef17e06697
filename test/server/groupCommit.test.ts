import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { createGroupCommitter } from '../../server/src/ledger/groupCommit';
import { pushBacklog } from '../../server/src/sync/push';
import { LIMITS } from '../../src/domain/limits';
import { aCustomer, at } from '../support/samples';
import { buildOperation } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

async function createPair() {
  const admin = await fixture.createAdmin();
  return { admin, rep: { ...(await fixture.addMember(admin)), teamId: admin.teamId } };
}

/** Queues one push of a customer per entry in the same tick. Returns each answer or problem code. */
function pushTogether(...pushes) {
  const { db } = fixture.server;
  const commitGrouped = createGroupCommitter(db);
  const answers = pushes.map(({ sender, customer = aCustomer(), mark, byteCount = 1_000 }) =>
    pushBacklog(db, commitGrouped, {
      delivery: { teamId: sender.teamId, userId: sender.id, now: at('12:00') },
      push: { operations: [buildOperation('customers', customer)], mark },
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

  test('causes a database error', async () => {
    const { admin, rep } = await createPair();
    const customer = aCustomer({ name: 'Fails' });
    const answers = await pushTogether({ sender: rep, customer }, { sender: admin });
    expect(getOutcomes(answers)).toEqual([500, 200]);
    expect((await admin.pullChanges()).customers).toMatchObject([{ ownerId: admin.id }]);
  });
});
