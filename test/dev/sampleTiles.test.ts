import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { expect, test } from 'vitest';
import { createSampleTileSource } from '../../dev/map/sampleTiles';
import { BUILDINGS } from '../../dev/sample/streets';
import { DEPOT, STREETS } from '../../dev/sample/town';
import { createStreetIndex } from '../../server/src/maps/streetIndex';
import { projectToGrid } from '../../server/src/maps/tileGrid';

/** One tile contains the whole town at this zoom level. */
const TOWN_ZOOM = 10;

const tileSource = createSampleTileSource();

async function decodeDepotTile(z: number) {
  const { x, y } = projectToGrid(DEPOT, z);
  const tile = await tileSource.getTile({ z, x: Math.floor(x), y: Math.floor(y) });
  return new VectorTile(new Pbf(tile)).layers;
}

function listValues(layer, property: string) {
  return Array.from(
    { length: layer.length },
    (_, index) => layer.feature(index).properties[property],
  );
}

test('the roads layer names every street', async () => {
  const { roads } = await decodeDepotTile(TOWN_ZOOM);
  expect(listValues(roads, 'name')).toEqual(STREETS.map(({ name }) => name));
});

test.each([
  ['earth', 'earth', 15],
  ['buildings', 'building', 15],
  ['roads', 'major_road', 15],
  ['landuse', 'park', TOWN_ZOOM],
  ['water', 'lake', TOWN_ZOOM],
  ['water', 'river', TOWN_ZOOM],
])('the %s layer has a feature of kind %s at zoom %d', async (layerName, kind, zoom) => {
  const layers = await decodeDepotTile(zoom);
  expect(listValues(layers[layerName], 'kind')).toContain(kind);
});

test('buildings are omitted below their minimum zoom', async () => {
  expect(Object.keys(await decodeDepotTile(13))).not.toContain('buildings');
});

test("every building's own street is one of the two nearest", async () => {
  const index = createStreetIndex(tileSource);
  const unresolvedAddresses = [];
  for (const { address, pin } of BUILDINGS) {
    const names = (await index.findStreetNames(pin)).slice(0, 2);
    if (!names.some((name) => address.startsWith(name))) unresolvedAddresses.push(address);
  }
  expect(unresolvedAddresses).toEqual([]);
});
