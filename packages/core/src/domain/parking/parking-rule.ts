import { z } from 'zod';
import { createSearchKey } from '../../lib/text';
import { formatLocalDate } from '../../lib/time';
import { dayTypeSchema, type DayType } from '../calendar';
import { createPaidHours, findDayPeriods } from './paid-time';
import {
  isDataDateCurrent,
  isNationalZoneCode,
  NATIONAL_SMS_NUMBER_TEMPLATE,
  tariffSchema,
  type ParkingZone,
  type Tariff,
  type ZoneTerms,
} from './parking-zone';

const CITY_WORD_SEPARATOR_PATTERN = /[\s.,]+/;
/** The scope of this code holds each rule of a city that names a code. */
const ANY_CODE = '*';

/** States some of the terms of the zone `code`, or of every zone of `city`. It has no geometry. */
export const parkingRuleContentSchema = z.object({
  code: z.string().optional(),
  city: z.string().optional(),
  /** The first day on which the rule applies. */
  startDate: z.iso.date().optional(),
  ...tariffSchema.partial().shape,
  /** The day on which the rule was last known to be correct. */
  dataDate: z.iso.date().optional(),
});
export type ParkingRuleContent = z.infer<typeof parkingRuleContentSchema>;

export const parkingRuleSchema = parkingRuleContentSchema.extend({ id: z.string() });
export type ParkingRule = z.infer<typeof parkingRuleSchema>;

type ZoneRecord = Pick<ParkingZone, 'code' | 'city' | 'smsNumber'> & Partial<ParkingZone>;

export interface RuleIndex {
  /** Returns the terms of `zone` on the day of `timeMs`. */
  getTerms(zone: ParkingZone, timeMs: number): ZoneTerms;
  /** Returns the terms of a national zone that has no polygon, if the rules give its tariff. */
  findTermsByCode(code: string, timeMs: number): ZoneTerms | null;
  /**
   * Returns `false` if the code of `zone` may have been retired: no recent rule names it, and the
   * zone is undated, old, or older than rules that list other codes of its city.
   */
  isCodeCurrent(zone: ZoneTerms, timeMs: number): boolean;
}

function listCityWords(city: string): string[] {
  return createSearchKey(city).split(CITY_WORD_SEPARATOR_PATTERN).filter(Boolean);
}

/** A national code is unique in the country, whereas two cities can each have a zone `A`. */
function getScopeKey(code: string, cityWords: readonly string[]): string {
  return `${code.toUpperCase()}/${isNationalZoneCode(code) ? '' : cityWords.join(' ')}`;
}

/** Rule ids are derived from this key, so changing it makes the next import replace every rule. */
export function getParkingRuleKey({ code = '', city = '', startDate = '' }: ParkingRuleContent) {
  return `${getScopeKey(code, listCityWords(city))}/${startDate}`;
}

/** Lists the words of `Budapest V. kerület`, then of each shorter prefix down to `Budapest`. */
function listCityPrefixes(city: string): string[][] {
  const words = listCityWords(city);
  return words.map((_, index) => words.slice(0, words.length - index));
}

/** Lists the most specific scope first: the code, then the district, then the city. */
function listScopeKeys({ code, city }: Pick<ParkingZone, 'code' | 'city'>): string[] {
  const cities = listCityPrefixes(city);
  return [
    ...[...cities, []].map((cityWords) => getScopeKey(code, cityWords)),
    ...cities.map((cityWords) => getScopeKey('', cityWords)),
  ];
}

function isZoneNewer({ dataDate }: ZoneRecord, rule: ParkingRuleContent): boolean {
  if (!dataDate || !rule.dataDate) return false;
  return dataDate > rule.dataDate && dataDate > (rule.startDate ?? '');
}

/** Returns `undefined` if one of `origins` has no date. */
function findOldestDate(origins: readonly ParkingRuleContent[]): string | undefined {
  const [date] = origins.map(({ dataDate, startDate }) => dataDate ?? startDate ?? '').sort();
  return date === '' ? undefined : date;
}

/**
 * Takes each value from the first of `rules` that states it. The zone's own value takes precedence
 * only if a moderator entered it, or if its data is newer than that rule's.
 */
