import { describe, expect, test, vi } from 'vitest';
import { httpConnector } from '../../../src/api/httpBackend';
import { createServerFixture } from '../support/fixture';
import { BANDUNG, BANDUNG_TILE, createStreet, createTileSource, TILESET_INFO } from './fixtures';

const TILE_PATH = `/map/tiles/${BANDUNG_TILE.z}/${BANDUNG_TILE.x}/${BANDUNG_TILE.y}`;

function connectBackend({ clock, server }, token?: string) {
  return httpConnector(clock)({ serverUrl: server.url, token });
}

describe('with a tile source', () => {
  const tileSource = createTileSource([createStreet('Jl. Braga', BANDUNG, 10)]);
  const fixture = createServerFixture({ tileSource });
  const requestTile = (headers = {}) =>
    fixture.anonymous.sendRequest('GET', TILE_PATH, undefined, headers);

  test('GET /map describes the tiles without a token', async () => {
    expect(await connectBackend(fixture).getMapInfo()).toEqual({ tiles: TILESET_INFO });
  });

  test('a tile is served without a token', async () => {
    const expectedBody = Buffer.from(await tileSource.getTile(BANDUNG_TILE));
    expect((await requestTile()).body).toEqual(expectedBody);
  });

  test.each([
    ['content-type', 'application/vnd.mapbox-vector-tile'],
    ['content-encoding', 'gzip'],
    ['cache-control', 'public, max-age=86400'],
    ['access-control-allow-origin', '*'],
  ])('a tile requested by a file:// page has %s: %s', async (name, expectedValue) => {
    const { headers } = await requestTile({ origin: 'null' });
    expect(headers.get(name)).toBe(expectedValue);
  });

  test('a tile is not compressed for a client that does not accept gzip', async () => {
    const { headers } = await requestTile({ 'accept-encoding': 'identity' });
    expect(headers.get('content-encoding')).toBeNull();
  });

  test('a request with the current ETag gets 304', async () => {
    const { headers } = await requestTile();
    expect((await requestTile({ 'if-none-match': headers.get('etag') })).status).toBe(304);
  });

  test('a request with an outdated ETag gets the tile', async () => {
    const { headers } = await requestTile();
    vi.spyOn(tileSource, 'getTile').mockResolvedValueOnce(Uint8Array.of(26, 0));
    expect((await requestTile({ 'if-none-match': headers.get('etag') })).status).toBe(200);
  });

  test('a failed tile read is not cacheable', async () => {
    vi.spyOn(tileSource, 'getTile').mockRejectedValueOnce(new Error('EIO'));
    const { status, headers } = await requestTile();
    expect([status, headers.get('cache-control')]).toEqual([500, 'no-store']);
  });

  test('a tile that the source lacks gets 204', async () => {
    expect(await fixture.anonymous.fetchStatus('GET', '/map/tiles/15/0/32767')).toBe('204');
  });

  test.each([
    ['27/0/0', 'z'],
    ['-1/0/0', 'z'],
    ['2/4/0', 'x'],
    ['2/1.5/0', 'x'],
    ['2/0/4', 'y'],
    ['2/0/north', 'y'],
  ])('the tile %s is rejected for its %s', async (coordinates, parameter) => {
    const response = await fixture.anonymous.sendRequest('GET', `/map/tiles/${coordinates}`);
    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid', message: expect.stringMatching(`^${parameter}: `) },
    });
  });

  test('POST /geo/reverse returns the street and the town', async () => {
    const { token } = await fixture.createAdmin();
    const result = await connectBackend(fixture, token).reverseGeocode(BANDUNG);
    expect(result).toEqual({ address: 'Jl. Braga, Bandung', alternatives: [] });
  });

  test.each([{ lat: 91, lng: 0 }, { lat: 0, lng: -181 }, { lat: '1', lng: 1 }, { lat: 1 }])(
    'POST /geo/reverse rejects %j',
    async (body) => {
      const admin = await fixture.createAdmin();
      expect(await admin.fetchStatus('POST', '/geo/reverse', body)).toBe('400 invalid');
    },
  );
});

describe('without a tile source', () => {
  const fixture = createServerFixture();

  test('GET /map reports no tiles', async () => {
    expect(await connectBackend(fixture).getMapInfo()).toEqual({ tiles: null });
  });

  test('a tile gets an uncacheable 204', async () => {
    const { status, headers } = await fixture.anonymous.sendRequest('GET', TILE_PATH);
    expect([status, headers.get('cache-control')]).toEqual([204, 'no-store']);
  });

  test('POST /geo/reverse returns the town alone', async () => {
    const admin = await fixture.createAdmin();
    const result = await admin.post('/geo/reverse', BANDUNG);
    expect(result).toEqual({ address: 'Bandung', alternatives: [] });
  });
});
