import { HOUR_MS } from '@guide/core/time';
import { expect, it } from 'vitest';
import {
  createProposalFormSchema,
  createProposalFormValues,
  getMovedEndMs,
  type ProposalFormValues,
} from './proposal-form-values';

const schema = createProposalFormSchema(Date.parse('2027-05-01T12:00:00Z'));

function listInvalidFields(values: Partial<ProposalFormValues>) {
  const { error } = schema.safeParse({
    ...createProposalFormValues('cycling', { lat: 47.5, lon: 19 }),
    name: 'Esti kör',
    ...values,
  });
  return [...new Set(error?.issues.flatMap(({ path }) => path))];
}

it.each([
  ['is running', '2027-05-01T10:00:00Z', '2027-05-01T14:00:00Z', []],
  ['has ended', '2027-05-01T10:00:00Z', '2027-05-01T11:00:00Z', ['endAt']],
  ['ends before its start', '2027-05-02T10:00:00Z', '2027-05-01T14:00:00Z', ['endAt']],
  ['has no dates', '', '', ['startAt', 'endAt']],
])('checks an event that %s', (_, startAt, endAt, expectedFields) => {
  expect(listInvalidFields({ type: 'event', startAt, endAt })).toEqual(expectedFields);
  expect(listInvalidFields({ type: 'place', startAt, endAt })).toEqual([]);
});

it('rejects a pin that was never set', () => {
  expect(listInvalidFields({ lat: NaN, lon: NaN })).toEqual(['lat', 'lon']);
});

it.each([
  [50, 53, 26, 29],
  [50, 53, 51, 54],
  [50, 98, 200, 248],
  [null, 53, 50, 53],
  [null, 40, 50, 52],
  [null, null, 50, 52],
])(
  'an event of hours %j to %j that moves to hour %j ends at hour %j',
  (start, end, nextStart, expectedEnd) => {
    const period = { startMs: start && start * HOUR_MS, endMs: end && end * HOUR_MS };
    expect(getMovedEndMs(period, nextStart * HOUR_MS, 0)).toBe(expectedEnd * HOUR_MS);
  },
);
