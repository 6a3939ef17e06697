import { toInstant } from '../../domain/days';
import type { Sighting } from '../../services/platform';

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
  mocked?: boolean;
}

export function sightingOf({ coords, timestamp, mocked }: Position): Sighting {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: toInstant(timestamp),
    mocked: mocked ?? false,
  };
}
