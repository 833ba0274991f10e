import { createReadStream } from 'node:fs';
import { getTestDataPath } from '@guide/core/test/test-data';
import { expect, it } from 'vitest';
import { parsePublication } from './publication';

const parseSample = (fileName: string) =>
  parsePublication(createReadStream(getTestDataPath(`feeds/${fileName}`)));

it.each([
  ['datex3-nl-2026-11-10.xml.gz', 1019, 1250, 10],
  ['datex3-nl-2026-11-14.xml.gz', 827, 1136, 12],
  ['datex2-nl-incidents-2020-12.xml', 48, 48, 10],
  ['datex2-fr-2026-07.xml', 3, 4, 0],
  ['datex3-hr-2026-08.xml', 2, 2, 0],
])(
  'gives each situation of %s an event or a cause',
  async (fileName, situationCount, recordCount, accidentCount) => {
    const { events, issues, ...publication } = await parseSample(fileName);
    expect(publication).toMatchObject({ situationCount, recordCount });
    expect(new Set([...events, ...issues].map(({ situationId }) => situationId)).size).toBe(
      situationCount,
    );
    expect(events.filter(({ type }) => type === 'accident')).toHaveLength(accidentCount);
    expect(issues.filter(({ severity }) => severity === 'error').length).toBeLessThan(
      recordCount / 100,
    );
  },
);

it('places French roadworks at both of their ends, and a blocked connector as a ramp', async () => {
  const { events } = await parseSample('datex2-fr-2026-07.xml');
  expect(events.slice(0, 2)).toMatchObject([
    {
      type: 'roadworks',
      extentMeters: expect.closeTo(2000, -2),
      parts: [
        { lat: 42.92285, heading: undefined, validFrom: '2026-08-06T06:30:00.000Z' },
        { lat: 42.908493 },
      ],
    },
    { type: 'closure', parts: [{ subtype: 'rampClosure', lat: 46.47351 }] },
  ]);
});
