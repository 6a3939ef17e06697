import { createHash } from 'node:crypto';
import { z } from 'zod';
import { DAY, SECOND } from '../../../src/domain/clock';
import {
  mapInfoSchema,
  reverseGeocodeRequestSchema,
  reverseGeocodeResultSchema,
} from '../../../src/domain/mapData';
import { breaks } from '../../../src/domain/rules';
import type { SubjectRoutes } from '../dependencies';
import { reverseGeocode } from './reverseGeocode';
import { createStreetIndex } from './streetIndex';

/** The highest zoom level that the pmtiles package can address. */
const MAX_ZOOM = 26;
const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
const TILE_CACHE_CONTROL = `public, max-age=${DAY / SECOND}`;

const coordinateSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z
  .object({ z: coordinateSchema.max(MAX_ZOOM), x: coordinateSchema, y: coordinateSchema })
  .superRefine((params, context) => {
    const maxIndex = 2 ** params.z - 1;
    for (const axis of ['x', 'y'] as const) {
      if (params[axis] > maxIndex)
        context.addIssue({ code: 'custom', path: [axis], ...breaks('tooLarge', maxIndex) });
    }
  });

export const mapRoutes: SubjectRoutes = async (app, { tileSource }) => {
  const streetIndex = tileSource && createStreetIndex(tileSource);

  app.get(
    '/map',
    {
      config: { access: 'anyone' },
      schema: { summary: "Describe the server's map tiles", response: { 200: mapInfoSchema } },
    },
    async () => ({ tiles: tileSource?.info ?? null }),
  );

  app.get(
    '/map/tiles/:z/:x/:y',
    {
      config: { access: 'anyone' },
      compress: {
        encodings: ['gzip'],
        threshold: 0,
        customTypes: (contentType) => contentType === TILE_CONTENT_TYPE,
      },
      schema: {
        summary: 'Download a map tile',
        description: 'A Mapbox Vector Tile, or 204 if the map has no such tile.',
        params: tileParamsSchema,
      },
    },
    async ({ params, headers }, reply) => {
      // Not cacheable, so that streets appear as soon as the operator sets MAP_FILE.
      if (!tileSource) return reply.status(204).send();

      const tile = await tileSource.getTile(params);
      reply.header('cache-control', TILE_CACHE_CONTROL);
      if (!tile) return reply.status(204).send();

      const etag = `W/"${createHash('sha1').update(tile).digest('base64url')}"`;
      reply.header('etag', etag);
      if (headers['if-none-match']?.includes(etag)) return reply.status(304).send();
      return reply.type(TILE_CONTENT_TYPE).send(tile);
    },
  );

  app.post(
    '/geo/reverse',
    {
      schema: {
        summary: 'Find the address of a position',
        description: 'Towns are from GeoNames (geonames.org), CC BY 4.0.',
        body: reverseGeocodeRequestSchema,
        response: { 200: reverseGeocodeResultSchema },
      },
    },
    ({ body }) => reverseGeocode(body, streetIndex),
  );
};
