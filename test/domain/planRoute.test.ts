import { describe, expect, test } from 'vitest';
import { estimateRemainingRoute, optimizeStops } from '../../src/domain/planRoute';
import { metresNorth, SHOP } from '../support/teamOverHttp';

/** A stop `northM` metres north of `SHOP`, or without a pin if that is null. */
const createStop = (northM, status = 'planned') => ({
  northM,
  status,
  customer: northM === null ? { lat: null, lng: null } : metresNorth(northM),
});
const createStops = (offsets) => offsets.map((northM) => createStop(northM));
const getOffsets = (stops) => stops.map(({ northM }) => northM);

describe('optimizeStops', () => {
  test.each([
    ['a visited stop', createStop(900, 'visited')],
    ['a skipped stop', createStop(900, 'skipped')],
    ['a stop without a pin', createStop(null)],
  ])('keeps the index of %s', (_name, fixedStop) => {
    const { nearestNeighbour } = optimizeStops([createStop(300), fixedStop, createStop(100)], SHOP);
    expect(getOffsets(nearestNeighbour)).toEqual([100, fixedStop.northM, 300]);
  });

  test('returns a shorter order with its saving', () => {
    expect(optimizeStops(createStops([1_000, -150, 100]), SHOP).shorter).toEqual({
      stops: createStops([-150, 100, 1_000]),
      savingM: expect.closeTo(200, 0),
    });
  });

  test('returns no shorter order if nearest-neighbour is the shortest', () => {
    expect(optimizeStops(createStops([300, 100, 200]), SHOP).shorter).toBeNull();
  });

  test('counts only open stops towards the limit of 25', () => {
    const offsets = Array.from({ length: 26 }, (_, index) => 2_600 - index * 100);
    const stops = [createStop(0, 'visited'), ...createStops(offsets)];
    const expectedOffsets = [0, ...offsets.slice(0, 25).toReversed(), 100];
    expect(getOffsets(optimizeStops(stops, SHOP).nearestNeighbour)).toEqual(expectedOffsets);
  });
});

describe('estimateRemainingRoute', () => {
  const openStops = [
    createStop(500),
    createStop(9_000, 'skipped'),
    createStop(null),
    createStop(800),
  ];
  const visitedStops = [createStop(100, 'visited'), createStop(200, 'visited')];

  test.each([
    { startType: 'position', stops: [...visitedStops, ...openStops], position: SHOP, lengthM: 800 },
    {
      startType: 'lastVisit',
      stops: [...visitedStops, ...openStops],
      position: null,
      lengthM: 600,
    },
    { startType: 'firstStop', stops: openStops, position: null, lengthM: 300 },
  ])('measures the open stops from $startType', ({ startType, stops, position, lengthM }) => {
    expect(estimateRemainingRoute(stops, position)).toMatchObject({
      startType,
      lengthM: expect.closeTo(lengthM, 0),
    });
  });

  test('measures the full route when every stop is visited', () => {
    expect(estimateRemainingRoute(visitedStops, SHOP)).toMatchObject({
      scope: 'total',
      lengthM: expect.closeTo(100, 0),
    });
  });

  test('returns null if no stop has a pin', () => {
    expect(estimateRemainingRoute([createStop(null)], SHOP)).toBeNull();
  });
});
