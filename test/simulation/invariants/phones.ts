import assert from 'node:assert/strict';
import { httpConnector } from '../../../src/api/httpBackend';
import { DAY } from '../../../src/domain/clock';
import { toInstant } from '../../../src/domain/days';
import { COLLECTIONS } from '../../../src/domain/feed';
import { isRemoval } from '../../../src/domain/fields';
import { LOCAL_HISTORY_DAYS } from '../../../src/domain/limits';
import { readUnsentSubjects } from '../../../src/services/outbox/entries';
import { loadSession } from '../../../src/services/session';
import { findRecords } from '../../../src/services/store/records';
import type { Context } from '../context';
import type { SimulatedPhone } from '../phone';

const getHistoryStart = ({ server }: Context) =>
  toInstant(server.clock.now() - LOCAL_HISTORY_DAYS * DAY);

/** Holds after every step: `phone` shows each visit that it submitted, and has each open draft. */
export async function assertVisitsVisible(context: Context, phone: SimulatedPhone) {
  const rows = await phone.sql.all<{ key: string; state: string }>(
    `SELECT key, status AS state FROM visits WHERE status = 'submitted'
     UNION ALL SELECT key, 'open' FROM drafts WHERE kind = 'visit'`,
  );
  const historyStart = getHistoryStart(context);
  for (const { id, phoneName, date, state } of context.model.visits.values()) {
    if (phoneName !== phone.name || date < historyStart) continue;
    const localState = rows.find(({ key }) => key === id)?.state ?? 'discarded';
    assert.equal(localState, state, `The ${state} visit ${id} is ${localState} on ${phone.name}`);
  }
}

export async function assertOutboxesEmpty({ phones }: Context) {
  for (const { name, sql } of phones) {
    const unsent = [...(await readUnsentSubjects(sql))];
    const unconfirmed = await sql.all('SELECT key FROM shadows UNION SELECT key FROM overlays');
    assert.deepEqual({ name, unsent, unconfirmed }, { name, unsent: [], unconfirmed: [] });
  }
}

export async function assertPhonesEqualFreshPull(context: Context) {
  const historyStart = getHistoryStart(context);
  // A phone deletes a read comment from before its history at its next daily cleanup.
  const isExpiredComment = (record) => record.read && record.createdAt < historyStart;
  const indexById = (records) =>
    Object.fromEntries(
      records
        .filter((record) => !isRemoval(record) && !isExpiredComment(record))
        .map((record) => [record.id, record]),
    );

  const pagesByUserId = new Map();
  for (const { name, user, device, sql, clock } of context.phones) {
    const api = httpConnector(clock)((await loadSession(device.secureStorage))!);
    const page = pagesByUserId.get(user.id) ?? (await api.pull({}));
    pagesByUserId.set(user.id, page);
    for (const collection of COLLECTIONS) {
      const label = `${collection} on ${name}`;
      assert.deepEqual(
        { [label]: indexById(await findRecords(sql, collection)) },
        { [label]: indexById(page.changes[collection]) },
      );
    }
  }
}
