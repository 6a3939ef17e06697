import { toInstant } from '../../domain/days';
import type { LocationReading } from '../../services/platform';

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
  mocked?: boolean;
}

export function toLocationReading({ coords, timestamp, mocked }: Position): LocationReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: toInstant(timestamp),
    mocked: mocked ?? false,
  };
}
