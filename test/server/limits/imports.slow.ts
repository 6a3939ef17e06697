import { beforeAll, describe, expect, test } from 'vitest';
import { sendImportRequest } from '../../support/importRequests';
import { aCustomer } from '../../support/samples';
import { buildArray } from '../support/builders';
import { createCappedServerFixture, expectLimitError, MEGABYTE } from './fixture';

const fixture = createCappedServerFixture();

/** Returns a CSV file of `rowCount` customers. Their notes pad it to exactly `byteCount` bytes. */
function buildCustomerFile(rowCount: number, byteCount: number) {
  const header = 'Code,Name,Notes';
  const getRowOffset = (index: number) =>
    Math.floor(((byteCount - header.length) * index) / rowCount);
  const rows = buildArray(rowCount, (index) =>
    `\nC${index},Shop ${index},`.padEnd(getRowOffset(index + 1) - getRowOffset(index), 'x'),
  );
  return header + rows.join('');
}

test.each([
  ['rows', '100,000', 100_001, 25 * MEGABYTE],
  ['bytes', '25 MB', 100_000, 25 * MEGABYTE + 1],
])(
  'an import of more %s than %s is refused with the limit',
  async (_unit, limitText, rowCount, byteCount) => {
    const { admin } = await fixture.createTeam();
    const file = buildCustomerFile(rowCount, byteCount);
    expectLimitError(await sendImportRequest(admin, 'customers', file), limitText);
  },
);

describe('a team with 100,000 customers that imports 100,000 rows in 25 MB', () => {
  let admin, importResponse;
  beforeAll(async () => {
    const team = await fixture.createTeam();
    admin = team.admin;
    await fixture.insertCopies('customers', team.customer, 100_000 - 1);
    importResponse = await sendImportRequest(
      admin,
      'customers',
      buildCustomerFile(100_000, 25 * MEGABYTE),
    );
  });

  test('gets no problem rows', () => {
    expect(importResponse).toMatchObject({ status: 200, body: { problems: [] } });
  });

  test('exports 200,000 customers as CSV', async () => {
    const [, ...rows] = String(await admin.get('/exports/customers.csv'))
      .trim()
      .split('\n');
    expect(rows.length).toBe(200_000);
  });

  test('is refused another customer with the limit', async () => {
    expectLimitError(await admin.sendRequest('POST', '/customers', aCustomer()), '200,000');
  });
});
