import { describe, expect, it } from 'vitest';
import { createTestSession } from '../../../test/parking-fixtures';
import { groupRecordsByMonth, mergeParkingRecords } from './history';

describe('parking history', () => {
  it('totals the latest version of each session by its month in Hungary', () => {
    const january = {
      ...createTestSession(Date.parse('2027-01-31T22:30Z')),
      costEstimate: 150,
      costAccuracy: 'exact' as const,
    };
    const february = { ...createTestSession(Date.parse('2027-01-31T23:30Z')), costEstimate: 300 };
    const running = createTestSession(Date.parse('2027-02-10T10:00Z'));
    const ended = { ...running, version: running.version + 2, costEstimate: 600 };

    expect(groupRecordsByMonth(mergeParkingRecords([january, ended, february, running]))).toEqual([
      { month: '2027-02', totalCost: 900, isExact: false, records: [ended, february] },
      { month: '2027-01', totalCost: 150, isExact: true, records: [january] },
    ]);
  });
});
