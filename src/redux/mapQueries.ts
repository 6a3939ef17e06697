import type { Point } from '../domain/geo';
import type { MapInfo, ReverseGeocodeResult } from '../domain/mapData';
import { serverReads } from './serverReads';

const mapQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    getMapInfo: build.query<MapInfo, void>({ query: () => (backend) => backend.getMapInfo() }),
    reverseGeocode: build.query<ReverseGeocodeResult, Point>({
      query: (point) => (backend) => backend.reverseGeocode(point),
    }),
  }),
});

export const { useGetMapInfoQuery, useReverseGeocodeQuery } = mapQueries;
