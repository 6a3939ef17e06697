import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, GeoJsonProperties, Position } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type { TileSource } from '../../server/src/maps/tileSource';
import type { Point } from '../../src/domain/geo';
import type { TilesetInfo } from '../../src/domain/mapData';

const TILE_FORMAT = { version: 2, extent: 4096 };

function toPosition({ lat, lng }: Point): Position {
  return [lng, lat];
}

export function createLine(points: Point[], properties: GeoJsonProperties): Feature {
  const coordinates = points.map(toPosition);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function createPolygon(vertices: Point[], properties: GeoJsonProperties): Feature {
  const closedRing = [...vertices, ...vertices.slice(0, 1)].map(toPosition);
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [closedRing] } };
}

/** Encodes tiles on request. A feature is omitted from zoom levels below its `min_zoom` property. */
export function createGeoJsonTileSource(
  info: TilesetInfo,
  featuresByLayer: Record<string, Feature[]>,
): TileSource {
  const options = { maxZoom: info.maxZoom, extent: TILE_FORMAT.extent };
  const layers = Object.entries(featuresByLayer).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, options),
  }));

  return {
    info,
    async getTile({ z, x, y }) {
      if (z > info.maxZoom) return null;
      const entries = layers.flatMap(({ name, index }) => {
        const features = index
          .getTile(z, x, y)
          ?.features.filter(({ tags }) => z >= Number(tags?.min_zoom ?? 0));
        return features?.length ? [[name, { features }] as const] : [];
      });
      return entries.length > 0 ? fromGeojsonVt(Object.fromEntries(entries), TILE_FORMAT) : null;
    },
  };
}
