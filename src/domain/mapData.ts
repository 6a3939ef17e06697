// The requests and responses of the server's map and geocoding routes.
import { z } from 'zod';
import * as field from './fields';

const tilesetInfoSchema = z.object({
  /** The highest zoom level that has tiles. A client scales those tiles for higher levels. */
  maxZoom: z.int().min(0),
  /** West, south, east and north, in degrees. */
  bounds: z.tuple([field.longitude, field.latitude, field.longitude, field.latitude]),
  /** Plain text, which must be displayed on the map. */
  attribution: z.string(),
});
export type TilesetInfo = z.infer<typeof tilesetInfoSchema>;

/** `tiles` is null when the server has no map file. */
export const mapInfoSchema = z.object({ tiles: tilesetInfoSchema.nullable() });
export type MapInfo = z.infer<typeof mapInfoSchema>;

export const reverseGeocodeRequestSchema = z.object({ lat: field.latitude, lng: field.longitude });

export const reverseGeocodeResultSchema = z.object({
  /** "Street, Town", either part alone, or null when neither is near. */
  address: z.string().nullable(),
  /** Up to two more addresses in the same format, nearest first. */
  alternatives: z.array(z.string()),
});
export type ReverseGeocodeResult = z.infer<typeof reverseGeocodeResultSchema>;
