import { expect, vi } from 'vitest';
import { offerBackgroundPermission } from '../../../src/services/attendance/backgroundPermission';
import type { Permission } from '../../../src/services/platform';
import { test } from './fixtures';

const createPermissionMock = (status: Permission = 'undecided') => ({
  permission: async () => status,
  requestPermission: vi.fn(async (): Promise<Permission> => 'granted'),
});

test('an accepted rationale obtains the permission', async ({ scenario: { book } }) => {
  expect(await offerBackgroundPermission(book, createPermissionMock(), async () => true)).toBe(
    true,
  );
});

test('a declined rationale skips the system prompt', async ({ scenario: { book } }) => {
  const background = createPermissionMock();
  await offerBackgroundPermission(book, background, async () => false);
  expect(background.requestPermission).not.toHaveBeenCalled();
});

test('the rationale is shown once', async ({ scenario: { book } }) => {
  const confirmRationale = vi.fn(async () => false);
  await offerBackgroundPermission(book, createPermissionMock(), confirmRationale);
  await offerBackgroundPermission(book, createPermissionMock(), confirmRationale);
  expect(confirmRationale).toHaveBeenCalledOnce();
});

test.for(['granted', 'blocked'] as const)(
  'no rationale is shown when the permission is %s',
  async (status, { scenario: { book } }) => {
    const confirmRationale = vi.fn(async () => true);
    await offerBackgroundPermission(book, createPermissionMock(status), confirmRationale);
    expect(confirmRationale).not.toHaveBeenCalled();
  },
);
