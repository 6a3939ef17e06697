// The limits are literals, so that a change to `LIMITS` fails here until the docs are changed too.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { aJpeg } from '../../support/jpeg';
import { aCustomer, aLine, aProduct } from '../../support/samples';
import { minutesAgo } from '../../support/teamOverHttp';
import { buildArray, buildOperation, buildVisit } from '../support/builders';
import { createCappedServerFixture, expectLimitError, MEGABYTE } from './fixture';

const fixture = createCappedServerFixture();
let team;
beforeAll(async () => {
  team = await fixture.createTeam();
});

const sendVisit = (fields) =>
  team.admin.sendRequest(
    'POST',
    '/visits',
    buildVisit(team.customer, { checkInAt: minutesAgo(60), ...fields }),
  );

const buildLines = (count: number) => buildArray(count, () => aLine(1, aProduct()));

function pushCustomers(count: number) {
  const operations = buildArray(count, () => buildOperation('customers', aCustomer()));
  return team.admin.sendRequest('POST', '/sync', { operations });
}

function pushBytes(byteCount: number) {
  const json = JSON.stringify({ operations: [buildOperation('customers', aCustomer())] });
  const headers = { 'content-type': 'application/json' };
  return team.admin.sendRequest('POST', '/sync', Buffer.from(json.padEnd(byteCount)), headers);
}

/** The keys `operations` and `unused` and the empty array count as three values. */
const pushValues = (count: number) =>
  team.admin.sendRequest('POST', '/sync', { operations: [], unused: Array(count - 3).fill('",{') });

async function uploadPhoto(bytes: Buffer) {
  const id = randomUUID();
  await sendVisit({ displayPhotos: [id] });
  return team.admin.sendRequest('PUT', `/photos/${id}`, bytes);
}

const uploadPhotoBytes = async (byteCount: number) =>
  uploadPhoto(Buffer.concat([await aJpeg()], byteCount));

async function uploadPhotoPixels(pixelCount: number) {
  const width = 8_000;
  const create = { width, height: Math.ceil(pixelCount / width), channels: 3, background: 'gray' };
  return uploadPhoto(await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer());
}

/** Adds the member that brings a new team to `count` members. */
async function addNthMember(count: number) {
  const { admin, teamId } = await fixture.createTeam();
  const { code } = await admin.post('/invites', { role: 'rep' });
  await sql`
    with inserted as (
      insert into accounts (id, email, name, password_hash, team_id, created_at)
      select gen_random_uuid(), gen_random_uuid() || '@example.com', 'Rep', '', ${teamId}, now()
      from generate_series(1, ${count - 2})
      returning *
    )
    insert into members (team_id, id, name, email, role, active, version)
    select team_id, id, name, email, 'rep', true, 1 from inserted`.execute(fixture.db);
  return (await fixture.createAccount()).sendRequest('POST', '/invites/redeem', { code });
}

/** Adds the product that brings a new team to `count` products. */
async function addNthProduct(count: number) {
  const { admin } = await fixture.createTeam();
  await fixture.insertCopies('products', await admin.post('/products', aProduct()), count - 2);
  return admin.sendRequest('POST', '/products', aProduct());
}

describe.each([
  ['members in a team', '2,000', 2_000, addNthMember],
  ['products in a team', '20,000', 20_000, addNthProduct],
  ['order lines in a visit', '500', 500, (count) => sendVisit({ orderLines: buildLines(count) })],
  ['stock lines in a visit', '500', 500, (count) => sendVisit({ stockLines: buildLines(count) })],
  [
    'characters of free text',
    '4,000',
    4_000,
    (count) => sendVisit({ summary: '😀'.repeat(count) }),
  ],
  ['records in a push', '500', 500, pushCustomers],
  ['bytes in a push', '5 MB', 5 * MEGABYTE, pushBytes],
  ['JSON values in a push', '500,000', 500_000, pushValues],
  ['bytes in a photo', '5 MB', 5 * MEGABYTE, uploadPhotoBytes],
  ['pixels in a photo', '40 megapixels', 40_000_000, uploadPhotoPixels],
])('%s', (_description, limitText, limit, sendRequestOfSize) => {
  test(`${limitText} is accepted`, async () => {
    const { status, body } = await sendRequestOfSize(limit);
    expect(status, body.message).toBe(200);
  });

  test('more is refused with the limit', async () => {
    expectLimitError(await sendRequestOfSize(limit + 1), limitText);
  });
});

test('a 413 keeps the connection open, so that a client that is still sending receives it', async () => {
  const { headers } = await pushBytes(6 * MEGABYTE);
  expect(headers.get('connection')).toBe('keep-alive');
});
