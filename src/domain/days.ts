// The only module that knows time zones. moment-timezone carries its own zone data, so a phone and
// the server agree on the day even when the phone's system has never heard of the zone.
import moment from 'moment-timezone';
import { DAY, MINUTE } from './clock';

/** A moment as ISO 8601 in UTC with milliseconds, so that text order is time order. */
export type Instant = string;
/** A calendar day, YYYY-MM-DD. */
export type Day = string;
/** A calendar month, YYYY-MM. */
export type Month = string;

export function toInstant(ms: number): Instant {
  return new Date(ms).toISOString();
}

export function getEarlierInstant(first: Instant, second: Instant): Instant {
  return first < second ? first : second;
}

export function getLaterInstant(first: Instant, second: Instant): Instant {
  return first > second ? first : second;
}

export function zoneNames(): string[] {
  return moment.tz.names();
}

/** The zone's name as the time zone database spells it, or null if there is no such zone. */
export function knownZone(name: string): string | null {
  return /^[A-Za-z][\w+/-]*$/.test(name) ? (moment.tz.zone(name)?.name ?? null) : null;
}

/** The ISO codes of the countries that keep this zone's time. */
export function zoneCountries(zone: string): string[] {
  return moment.tz.zone(zone)?.countries() ?? [];
}

function getZoneRules(zone: string): moment.MomentZone {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new RangeError(`Unknown time zone ${zone}`);
  return rules;
}

/** A date whose UTC fields show what a wall clock in the zone shows. */
export function wallClock(at: Instant | number, zone: string): Date {
  const ms = new Date(at).getTime();
  return new Date(ms - getZoneRules(zone).utcOffset(ms) * MINUTE);
}

export function dayOf(at: Instant | number, zone: string): Day {
  return wallClock(at, zone).toISOString().slice(0, 10);
}

/** Converts the local `time` (HH:mm) on `day` in `zone` to an instant. */
export function instantAt(day: Day, time: string, zone: string): Instant {
  // Equivalent to `moment.tz(text, zone)`, whose string parser is too slow to run per team member.
  const localMs = Date.parse(`${day}T${time}Z`);
  return toInstant(localMs + getZoneRules(zone).parse(localMs) * MINUTE);
}

export function addDays(day: Day, count: number): Day {
  return toInstant(Date.parse(day) + count * DAY).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function shiftMonth(month: Month, count: number): Month {
  const first = new Date(`${month}-01`);
  return toInstant(first.setUTCMonth(first.getUTCMonth() + count)).slice(0, 7);
}

/** The month's first and last day. */
export function monthSpan(month: Month): { from: Day; to: Day } {
  return { from: `${month}-01`, to: addDays(`${shiftMonth(month, 1)}-01`, -1) };
}
