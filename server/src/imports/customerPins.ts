import { pinOf, type Point } from '../../../src/domain/geo';
import type { CustomerRow } from '../customers/rows';
import type { ImportState } from '../database/tables';
import { isSamePin } from './identity';
import type { MatchedRow } from './importer';

/** Returns the row's pin, or null if it has none or has the stored one. */
export function getDifferingPin(stored: CustomerRow | null, row: MatchedRow): Point | null {
  const pin = pinOf(row.values);
  return pin && !isSamePin(pin, stored && pinOf(stored)) ? pin : null;
}

/**
 * Whether the stored pin takes precedence over the file's differing `pin`. Only a row that matched
 * by code moves a pin, and never back to a position that someone corrected in the app.
 */
export function shouldKeepStoredPin(stored: CustomerRow, row: MatchedRow, pin: Point): boolean {
  const storedPin = pinOf(stored);
  if (!storedPin) return false;
  if (row.codeKey === null || row.codeKey !== stored.codeKey) return true;

  const { importState, earlierPins } = stored;
  const isSetInApp = !isSamePin(storedPin, importState?.lastPin);
  const supersededPins = [...earlierPins, importState && pinOf(importState), importState?.lastPin];
  return isSetInApp && supersededPins.some((supersededPin) => isSamePin(pin, supersededPin));
}

/** Returns the customer's import state once `row` is imported. `stored` is null for a new customer. */
export function getNextImportState(stored: CustomerRow | null, row: MatchedRow): ImportState {
  const { name = stored?.name ?? '', address = '', lat = null, lng = null } = row.values;
  const state = stored?.importState ?? { name, address, lat, lng, lastPin: null };
  return { ...state, lastPin: getDifferingPin(stored, row) ?? state.lastPin };
}
