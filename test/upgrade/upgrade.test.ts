import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getBatchFilePath } from '../../src/api/exportCalls';
import { signedInSchema } from '../../src/domain/accounts';
import { COLLECTIONS, RECORD_SCHEMAS } from '../../src/domain/feed';
import { INPUT_SCHEMAS } from '../../src/domain/operations';
import { readCommentDraft } from '../../src/services/guidance/reads';
import { discardItem } from '../../src/services/queue/actions';
import { readQueue } from '../../src/services/queue/items';
import { readOwnReport } from '../../src/services/reports/reads';
import { loadSession } from '../../src/services/session';
import { checkOut } from '../../src/services/visits/actions';
import { readOpenVisit } from '../../src/services/visits/openVisit';
import { readVisit } from '../../src/services/visits/reads';
import { expectInStep, outboxOf, recordsOn } from '../app/sync/harness';
import { createValidDraft } from '../app/visits/fixtures';
import { fakeClock } from '../support/fakeClock';
import { widthOf } from '../support/jpeg';
import { nodeDevice } from '../support/nodeDevice';
import { apiOf, PASSWORD, restartPhone } from '../support/people';
import { TOMORROW, ZONE } from '../support/samples';
import { startTestServer } from '../support/server';
import { restorePhone } from './phoneStorage';
import { restoreServer } from './serverStorage';
import { computeMigrationChecksums, createBackend, readSnapshots } from './snapshot';

const PHOTO_WIDTH = 16;

