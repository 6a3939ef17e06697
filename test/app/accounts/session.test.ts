import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAppStore } from '../../../src/redux/createAppStore';
import {
  beginSession,
  changePassword,
  expireSession,
  resumeSession,
  signOut,
  updateMembership,
} from '../../../src/redux/sessionThunks';
import { loadSession } from '../../../src/services/session';
import { fakeClock } from '../../support/fakeClock';
import { memoryBackend } from '../../support/memoryBackend';
import { nodeDevice } from '../../support/nodeDevice';
import { apiOf, PASSWORD, startTeam } from '../../support/people';
import { at } from '../../support/samples';

const PASSWORD_CHANGE = { currentPassword: PASSWORD, password: 'a different password' };

let backend, admin, device, store;

beforeEach(async () => {
  backend = memoryBackend(fakeClock(at('08:00')));
  ({ admin } = await startTeam(backend));
  device = nodeDevice(backend.clock, backend.connector(backend.clock));
  store = createAppStore(device);
  await store.dispatch(beginSession(admin.session));
});

const getSession = () => store.getState().session.current;

const isTokenValid = (token) =>
  apiOf(backend, token)
    .pull({})
    .then(
      () => true,
      () => false,
    );

test('resumeSession restores the stored session offline', async () => {
  device.line.fail('unreachable');
  store = createAppStore(device.restart());
  await store.dispatch(resumeSession());
  expect(getSession()).toEqual(admin.session);
});

describe('signOut', () => {
  test('removes the stored session offline', async () => {
    device.line.fail('unreachable');
    await store.dispatch(signOut());
    expect(await loadSession(device.secureStorage)).toBeNull();
  });

  test('revokes the token on the server', async () => {
    await store.dispatch(signOut());
    await expect.poll(() => isTokenValid(admin.session.token)).toBe(false);
  });

  test('stops location tracking', async () => {
    await device.tracker.start();
    await store.dispatch(signOut());
    expect(device.tracking).toBe(false);
  });
});

describe('expireSession', () => {
  test('ends the session of the current token', async () => {
    await store.dispatch(expireSession(admin.session.token));
    expect(store.getState().session).toMatchObject({ current: null, expired: true });
  });

  test('ignores a replaced token', async () => {
    await store.dispatch(expireSession('previous-token'));
    expect(getSession()).toEqual(admin.session);
  });
});

describe('changePassword', () => {
  test('stores a valid token', async () => {
    await store.dispatch(changePassword(PASSWORD_CHANGE));
    expect(await isTokenValid((await loadSession(device.secureStorage)).token)).toBe(true);
  });

  test('obtains a valid token when the response is lost', async () => {
    device.line.fail('answer_lost', { only: 'changePassword' });
    await store.dispatch(changePassword(PASSWORD_CHANGE));
    expect(await isTokenValid(getSession().token)).toBe(true);
  });

  test('keeps the session when a 401 precedes the response', async () => {
    let expiry;
    device.line.intercept(async (_call, sendRequest) => {
      const response = await sendRequest();
      expiry = store.dispatch(expireSession(admin.session.token));
      await setImmediate();
      return response;
    });
    await store.dispatch(changePassword(PASSWORD_CHANGE));
    await expiry;
    expect(getSession()).not.toBeNull();
  });
});

describe('updateMembership', () => {
  test('discards a response that arrives after sign-out', async () => {
    await store.dispatch(
      updateMembership(async (_backend, { user, team }) => {
        await store.dispatch(signOut());
        return { user, team };
      }),
    );
    expect(getSession()).toBeNull();
  });

  test('ends the session on a 401', async () => {
    await admin.api.signOut();
    const request = store.dispatch(updateMembership((api) => api.redeemInvite('AAAAAAAA')));
    await expect(request).rejects.toMatchObject({ failure: 'signed_out' });
    expect(getSession()).toBeNull();
  });
});
