import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween, pinOf } from '../../src/domain/geo';
import { holds } from './examples';

const degrees = (max: number) =>
  fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
const points = fc.record({ lat: degrees(90), lng: degrees(180) });

test.each([
  ['0.01° of latitude', { lat: -6.2, lng: 106.8 }, { lat: -6.19, lng: 106.8 }, 1_112],
  ['0.01° of longitude at 60° north', { lat: 60, lng: 10 }, { lat: 60, lng: 10.01 }, 556],
  ['across the date line', { lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 }, 1_112],
  ['to the far side of the earth', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015_114],
])('measures %s', (_name, from, to, metres) => {
  expect(Math.round(metresBetween(from, to))).toBe(metres);
});

test('is the same both ways, and a detour is never shorter', () => {
  holds(
    fc.property(points, points, points, (a, b, c) => {
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a));
      expect(metresBetween(a, c)).toBeLessThan(metresBetween(a, b) + metresBetween(b, c) + 1);
    }),
  );
});

test('0, 0 is a pin, and half of one is none', () => {
  expect(pinOf({ lat: 0, lng: 0 })).toEqual({ lat: 0, lng: 0 });
  expect(pinOf({ lat: 1, lng: null })).toBeNull();
});
