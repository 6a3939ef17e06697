import type { PinMove } from '../domain/customers';
import type { FlagPage, FlagQuery } from '../domain/flagReview';

export interface FlagCalls {
  listFlags(query: FlagQuery): Promise<FlagPage>;
  getPinMove(id: string): Promise<PinMove>;
}

export function createFlagCalls(get: <T>(url: string, params?: object) => Promise<T>): FlagCalls {
  return {
    listFlags: (query) => get('/flags', query),
    getPinMove: (id) => get(`/pin-moves/${encodeURIComponent(id)}`),
  };
}
