import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LABEL_FIELDS } from '../../src/domain/labels';
import { LIMITS } from '../../src/domain/limits';
import { aCustomer } from '../support/samples';
import { buildArray, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

/** A new team's admin, and its initial labels of `collection`. */
async function createLabelTeam(collection) {
  const admin = await fixture.createAdmin();
  return { admin, labels: (await admin.pullChanges())[collection] };
}

describe.for([
  ['categories', { name: 'Bakery' }],
  ['grades', { color: '#155E75', visitIntervalDays: 14 }],
])('%s', ([collection, change]) => {
  const labelField = LABEL_FIELDS[collection];
  const savePath = `/${collection}`;
  const getRemovalPath = ({ id }) => `/${collection}/${id}/remove`;
  const createCustomer = (member, label) =>
    member.post('/customers', aCustomer({ [labelField]: label.id }));

  test('an edit appears in the feed', async () => {
    const { admin, labels } = await createLabelTeam(collection);
    const { cursor } = await admin.pullChanges();
    await admin.post(savePath, { ...labels[0], ...change });
    expect((await admin.pullChanges(cursor))[collection]).toEqual([{ ...labels[0], ...change }]);
  });

  test('an unused one is removed without replacementId', async () => {
    const { admin, labels } = await createLabelTeam(collection);
    const { cursor } = await admin.pullChanges();
    await admin.post(getRemovalPath(labels[0]), {});
    expect((await admin.pullChanges(cursor))[collection]).toEqual([
      { id: labels[0].id, deleted: true },
    ]);
  });

  test('removing one in use requires replacementId', async () => {
    const { admin, labels } = await createLabelTeam(collection);
    await createCustomer(admin, labels[0]);
    expect(await admin.fetchStatus('POST', getRemovalPath(labels[0]), {})).toBe('409 label_in_use');
  });

  test('a removal moves only its own customers to replacementId', async () => {
    const { admin, labels } = await createLabelTeam(collection);
    const customer = await createCustomer(admin, labels[0]);
    await createCustomer(admin, labels[2]);
    const { cursor } = await admin.pullChanges();
    await admin.post(getRemovalPath(labels[0]), { replacementId: labels[1].id });
    const { customers } = await admin.pullChanges(cursor);
    expect(customers).toEqual([{ ...customer, [labelField]: labels[1].id }]);
  });

  test(`a null replacementId clears ${labelField}`, async () => {
    const { admin, labels } = await createLabelTeam(collection);
    await createCustomer(admin, labels[0]);
    await admin.post(getRemovalPath(labels[0]), { replacementId: null });
    expect((await admin.pullChanges()).customers).toMatchObject([{ [labelField]: null }]);
  });

  test.for([
    ['the label itself', 0, '400 invalid'],
    ['a removed label', 1, '404 not_found'],
  ])('replacementId cannot be %s', async ([, replacementIndex, expectedStatus]) => {
    const { admin, labels } = await createLabelTeam(collection);
    await admin.post(getRemovalPath(labels[1]), {});
    const body = { replacementId: labels[replacementIndex].id };
    expect(await admin.fetchStatus('POST', getRemovalPath(labels[0]), body)).toBe(expectedStatus);
  });

  test('a repeated removal succeeds', async () => {
    const { admin, labels } = await createLabelTeam(collection);
    await admin.post(getRemovalPath(labels[0]), {});
    expect(await admin.post(getRemovalPath(labels[0]), {})).toEqual({
      movedCount: 0,
      hasMore: false,
    });
  });

  test('a removed one cannot be saved again', async () => {
    const { admin, labels } = await createLabelTeam(collection);
    await admin.post(getRemovalPath(labels[0]), {});
    expect(await admin.fetchStatus('POST', savePath, labels[0])).toBe('404 not_found');
  });

  test('a customer edit that names a removed one gets its final replacement', async () => {
    const { admin, labels } = await createLabelTeam(collection);
    await admin.post(getRemovalPath(labels[0]), { replacementId: labels[1].id });
    await admin.post(getRemovalPath(labels[1]), { replacementId: labels[2].id });
    expect((await createCustomer(admin, labels[0]))[labelField]).toBe(labels[2].id);
  });

  test('a customer edit that names one removed without a replacement gets null', async () => {
    const { admin, labels } = await createLabelTeam(collection);
    await admin.post(getRemovalPath(labels[0]), {});
    expect((await createCustomer(admin, labels[0]))[labelField]).toBeNull();
  });

  test('a deleted customer that a late visit restores has the replacement', async () => {
    const { rep: admin } = await fixture.createSoloTeam();
    const labels = (await admin.pullChanges())[collection];
    const customer = await createCustomer(admin, labels[0]);
    await admin.post('/customers', { id: customer.id, deleted: true });
    await admin.post(getRemovalPath(labels[0]), { replacementId: labels[1].id });
    await admin.post('/visits', buildVisit(customer));
    const { customers } = await admin.pullChanges();
    expect(customers.find(({ id }) => id === customer.id)[labelField]).toBe(labels[1].id);
  });
});

describe('POST /categories', () => {
  test('rejects a name that differs from an existing one only in case', async () => {
    const admin = await fixture.createAdmin();
    const category = { id: randomUUID(), name: 'KIOSK' };
    expect(await admin.fetchStatus('POST', '/categories', category)).toBe('409 label_taken');
  });

  test('rejects a category past the limit', async () => {
    const { admin, labels } = await createLabelTeam('categories');
    const rows = buildArray(LIMITS.categories - labels.length, (index) => ({
      id: randomUUID(),
      teamId: admin.teamId,
      name: `Category ${index}`,
      deleted: false,
      version: 0,
    }));
    await fixture.server.db.insertInto('categories').values(rows).execute();
    const category = { id: randomUUID(), name: 'Bakery' };
    expect(await admin.fetchStatus('POST', '/categories', category)).toBe('409 team_full');
  });
});

describe('POST /grades', () => {
  test("rejects another grade's code", async () => {
    const { admin, labels } = await createLabelTeam('grades');
    const grade = { ...labels[0], code: labels[1].code };
    expect(await admin.fetchStatus('POST', '/grades', grade)).toBe('409 label_taken');
  });

  test("accepts a removed grade's code", async () => {
    const { admin, labels } = await createLabelTeam('grades');
    await admin.post(`/grades/${labels[0].id}/remove`, {});
    const grade = { ...labels[0], id: randomUUID() };
    expect(await admin.post('/grades', grade)).toEqual(grade);
  });

  test('keeps the stored interval if visitIntervalDays is omitted', async () => {
    const { admin, labels } = await createLabelTeam('grades');
    await admin.post('/grades', { ...labels[0], visitIntervalDays: 7 });
    const grade = await admin.post('/grades', { ...labels[0], visitIntervalDays: undefined });
    expect(grade.visitIntervalDays).toBe(7);
  });

  test.for([
    { code: 'F' },
    { color: 'red' },
    { visitIntervalDays: 0 },
    { visitIntervalDays: 1.5 },
    { visitIntervalDays: 366 },
  ])('rejects %j', async (fields) => {
    const { admin, labels } = await createLabelTeam('grades');
    const grade = { ...labels[0], ...fields };
    expect(await admin.fetchStatus('POST', '/grades', grade)).toBe('400 invalid');
  });
});
