import { MINUTES_PER_WEEK } from '@guide/streets/encoder';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { extractConditionalLimits, extractRoadLimitKmh } from './limit-tags';
import type { OsmTags } from './osm-feature';

const ALWAYS = [[0, MINUTES_PER_WEEK]];

/** `dayIndex` 0 is Monday. */
function createPeriod(dayIndex: number, startHour: number, endHour: number) {
  return [startHour, endHour].map((hour) => (dayIndex * 24 + hour) * 60);
}

function parseValue(value: string) {
  return extractConditionalLimits({ 'maxspeed:conditional': value }, 'forward') ?? [];
}

it.each<[OsmTags, number | undefined]>([
  [{ highway: 'living_street' }, 20],
  [{ highway: 'living_street', maxspeed: '10' }, 10],
  [{ highway: 'living_street', 'maxspeed:type': 'HU:urban' }, 20],
  [{ highway: 'service', living_street: 'yes' }, 20],
  [{ 'maxspeed:type': 'HU:zone30' }, 30],
  [{ 'source:maxspeed': 'HU:urban', 'zone:maxspeed': 'HU:30' }, 30],
  [{ 'maxspeed:type': 'HU:urban', maxspeed: '70' }, 70],
  [{ 'maxspeed:type': 'HU:motorway', maxspeed: 'signals' }, undefined],
  [{ 'maxspeed:type': 'sign' }, undefined],
])('reads the limit of %o as %s', (tags, expectedKmh) => {
  expect(extractRoadLimitKmh(tags, 'forward')).toBe(expectedKmh);
});

it.each<[string, boolean, number[][]]>([
  ['(Mo-Tu 07:00-16:00)', false, [createPeriod(0, 7, 16), createPeriod(1, 7, 16)]],
  ['(Mo 07:00-09:00; We 12:00-13:00)', false, [createPeriod(0, 7, 9), createPeriod(2, 12, 13)]],
  ['Su 22:00-06:00', false, [createPeriod(0, 0, 6), createPeriod(6, 22, 24)]],
  ['Sa-Su', false, [createPeriod(5, 0, 48)]],
  ['(Mo 07:00-16:00; PH off)', true, [createPeriod(0, 7, 16)]],
  ['(Sep-Jun Mo 07:00-16:00)', true, [createPeriod(0, 7, 16)]],
  ['(wet AND Mo 07:00-16:00)', true, [createPeriod(0, 7, 16)]],
  ['wet', true, ALWAYS],
  ['(sunset-sunrise)', true, ALWAYS],
])('reads the condition %s with isUncertain %s', (condition, isUncertain, periods) => {
  expect(parseValue(`40 @ ${condition}`)).toEqual([{ limitKmh: 40, isUncertain, periods }]);
});

it('reads each clause that applies to cars', () => {
  const limits = parseValue('30 @ (Mo 07:00-09:00; PH off); 20 @ (weight>7.5);40@wet; none @ snow');
  expect(limits.map(({ limitKmh }) => limitKmh)).toEqual([30, 40]);
});

it('applies a directional condition to its own direction', () => {
  const tags = { 'maxspeed:backward:conditional': '40 @ wet' };
  expect(extractConditionalLimits(tags, 'forward')).toBeUndefined();
  expect(extractConditionalLimits(tags, 'backward')).toHaveLength(1);
});

it('keeps the limit, with valid periods, for any malformed condition', () => {
  const token = fc.constantFrom('Mo', '-', 'Fr', ' ', '07:00', '25:00', ';', '(', ')', 'off', '?');
  fc.assert(
    fc.property(fc.array(token, { maxLength: 8 }), (tokens) => {
      const [limit] = parseValue(`40 @ ${tokens.join('')}`);
      expect(limit?.periods.length).toBeGreaterThan(0);
      return limit?.periods.every(
        ([start, end]) => 0 <= start && start < end && end <= MINUTES_PER_WEEK,
      );
    }),
    { numRuns: 50 },
  );
});
