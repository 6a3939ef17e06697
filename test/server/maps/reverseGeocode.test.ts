import { describe, expect, test, vi } from 'vitest';
import { offsetPoint } from '../../../dev/sample/town';
import { reverseGeocode } from '../../../server/src/maps/reverseGeocode';
import { createStreetIndex } from '../../../server/src/maps/streetIndex';
import { BANDUNG, createStreet, createTileSource, MID_PACIFIC } from './fixtures';

const createIndex = (roads, info?) => createStreetIndex(createTileSource(roads, info));

describe('the address', () => {
  test('is the nearest street with the town, and the next two are the alternatives', async () => {
    const index = createIndex([
      createStreet('Fourth', BANDUNG, 90),
      createStreet('Second', BANDUNG, -30),
      createStreet('First', BANDUNG, 10),
      createStreet('Third', BANDUNG, 60),
    ]);
    expect(await reverseGeocode(BANDUNG, index)).toEqual({
      address: 'First, Bandung',
      alternatives: ['Second, Bandung', 'Third, Bandung'],
    });
  });

  test('is the town alone where the map has no street', async () => {
    const result = await reverseGeocode(BANDUNG, createIndex([]));
    expect(result).toEqual({ address: 'Bandung', alternatives: [] });
  });

  test('is the street alone far from any town', async () => {
    const index = createIndex([createStreet('Reef Road', MID_PACIFIC, 10)]);
    expect((await reverseGeocode(MID_PACIFIC, index)).address).toBe('Reef Road');
  });

  test.each([MID_PACIFIC, { lat: 90, lng: 0 }, { lat: -90, lng: 180 }])(
    'is null at %j, far from everything',
    async (point) => {
      const result = await reverseGeocode(point, createIndex([]));
      expect(result).toEqual({ address: null, alternatives: [] });
    },
  );

  test.each([
    ['Sant Julià de Lòria', { lat: 42.4637, lng: 1.4913 }],
    ['Bulawayo', { lat: -20.15, lng: 28.583 }],
  ])('is %s near that town, without a map', async (expectedTown, point) => {
    expect((await reverseGeocode(point)).address).toBe(expectedTown);
  });
});

describe('the street index', () => {
  test('measures to the nearest point of a segment, not to its vertices', async () => {
    const index = createIndex([
      createStreet('Vertex at 30 m', offsetPoint(BANDUNG, 80, 0), 0),
      createStreet('Midpoint at 10 m', BANDUNG, 10),
    ]);
    expect(await index.findStreetNames(BANDUNG)).toEqual(['Midpoint at 10 m', 'Vertex at 30 m']);
  });

  test.each([0, 45, -70])('searches a radius of 150 m at latitude %d', async (lat) => {
    const point = { lat, lng: 20 };
    const index = createIndex([createStreet('Near', point, 147), createStreet('Far', point, -153)]);
    expect(await index.findStreetNames(point)).toEqual(['Near']);
  });

  test('merges names that differ only in case or accents', async () => {
    const index = createIndex([
      createStreet('rue emile', BANDUNG, 20),
      createStreet('Rue Émile', BANDUNG, 10),
    ]);
    expect(await index.findStreetNames(BANDUNG)).toEqual(['Rue Émile']);
  });

  test.each([
    { name: ' ' },
    { is_tunnel: true },
    { kind: 'rail' },
    { kind: 'ferry' },
    { kind: 'other', kind_detail: 'platform' },
  ])('ignores a road with %j', async (properties) => {
    const index = createIndex([createStreet('Ignored', BANDUNG, 5, properties)]);
    expect(await index.findStreetNames(BANDUNG)).toEqual([]);
  });

  test.each([
    { kind: 'path', kind_detail: 'footway' },
    { kind: 'other', kind_detail: 'living_street' },
  ])('includes a road with %j', async (properties) => {
    const index = createIndex([createStreet('Alley', BANDUNG, 5, properties)]);
    expect(await index.findStreetNames(BANDUNG)).toEqual(['Alley']);
  });

  // The equator and the prime meridian are tile borders. Each street ends outside the tile buffer.
  test.each([
    ['a row border', { lat: -0.0002, lng: 20 }, { lat: 0.0008, lng: 20 }],
    ['a column border', { lat: 10, lng: 0.0002 }, { lat: 10, lng: -0.001 }],
    ['a tile corner', { lat: 0.0001, lng: -0.0001 }, { lat: -0.0005, lng: 0.001 }],
    ['the antimeridian, eastwards', { lat: -16.8, lng: 179.9998 }, { lat: -16.8, lng: -179.999 }],
    ['the antimeridian, westwards', { lat: -16.8, lng: -180 }, { lat: -16.8, lng: 179.999 }],
  ])('finds a street across %s', async (_title, point, streetMidpoint) => {
    const index = createIndex([createStreet('Border Road', streetMidpoint, 0)]);
    expect(await index.findStreetNames(point)).toEqual(['Border Road']);
  });

  test('requests no row beyond the northern edge of the grid', async () => {
    const tileSource = createTileSource([]);
    const getTile = vi.spyOn(tileSource, 'getTile');
    await createStreetIndex(tileSource).findStreetNames({ lat: 85.051, lng: 0 });
    expect(Math.min(...getTile.mock.calls.map(([{ y }]) => y))).toBe(0);
  });

  test.each([
    [13, []],
    [14, ['Jl. Braga']],
    [18, ['Jl. Braga']],
  ])('with maxZoom %d finds %j', async (maxZoom, expectedNames) => {
    const index = createIndex([createStreet('Jl. Braga', BANDUNG, 10)], { maxZoom });
    expect(await index.findStreetNames(BANDUNG)).toEqual(expectedNames);
  });

  test('retries a tile after a failed read', async () => {
    const tileSource = createTileSource([createStreet('Jl. Braga', BANDUNG, 10)]);
    vi.spyOn(tileSource, 'getTile').mockRejectedValueOnce(new Error('EIO'));
    const index = createStreetIndex(tileSource);
    await expect(index.findStreetNames(BANDUNG)).rejects.toThrow('EIO');
    expect(await index.findStreetNames(BANDUNG)).toEqual(['Jl. Braga']);
  });

  test('serves concurrent lookups in more tiles than its cache holds', async () => {
    const points = Array.from({ length: 100 }, (_, lng) => ({ lat: 10, lng }));
    const index = createIndex(points.map((point) => createStreet(`Road ${point.lng}`, point, 10)));
    const results = await Promise.all(points.map((point) => index.findStreetNames(point)));
    expect(results).toEqual(points.map(({ lng }) => [`Road ${lng}`]));
  });
});
