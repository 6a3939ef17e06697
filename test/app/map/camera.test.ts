import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitCamera, getVisibleBounds, STREET_ZOOM } from '../../../src/components/map/camera';
import { metresBetween } from '../../../src/domain/geo';
import { northOfShop, SHOP } from '../../support/samples';

const SIZE = { width: 354, height: 600 };

test('a single point is centred at street zoom', () => {
  expect(fitCamera({ route: [SHOP] }, SIZE)).toEqual({
    center: { lat: expect.closeTo(SHOP.lat, 8), lng: SHOP.lng },
    zoom: STREET_ZOOM,
  });
});

test('every point of a route is in view', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -70, max: 70, noNaN: true }),
    lng: fc.double({ min: -60, max: 60, noNaN: true }),
  });
  const property = fc.property(fc.array(pointArbitrary, { minLength: 1 }), (route) => {
    const { west, south, east, north } = getVisibleBounds(fitCamera({ route }, SIZE), SIZE);
    return route.every(({ lat, lng }) => lat > south && lat < north && lng > west && lng < east);
  });
  fc.assert(property, { seed: 1 });
});

test.for([1_000, 3_000, 5_000, 10_000])('a circle of %i m fills most of the width', (radiusM) => {
  const camera = fitCamera({ circle: { center: SHOP, radiusM } }, SIZE);
  const halfWidthM = metresBetween(SHOP, { ...SHOP, lng: getVisibleBounds(camera, SIZE).east });
  expect(radiusM / halfWidthM).toSatisfy((ratio) => ratio > 0.65 && ratio < 1);
});

test('a route across the antimeridian is centred between its points', () => {
  const route = [
    { lat: -16.8, lng: 179.97 },
    { lat: -16.8, lng: -179.99 },
  ];
  expect(fitCamera({ route }, SIZE).center.lng).toBeCloseTo(179.99, 6);
});

test('a distant position does not change the camera', () => {
  const route = [SHOP, northOfShop(900)];
  const position = { lat: 50, lng: 8 };
  expect(fitCamera({ route, position }, SIZE)).toEqual(fitCamera({ route }, SIZE));
});