function mergeTerms(zone: ZoneRecord, rules: readonly ParkingRuleContent[]): ZoneTerms | null {
  function findOrigin(
    field: keyof Tariff,
    hasValue = (origin: ParkingRuleContent) => origin[field] !== undefined,
  ): ParkingRuleContent {
    const rule = rules.find(hasValue);
    if (!rule) return zone;
    const hasPrecedence = zone.editedFields?.includes(field) || isZoneNewer(zone, rule);
    return hasPrecedence && hasValue(zone) ? zone : rule;
  }

  const findHoursOrigin = (dayType: DayType) =>
    findOrigin('paidPeriods', (origin) => Boolean(findDayPeriods(origin, dayType)));

  const tariffOrigin = findOrigin('tariffPerHour');
  const { tariffPerHour } = tariffOrigin;
  if (tariffPerHour === undefined) return null;
  const importedHoursOrigins = dayTypeSchema.options.flatMap((dayType) => {
    const origin = findHoursOrigin(dayType);
    const isEdited = origin === zone && zone.editedFields?.includes('paidPeriods');
    return findDayPeriods(origin, dayType) && !isEdited ? origin : [];
  });
  return {
    code: zone.code,
    city: zone.city,
    smsNumber: zone.smsNumber,
    isSample: zone.isSample,
    // A new price must not make old hours read as today's.
    dataDate: findOldestDate([tariffOrigin, ...importedHoursOrigins]),
    tariffPerHour,
    maxMinutes: findOrigin('maxMinutes').maxMinutes,
    billingIncrementMinutes: findOrigin('billingIncrementMinutes').billingIncrementMinutes,
    minimumMinutes: findOrigin('minimumMinutes').minimumMinutes,
    ...createPaidHours((dayType) => findDayPeriods(findHoursOrigin(dayType), dayType)),
  };
}

export function createRuleIndex(rules: readonly ParkingRuleContent[]): RuleIndex {
  const rulesByScope = new Map<string, ParkingRuleContent[]>();
  for (const rule of rules) {
    const cityWords = listCityWords(rule.city ?? '');
    for (const code of rule.code ? [rule.code, ANY_CODE] : ['']) {
      const scopeKey = getScopeKey(code, cityWords);
      const scopeRules = rulesByScope.get(scopeKey);
      if (scopeRules) scopeRules.push(rule);
      else rulesByScope.set(scopeKey, [rule]);
    }
  }

  /** Within a scope, the rule that started last comes first. */
  function listRulesInForce(scopeKeys: readonly string[], timeMs: number): ParkingRuleContent[] {
    const date = formatLocalDate(timeMs);
    return scopeKeys.flatMap((scopeKey) =>
      (rulesByScope.get(scopeKey) ?? [])
        .filter(({ startDate = '' }) => startDate <= date)
        .sort((first, second) => ((first.startDate ?? '') < (second.startDate ?? '') ? 1 : -1)),
    );
  }

  const findTerms = (zone: ZoneRecord, timeMs: number) =>
    mergeTerms(zone, listRulesInForce(listScopeKeys(zone), timeMs));

  return {
    getTerms: (zone, timeMs) => findTerms(zone, timeMs) ?? zone,
    findTermsByCode(code, timeMs) {
      if (!isNationalZoneCode(code)) return null;
      const codeRules = listRulesInForce([getScopeKey(code, [])], timeMs);
      const city = codeRules.find((rule) => rule.city)?.city ?? '';
      return findTerms({ code, city, smsNumber: NATIONAL_SMS_NUMBER_TEMPLATE }, timeMs);
    },
    isCodeCurrent(zone, timeMs) {
      const hasRecentRule = listRulesInForce(listScopeKeys(zone), timeMs).some(
        ({ code, dataDate, startDate }) => code && isDataDateCurrent(dataDate ?? startDate, timeMs),
      );
      if (zone.isSample || hasRecentRule) return true;
      const cityKeys = listCityPrefixes(zone.city).map((words) => getScopeKey(ANY_CODE, words));
      // A rule that was already in force on the zone's date says nothing about its retirement.
      const isOmitted = listRulesInForce(cityKeys, timeMs).some(
        ({ dataDate = '', startDate = dataDate }) => startDate > (zone.dataDate ?? ''),
      );
      return !isOmitted && isDataDateCurrent(zone.dataDate, timeMs);
    },
  };
}
