import type { Language } from '../text';
import { DAY_MS, formatUtcTime, HOUR_MS, MINUTE_MS, toLocalTimeMs } from '../time';
import { createRoadFormatter, type RoadFormatter } from './road-formatter';

const NO_BREAK_SPACE = '\u00a0';

const LOCALES = {
  en: {
    tag: 'en-GB',
    decimalSeparator: '.',
    units: { days: 'd', hours: 'h', minutes: 'min' },
    ages: { now: 'just now', days: 'd ago', hours: 'h ago', minutes: 'min ago' },
  },
  hu: {
    tag: 'hu-HU',
    decimalSeparator: ',',
    units: { days: 'nap', hours: 'óra', minutes: 'perc' },
    ages: { now: 'épp most', days: 'napja', hours: 'órája', minutes: 'perce' },
  },
} satisfies Record<Language, unknown>;

/** Dates and times are always those of Hungary. A no-break space joins a number and its unit. */
export interface Formatter extends RoadFormatter {
  /** `19 000`, `2.5` */
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** `1 200 Ft` */
  formatPrice: (forints: number) => string;
  /** `80 m`, `1.2 km`, `14 km` */
  formatDistance: (distanceMeters: number) => string;
  /** `45 min`, `1 h 5 min`, `2 d 3 h`, rounded down. */
  formatDuration: (durationMs: number) => string;
  /** `just now`, `5 min ago`, `2 h ago` */
  formatAge: (ageMs: number) => string;
  /** `08:05` */
  formatTime: (timestampMs: number) => string;
  /** `15 Mar 2027` */
  formatDate: (timestampMs: number) => string;
  /** `15 Mar` */
  formatShortDate: (timestampMs: number) => string;
  /** `15 Mar 2027 08:05` */
  formatDateTime: (timestampMs: number) => string;
  /** `March 2027` */
  formatMonth: (timestampMs: number) => string;
  /** `Mar` */
  formatShortMonth: (timestampMs: number) => string;
  /** `Monday` */
  formatWeekday: (timestampMs: number) => string;
  /** `Mon` */
  formatShortWeekday: (timestampMs: number) => string;
}

function appendUnit(value: number | string, unit: string): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

function createFormatter(language: Language): Formatter {
  const { tag, decimalSeparator, units, ages } = LOCALES[language];

  // `Intl.NumberFormat` does not group four-digit numbers in Hungarian, and varies between phones.
  function formatNumber(value: number, fractionDigitCount = 0): string {
    const [integerDigits = '', fractionDigits] = value.toFixed(fractionDigitCount).split('.');
    const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
    return fractionDigits ? `${groupedDigits}${decimalSeparator}${fractionDigits}` : groupedDigits;
  }

  /** Constructing a format takes milliseconds on a phone, so it is deferred to the first use. */
  function createDateFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (timestampMs: number) => {
      format ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
      return format.format(toLocalTimeMs(timestampMs));
    };
  }

  const formatDate = createDateFormat({ year: 'numeric', month: 'short', day: 'numeric' });
  const formatTime = (timestampMs: number) => formatUtcTime(toLocalTimeMs(timestampMs));

  return {
    ...createRoadFormatter(language),
    formatNumber,
    formatPrice: (forints) => appendUnit(formatNumber(forints), 'Ft'),
    formatDistance(distanceMeters) {
      const roundedMeters = Math.round(distanceMeters / 10) * 10;
      if (roundedMeters < 1000) return appendUnit(roundedMeters, 'm');
      return appendUnit(formatNumber(roundedMeters / 1000, roundedMeters < 9950 ? 1 : 0), 'km');
    },
    formatDuration(durationMs) {
      const dayCount = Math.floor(durationMs / DAY_MS);
      const parts = [
        { count: dayCount, unit: units.days },
        { count: Math.floor((durationMs % DAY_MS) / HOUR_MS), unit: units.hours },
        {
          count: dayCount > 0 ? 0 : Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
          unit: units.minutes,
        },
      ].filter(({ count }) => count > 0);
      if (parts.length === 0) return appendUnit(0, units.minutes);
      return parts.map(({ count, unit }) => appendUnit(count, unit)).join(' ');
    },
    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return ages.now;
      if (ageMs < HOUR_MS) return appendUnit(Math.floor(ageMs / MINUTE_MS), ages.minutes);
      if (ageMs < DAY_MS) return appendUnit(Math.floor(ageMs / HOUR_MS), ages.hours);
      return appendUnit(Math.floor(ageMs / DAY_MS), ages.days);
    },
    formatTime,
    formatDate,
    formatShortDate: createDateFormat({ month: 'short', day: 'numeric' }),
    formatDateTime: (timestampMs) => `${formatDate(timestampMs)} ${formatTime(timestampMs)}`,
    formatMonth: createDateFormat({ year: 'numeric', month: 'long' }),
    formatShortMonth: createDateFormat({ month: 'short' }),
    formatWeekday: createDateFormat({ weekday: 'long' }),
    formatShortWeekday: createDateFormat({ weekday: 'short' }),
  };
}

const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  hu: createFormatter('hu'),
};

export function getFormatter(language: Language): Formatter {
  return FORMATTERS[language];
}
