import { wallClock, type Instant } from '../../../../src/domain/days';
import { distinctFlags, type Flag } from '../../../../src/domain/flags';

/** Converts an enum value such as `shop_closed` to "Shop closed". */
export function formatEnumValue(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export function formatFlags(flags: readonly Flag[]): string {
  return distinctFlags(flags)
    .map(({ kind }) => formatEnumValue(kind))
    .join(', ');
}

/** Returns the value of a `dateTime` cell: the local time in `timeZone` at `instant`. */
export function formatLocalTime(instant: Instant | null, timeZone: string): string | null {
  return instant && wallClock(instant, timeZone).toISOString().slice(0, 19).replace('T', ' ');
}
