import type { TFunction } from 'i18next';
import { DAY, HOUR, MINUTE } from '../domain/clock';
import { dayOf, daysBetween, wallClock, type Day, type Instant, type Month } from '../domain/days';
import type { Money } from '../domain/money';

const DAY_STYLES = {
  /** Thursday 21 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 21 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 21 Jan 2027 */
  dated: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Figures and dates in the reader's locale, the team's currency and the member's zone. */
export interface Formats {
  number(value: number): string;
  list(items: readonly string[]): string;
  money(amount: Money): string;
  /** Without cents, for targets and headlines. */
  roundMoney(amount: Money): string;
  /** 650 m, or 1.4 km. */
  distance(metres: number): string;
  kilometres(km: number): string;
  hours(hours: number): string;
  minutes(minutes: number): string;
  time(at: Instant, zone?: string): string;
  day(day: Day | Month, style: keyof typeof DAY_STYLES): string;
  /** just now, 4 min ago, 2 h ago, 3 days ago. */
  ago(at: Instant, now: Instant): string;
  /** today, yesterday, 9 days ago: by the calendar. */
  daysAgo(at: Instant, today: Day): string;
}

interface Reader {
  locale: string;
  currency: string;
  zone: string;
}

export function createFormats({ locale, currency, zone }: Reader, t: TFunction): Formats {
  const decimals = (least: number, most = least): Intl.NumberFormatOptions => ({
    minimumFractionDigits: least,
    maximumFractionDigits: most,
  });
  const inCurrency = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const whole = new Intl.NumberFormat(locale, decimals(0));
  const tenths = new Intl.NumberFormat(locale, decimals(1));
  const hundredths = new Intl.NumberFormat(locale, decimals(2));
  const exactMoney = new Intl.NumberFormat(locale, { ...inCurrency, ...decimals(2) });
  const roundMoney = new Intl.NumberFormat(locale, { ...inCurrency, ...decimals(0) });

  // Intl only ever sees UTC: Hermes throws on a zone name that the phone lacks.
  const clockFace = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });
  const calendars: Partial<Record<keyof typeof DAY_STYLES, Intl.DateTimeFormat>> = {};

  const kilometres = (km: number): string =>
    t('units.kilometres', { value: (km < 100 ? tenths : whole).format(km) });

  // Cached by day count, because every row of the customer list shows one and a plural is slow.
  const daysAgoTexts: Record<number, string> = {};
  function formatDaysAgo(count: number): string {
    if (count === 0) return t('ago.today');
    return count === 1 ? t('ago.yesterday') : t('ago.days', { count });
  }

  return {
    number: (value) => whole.format(value),
    // Hermes has no Intl.ListFormat.
    list: (items) => items.join(t('listSeparator')),
    money: (amount) => exactMoney.format(amount as `${number}`),
    roundMoney: (amount) => roundMoney.format(amount as `${number}`),
    distance: (metres) =>
      Math.round(metres) < 1000
        ? t('units.metres', { value: whole.format(metres) })
        : kilometres(metres / 1000),
    kilometres,
    hours: (hours) => t('units.hours', { value: hundredths.format(hours) }),
    minutes: (minutes) => t('units.minutes', { value: whole.format(minutes) }),
    time: (at, inZone = zone) => clockFace.format(wallClock(at, inZone)),
    day(day, style) {
      calendars[style] ??= new Intl.DateTimeFormat(locale, {
        ...DAY_STYLES[style],
        calendar: 'gregory',
        timeZone: 'UTC',
      });
      return calendars[style].format(new Date(day));
    },
    ago(at, now) {
      const ms = Date.parse(now) - Date.parse(at);
      if (ms < MINUTE) return t('ago.now');
      if (ms < HOUR) return t('ago.minutes', { count: Math.floor(ms / MINUTE) });
      return ms < DAY
        ? t('ago.hours', { count: Math.floor(ms / HOUR) })
        : t('ago.days', { count: Math.floor(ms / DAY) });
    },
    daysAgo(at, today) {
      const count = Math.max(0, daysBetween(dayOf(at, zone), today));
      return (daysAgoTexts[count] ??= formatDaysAgo(count));
    },
  };
}

/** Joins the parts of a status line, leaving out those that are empty. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
