import { describe, expect, test, vi } from 'vitest';
import { SECOND } from '../../../src/domain/clock';
import type { Fix } from '../../../src/domain/geo';
import { takeFix } from '../../../src/services/fixes';
import type { Locator } from '../../../src/services/platform';
import { fakeClock } from '../../support/fakeClock';
import { aPing, at, SHOP } from '../../support/samples';
import { clockIn } from './fieldWork';
import { onTheServer } from './harness';

const hang = () => new Promise<never>(() => undefined);
const fresh = (accuracyM = 10) => aPing(at('08:00'), 0, accuracyM);
const anHourOld = async () => aPing(at('07:00'));
const WEAK = { ...SHOP, accuracyM: 10, mocked: false, weak: true };

/** What the rep has after 30 s. */
async function fixFrom(locator: Partial<Locator>, clock = fakeClock(at('08:00'))) {
  const granted = async () => 'granted' as const;
  const taking = takeFix(
    {
      permission: granted,
      requestPermission: granted,
      isEnabled: async () => true,
      current: hang,
      lastKnown: async () => null,
      ...locator,
    },
    clock,
  );
  await clock.advance(30 * SECOND);
  return Promise.race([taking, 'still waiting']);
}

test('a good fix is taken at the first try', async () => {
  const current = vi.fn(async () => fresh(100));
  expect(await fixFrom({ current })).toEqual({
    ...SHOP,
    accuracyM: 100,
    mocked: false,
    weak: false,
  });
  expect(current).toHaveBeenCalledOnce();
});

test('an inaccurate fix is tried three more times, and the best is kept as weak', async () => {
  const accuracies = [900, 150, 400, 600, 5];
  const current = async () => fresh(accuracies.shift());
  expect(await fixFrom({ current, lastKnown: anHourOld })).toEqual({ ...WEAK, accuracyM: 150 });
  expect(accuracies).toEqual([5]);
});

test('a failed try is followed by another', async () => {
  const current = vi.fn(async () => fresh()).mockRejectedValueOnce(new Error('No satellites'));
  expect(await fixFrom({ current })).toMatchObject({ weak: false });
});

test.each([
  ['hangs', { current: hang, lastKnown: anHourOld }],
  ['answers with a fix from an hour ago', { current: anHourOld }],
])(
  'when the location call %s, the rep can go on within 30 s with a weak fix',
  async (_name, locator) => {
    expect(await fixFrom(locator)).toEqual(WEAK);
  },
);

test('the 30 s hold when the clock is set back meanwhile', async () => {
  const clock = fakeClock(at('09:00'));
  const current = vi.fn<Locator['current']>(hang).mockImplementationOnce(() => {
    clock.set(at('08:00'));
    return anHourOld();
  });
  expect(await fixFrom({ current }, clock)).toEqual(WEAK);
});

test.each<[string, Partial<Locator>]>([
  ['denied', { requestPermission: async () => 'denied' }],
  ['blocked', { requestPermission: async () => 'blocked' }],
  ['switched_off', { isEnabled: async () => false, lastKnown: anHourOld }],
  ['no_position', { lastKnown: hang }],
])('says why there is no fix: %s', async (reason, locator) => {
  expect(await fixFrom(locator)).toBe(reason);
});

describe('on the server', () => {
  onTheServer();

  test.for([
    ['mocked_fix', async () => ({ ...fresh(), mocked: true })],
    ['weak_fix', anHourOld],
  ] as const)(
    'a doubtful fix is saved, and shown to the manager as %s',
    async ([kind, current], { phone, admin, rep }) => {
      await clockIn(phone, (await fixFrom({ current })) as Fix);
      await phone.book.sync.run();
      const { items } = await admin.api.workedMonth({ userId: rep.id, month: '2027-01' });
      expect(items).toMatchObject([{ attendance: { state: 'in', flags: [{ kind }] } }]);
    },
  );
});
