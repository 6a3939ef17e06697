import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../src/domain/clock';
import { carriedClockFlags, clockFlags, fixFlags } from '../../src/domain/flags';
import { at } from '../support/samples';

const ms = (time: string) => Date.parse(at(time));
const serverNow = ms('09:40');

test.each([
  ['08:00', [{ kind: 'wrong_clock', minutes: 100 }]],
  ['09:35', []],
  ['09:45', []],
  ['09:46', [{ kind: 'wrong_clock', minutes: 6 }]],
])('a phone that says %s at 09:40 gets %j', (time, flags) => {
  expect(clockFlags({ serverNow, deviceNow: ms(time), recordedAt: at(time) })).toEqual(flags);
});

test('arriving six hours late flags nothing', () => {
  expect(clockFlags({ serverNow, deviceNow: serverNow, recordedAt: at('03:40') })).toEqual([]);
});

test('a clock that ran backwards is flagged, unless by mere seconds', () => {
  const ranBack = [{ kind: 'clock_ran_back', minutes: 90 }];
  expect(clockFlags({ serverNow, ranBackMs: 90 * MINUTE })).toEqual(ranBack);
  expect(clockFlags({ serverNow, recordedAt: at('11:10') })).toEqual(ranBack);
  expect(clockFlags({ serverNow, ranBackMs: 20 * SECOND })).toEqual([]);
});

test('a fix is weak beyond 100 m or when it was the last resort, and mocked when the system says so', () => {
  const good = { accuracyM: 100, mocked: false, weak: false };
  expect(fixFlags(good)).toEqual([]);
  expect(fixFlags({ ...good, accuracyM: 101 })).toEqual([{ kind: 'weak_fix', accuracyM: 101 }]);
  expect(fixFlags({ ...good, weak: true })).toEqual([{ kind: 'weak_fix', accuracyM: 100 }]);
  expect(fixFlags({ ...good, mocked: true })).toEqual([{ kind: 'mocked_fix' }]);
});

test("a rewrite keeps a record's first clock flag, and no other kind", () => {
  const first = { kind: 'wrong_clock', minutes: 100 } as const;
  expect(carriedClockFlags([{ kind: 'mocked_fix' }, first], [{ ...first, minutes: 7 }])).toEqual([
    first,
  ]);
});