describe.each(readSnapshots())('the data of version $version', (snapshot) => {
  const { syncedVisitId, unsentVisitId, openVisitId } = snapshot;
  let server, backend, session, api, phone;

  const loadQueue = ({ book }) => book.db.read((sql) => readQueue(sql, ZONE));

  /** Starts the current app on a new device that has the snapshot's storage. */
  async function launchApp() {
    const device = nodeDevice(backend.clock, backend.connector(backend.clock));
    await restorePhone(snapshot, device);
    return restartPhone({ device });
  }

  beforeAll(async () => {
    const clock = fakeClock(snapshot.now);
    server = await startTestServer({ clock }, (storage) => restoreServer(snapshot, storage));
    backend = createBackend(server, clock);
    phone = await launchApp();
    session = await loadSession(phone.device.secureStorage);
    api = apiOf(backend, session.token);
  });
  afterAll(() => server.close());

  describe('on the phone', () => {
    test('the session matches the current schema', () => {
      const { serverUrl: _serverUrl, ...signedIn } = session;
      expect(signedInSchema.parse(signedIn)).toEqual(signedIn);
    });

    test.each(COLLECTIONS)('every stored record of %s matches the current schema', async (name) => {
      const records = await recordsOn(phone, name);
      const rowCount = snapshot.phoneRows.filter(([table]) => table === name).length;
      expect(RECORD_SCHEMAS[name].array().length(rowCount).parse(records)).toEqual(records);
    });

    test('every unsent operation matches the current schema', async () => {
      const entries = await outboxOf(phone);
      const rows = snapshot.phoneRows.filter(
        ([table, { state }]) => table === 'outbox' && state !== 'sent',
      );
      const validEntries = entries.filter(
        ({ kind, record }) => INPUT_SCHEMAS[kind].safeParse(record).success,
      );
      expect(validEntries.map(({ id }) => id)).toEqual(rows.map(([, { id }]) => id));
    });

    test("the rejected operation is listed with the server's message", async () => {
      expect((await loadQueue(phone)).filter(({ state }) => state === 'failed')).toMatchObject([
        {
          summary: { name: 'Rice crackers' },
          error: { message: expect.stringContaining('RC-200') },
        },
      ]);
    });

    test('the open visit has all fields of a current draft', async () => {
      const draft = await phone.book.db.read(readOpenVisit);
      expect(Object.keys(draft).sort()).toEqual(Object.keys(createValidDraft()).sort());
    });

    test('the open visit has its step and its raw input', async () => {
      expect(await phone.book.db.read(readOpenVisit)).toMatchObject({
        step: 'order',
        orderLines: [{ qty: '3', unitPrice: '12,00' }],
      });
    });

    test('the report draft has its text', async () => {
      const { text } = await phone.book.db.read((sql) =>
        readOwnReport(sql, session.user.id, TOMORROW),
      );
      expect(text.summary).toBe('An unfinished report');
    });

    test('the comment draft has its text', async () => {
      const text = await phone.book.db.read((sql) => readCommentDraft(sql, syncedVisitId));
      expect(text).toBe('An unfinished comment');
    });
  });

  describe('on the server', () => {
    test('the password is valid', async () => {
      const { user } = await apiOf(backend).signIn({
        email: session.user.email,
        password: PASSWORD,
      });
      expect(user.id).toBe(session.user.id);
    });

    test("the synced visit equals the phone's copy, apart from its unsent correction", async () => {
      const { orderLines, orderTotal, orderCorrections, ...uncorrectedFields } =
        await phone.book.db.read((sql) => readVisit(sql, syncedVisitId));
      expect(await api.visit(syncedVisitId)).toMatchObject(uncorrectedFields);
    });

    test('a stored photo can be downloaded', async () => {
      const { displayPhotos } = await api.visit(syncedVisitId);
      expect(await widthOf(await api.downloadPhoto(displayPhotos[0]))).toBe(PHOTO_WIDTH);
    });

    test('the order batch has its order line', async () => {
      const { items } = await api.listOrderBatches({});
      const { stream } = await api.downloadFile(getBatchFilePath(items[0].id, 'csv'));
      expect(await new Response(stream).text()).toMatch(/TEA-350.*37\.50/);
    });
  });

  describe('after a check-out of the open visit and a sync', () => {
    let syncedPhone, remainingItems;

    beforeAll(async () => {
      syncedPhone = await launchApp();
      const { book } = syncedPhone;
      await checkOut(book, await book.db.read(readOpenVisit));
      await book.sync.run();
      remainingItems = await loadQueue(syncedPhone);
    });

    test('only the rejected operation is still queued', async () => {
      expect(remainingItems).toMatchObject([{ summary: { name: 'Rice crackers' } }]);
    });

    test('the pull resumed from the stored cursor', () => {
      const cursors = syncedPhone.device.line.sent('pull').map(({ since }) => since);
      expect(cursors).not.toContain(undefined);
    });

    test.each([
      ['unsent', unsentVisitId, '37.50'],
      ['open', openVisitId, '36.00'],
    ])('the server has all input of the %s visit', async (_state, visitId, orderTotal) => {
      expect(await api.visit(visitId)).toMatchObject({
        status: 'submitted',
        orderTotal,
        displayScore: 4,
        expenseLines: [{ type: 'travel', amount: '2.50', note: 'Parking' }],
        stockLines: [{ productName: 'Jasmine tea', qty: 0 }],
        summary: 'The café’s shelf is empty ☕',
      });
    });

    test.each([
      ['unsent', unsentVisitId],
      ['open', openVisitId],
    ])('the server has the photo of the %s visit', async (_state, visitId) => {
      const { displayPhotos } = await api.visit(visitId);
      expect(await widthOf(await api.downloadPhoto(displayPhotos[0]))).toBe(PHOTO_WIDTH);
    });

    test('the unsent correction is applied to the stored order', async () => {
      expect((await api.visit(syncedVisitId)).orderTotal).toBe('25.00');
    });

    test('the phone equals a fresh pull once the rejected operation is discarded', async () => {
      await discardItem(syncedPhone.book, remainingItems[0]);
      await syncedPhone.book.sync.run();
      await expectInStep(syncedPhone, { backend, session });
    });
  });
});

describe.each(readSnapshots())('the migrations of version $version', ({ checksums }) => {
  const currentChecksums = computeMigrationChecksums();
  const hint =
    'A released migration was edited. See "Changing a stored format" in docs/development.md';

  test('are unchanged on the server', () => {
    expect(currentChecksums.server, hint).toMatchObject(checksums.server);
  });

  test('are unchanged on the phone', () => {
    expect(currentChecksums.phone.slice(0, checksums.phone.length), hint).toEqual(checksums.phone);
  });
});
