import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../../src/domain/clock';
import { toInstant } from '../../src/domain/days';
import { isPingDue, trailOf, travelAlong, type Ping } from '../../src/domain/trail';
import { aPing, at, northOfShop, SHOP } from '../support/samples';
import { dayAfter, holds } from './examples';

const day = dayAfter({ inAccuracyM: 10, outAt: at('17:00') });
const travel = (pings: Ping[]) => travelAlong(trailOf(day, pings, []));
const everyFiveMinutes = (count: number, metresAt: (index: number) => number, accuracyM: number) =>
  Array.from({ length: count }, (_, index) =>
    aPing(toInstant(Date.parse(at('08:05')) + index * 5 * MINUTE), metresAt(index), accuracyM),
  );

test('a phone on a desk travels 0.0 km, whatever its fixes do', () => {
  const wobble = everyFiveMinutes(96, (index) => (index % 2 ? 33 : -33), 40);
  expect(travel([...wobble, aPing(at('12:01'), 2_200, 1_500)])).toEqual({
    distanceKm: 0,
    trackingStopped: false,
  });
});

test('a clean move of 0.01° of latitude is 1.11 km', () => {
  expect(travel([{ ...aPing(at('08:10')), lat: SHOP.lat + 0.01 }]).distanceKm).toBe(1.11);
});

test('a slow walk adds up, though each step is within the accuracy', () => {
  expect(travel(everyFiveMinutes(100, (index) => (index + 1) * 10, 12)).distanceKm).toBe(0.99);
});

test('only the time between clock-in and clock-out counts', () => {
  expect(travel([aPing(at('07:59'), 3_000), aPing(at('17:01'), 3_000)]).distanceKm).toBe(0);
});

test('check-ins and the clock-out are on the trail, unless their fix was weak', () => {
  const checkIn = (time: string, metres: number, checkInWeak: boolean) => ({
    checkInAt: at(time),
    checkInLat: northOfShop(metres).lat,
    checkInLng: SHOP.lng,
    checkInAccuracyM: 10,
    checkInWeak,
  });
  const thereAndBack = dayAfter({ outAt: at('17:00'), outLat: SHOP.lat, outLng: SHOP.lng });
  const trail = trailOf(
    thereAndBack,
    [],
    [checkIn('09:00', 1_000, false), checkIn('10:00', 9_000, true)],
  );
  expect(travelAlong(trail).distanceKm).toBe(2);
});

test('a silence shows that tracking stopped only when it ends somewhere else', () => {
  expect(travel([aPing(at('12:00'), 15)]).trackingStopped).toBe(false);
  expect(travel([aPing(at('08:10'), 3_000)]).trackingStopped).toBe(false);
  expect(travel([aPing(at('12:00'), 3_000)]).trackingStopped).toBe(true);
});

test('the order in which pings arrive changes nothing', () => {
  const pings = everyFiveMinutes(20, (index) => (index % 7) * 150, 10);
  holds(
    fc.property(fc.shuffledSubarray(pings, { minLength: pings.length }), (shuffled) => {
      expect(travel(shuffled)).toEqual(travel(pings));
    }),
  );
});

test('a ping is due every 100 m, and every 5 minutes at rest', () => {
  const last = aPing(at('09:00'));
  expect(isPingDue(null, last)).toBe(true);
  expect(isPingDue(last, aPing(at('09:04'), 99))).toBe(false);
  expect(isPingDue(last, aPing(at('09:01'), 101))).toBe(true);
  expect(isPingDue(last, aPing(at('09:05')))).toBe(true);
  expect(isPingDue(last, aPing(at('08:59'), 500))).toBe(false);
});
