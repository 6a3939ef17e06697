import { beforeEach, describe, expect, test } from 'vitest';
import {
  fetchMembership,
  joinOrCreateTeam,
  readTeamSummary,
} from '../../../src/services/membership';
import { save } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { memoryBackend } from '../../support/memoryBackend';
import { nodeDevice } from '../../support/nodeDevice';
import { openPhone, signInOn, signUp, startTeam } from '../../support/people';
import { aCustomer, aProduct, at } from '../../support/samples';

const NEW_TEAM = { name: 'Sinar Trading', timeZone: 'Asia/Jakarta', currency: 'IDR' };

let backend, team, device;

beforeEach(async () => {
  backend = memoryBackend(fakeClock(at('08:00')));
  team = await startTeam(backend);
  device = nodeDevice(backend.clock, backend.connector(backend.clock));
});

describe('fetchMembership', () => {
  test('returns null for a user without a team', async () => {
    const user = await signUp(backend);
    expect(await fetchMembership(user.api)).toBeNull();
  });

  test('returns the team of a member', async () => {
    const rep = await team.join();
    expect(await fetchMembership(rep.api)).toMatchObject({
      team: { id: team.id },
      user: { id: rep.id },
    });
  });
});

describe('joinOrCreateTeam', () => {
  test('returns the created team when the response is lost', async () => {
    const { session } = await signUp(backend);
    device.line.fail('answer_lost', { only: 'createTeam' });
    const membership = await joinOrCreateTeam(device.connect(session), session.user, NEW_TEAM);
    expect(membership.team).toMatchObject(NEW_TEAM);
  });

  test('rejects an unknown invite code from a user who has a team', async () => {
    const { api, session } = team.admin;
    await expect(joinOrCreateTeam(api, session.user, { code: 'AAAAAAAA' })).rejects.toMatchObject({
      body: { code: 'wrong_invite' },
    });
  });
});

describe('readTeamSummary', () => {
  const readSummary = ({ book }, managerId = null) =>
    book.db.read((sql) => readTeamSummary(sql, managerId));

  test('isEmpty is true for a new team', async () => {
    expect((await readSummary(await openPhone(team.admin))).isEmpty).toBe(true);
  });

  test('isEmpty is false before the first pull', async () => {
    expect((await readSummary(await signInOn(device, team.admin))).isEmpty).toBe(false);
  });

  test.each([
    ['a second member', () => team.join()],
    ['a customer', () => save(team.admin, 'customers', aCustomer())],
    ['a product', () => save(team.admin, 'products', aProduct())],
  ])('isEmpty is false with %s', async (_description, addRecord) => {
    await addRecord();
    expect((await readSummary(await openPhone(team.admin))).isEmpty).toBe(false);
  });

  test('managerName is the name of managerId', async () => {
    const phone = await openPhone(await team.join({ managerId: team.admin.id }));
    expect((await readSummary(phone, team.admin.id)).managerName).toBe('Dewi Lestari');
  });
});
