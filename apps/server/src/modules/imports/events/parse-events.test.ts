import { formatTimestamp, toLocalTimeMs } from '@guide/core/time';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { parseEvents, type EventFile } from './parse-events';

function parseContent(content: string | Buffer, options?: Partial<EventFile>) {
  return parseEvents({ bytes: Buffer.from(content), dataDate: '2027-03-20', ...options });
}

/** Each argument lists the properties of one VEVENT, separated by spaces. */
function formatCalendar(...events: string[]): string {
  const lines = events.flatMap((event) => [
    'BEGIN:VEVENT',
    ...event.split(' '),
    'UID:1',
    'SUMMARY:Túra',
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

/** Returns the periods in Hungarian time. */
async function listPeriods(content: string | Buffer): Promise<string[]> {
  return (await parseContent(content)).entries.map(({ record: { event } }) =>
    [event.startAt, event.endAt]
      .map((time) => formatTimestamp(toLocalTimeMs(Date.parse(time))).slice(5, 16))
      .join(' '),
  );
}

describe('iCalendar', () => {
  const weekly = 'DTSTART;TZID=Europe/Budapest:20200104T100000 DURATION:PT2H RRULE:FREQ=WEEKLY';

  it('ignores white space at the end of a line', async () => {
    const content = formatCalendar('DTSTART:20270321T180000').replaceAll('\r\n', ' \t\r\n');
    expect(await listPeriods(content)).toEqual(['03-21T18:00 03-22T00:00']);
  });

  it.each([
    ['UTC', ['DTSTART:20270701T160000Z DTEND:20270701T180000Z'], ['07-01T18:00 07-01T20:00']],
    [
      'a zone without its definition',
      ['DTSTART;TZID=America/New_York:20270321T100000 DURATION:PT1H'],
      ['03-21T15:00 03-21T16:00'],
    ],
    ['a floating time without an end', ['DTSTART:20270321T180000'], ['03-21T18:00 03-22T00:00']],
    [
      'a whole day on which the clocks change',
      ['DTSTART;VALUE=DATE:20270328'],
      ['03-28T00:00 03-29T00:00'],
    ],
    [
      'dates without a value type',
      ['DTSTART:20270327 DTEND:20270330'],
      ['03-27T00:00 03-30T00:00'],
    ],
    [
      'added dates',
      ['DTSTART;VALUE=DATE:20270321 RDATE;VALUE=DATE:20270401'],
      ['03-21T00:00 03-22T00:00', '04-01T00:00 04-02T00:00'],
    ],
    [
      'exceptions and an end in UTC',
      [
        `${weekly};UNTIL=20270403T080000Z EXDATE:20270321T090000Z,20270322T090000Z,20270327T090000Z`,
      ],
      ['03-20T10:00 03-20T12:00', '04-03T10:00 04-03T12:00'],
    ],
    [
      'moved and cancelled occurrences',
      [
        'RECURRENCE-ID:20270327T090000Z DTSTART:20270328T140000 DTEND:20270328T150000',
        `${weekly};UNTIL=20270403`,
        'RECURRENCE-ID:20270320T090000Z DTSTART:20270320T090000Z STATUS:CANCELLED',
      ],
      ['03-28T14:00 03-28T15:00', '04-03T10:00 04-03T12:00'],
    ],
    [
      'a change of all later occurrences',
      [
        `${weekly};UNTIL=20270327`,
        'RECURRENCE-ID;RANGE=THISANDFUTURE:20270320T090000Z DTSTART:20270320T110000 DURATION:PT1H',
      ],
      ['03-20T11:00 03-20T12:00', '03-27T11:00 03-27T12:00'],
    ],
  ])('reads %s', async (_, events, expectedPeriods) => {
    expect(await listPeriods(formatCalendar(...events))).toEqual(expectedPeriods);
  });

  it('reads a zone that only the calendar defines', async () => {
    const zone =
      'BEGIN:VTIMEZONE TZID:Minta BEGIN:STANDARD DTSTART:19700101T000000 TZOFFSETFROM:+0300 TZOFFSETTO:+0300 END:STANDARD END:VTIMEZONE ';
    const calendar = formatCalendar(
      'DTSTART;TZID=Minta:20270321T100000 RRULE:FREQ=DAILY;COUNT=2',
    ).replace('BEGIN:VEVENT', `${zone.replaceAll(' ', '\n')}$&`);
    expect(await listPeriods(calendar)).toEqual([
      '03-21T08:00 03-22T00:00',
      '03-22T08:00 03-23T00:00',
    ]);
  });

  it('expands a series for 90 days from the data date', async () => {
    const periods = await listPeriods(
      formatCalendar('DTSTART;VALUE=DATE:20200101 RRULE:FREQ=DAILY'),
    );
    expect([periods.length, periods[0], periods.at(-1)]).toEqual([
      90,
      '03-20T00:00 03-21T00:00',
      '06-17T00:00 06-18T00:00',
    ]);
  });

  it('reads texts and the position, also where a fold splits a character', async () => {
    const bytes = Buffer.from(
      formatCalendar(
        'DTSTART:20270321 GEO:47.5;19.05 LOCATION:Vác\\,\\nFőtér DESCRIPTION:<b>Sisak</b>&nbsp;kell URL:javascript:alert(1)',
      ),
    );
    const index = bytes.indexOf('ú') + 1;
    const folded = Buffer.concat([
      Buffer.from('\uFEFF'),
      bytes.subarray(0, index),
      Buffer.from('\r\n '),
      bytes.subarray(index),
    ]);
    const { entries } = await parseContent(folded, { defaults: { kind: 'cycling' } });
    expect(entries).toMatchObject([
      {
        record: {
          category: 'cycling',
          name: 'Túra',
          lat: 47.5,
          lon: 19.05,
          address: 'Vác, Főtér',
          description: 'Sisak kell',
          website: undefined,
        },
      },
    ]);
  });

  it.each([
    ['DTSTART:20270321 CLASS:PRIVATE', 'not public'],
    ['DTSTART;TZID=Nowhere:20270321T100000', 'time zone "Nowhere"'],
    ['DTSTART:20270321T100000 RRULE:FREQ=MINUTELY', 'too often'],
    ['DTSTART:soon', 'malformed'],
    ['DTSTART:20270321T100000 DTEND:20270321T090000', 'precedes'],
    ['DTSTART:20270321 GEO:19.05;47.5', 'swapped'],
  ])('gives no event for %s, and names the cause', async (event, text) => {
    expect(await parseContent(formatCalendar(event))).toMatchObject({
      entries: [],
      issues: [{ message: expect.stringContaining(text) }],
    });
  });
});

describe('news feeds', () => {
  it('reads RSS in its declared encoding as cycling notices', async () => {
    const feed = `<?xml version="1.0" encoding="ISO-8859-2"?>
      <!DOCTYPE rss PUBLIC "-//Netscape Communications//DTD RSS 0.91//EN" "rss-0.91.dtd">
      <rss><channel><title>Hírek</title><item><title>Lez&aacute;rt F\xF5 utca</title><link>https://example.com/1</link>
      <description><![CDATA[<p>Kerülj!</p><script>run()</script>]]></description>
      <pubDate>Fri, 19 Mar 2027 10:00:00 CET</pubDate></item></channel></rss>`;
    expect((await parseContent(Buffer.from(feed, 'latin1'))).entries[0]?.record).toEqual({
      category: 'cycling',
      name: 'Lezárt Fő utca',
      address: '',
      description: 'Kerülj!',
      website: 'https://example.com/1',
      event: {
        kind: 'org_notice',
        startAt: '2027-03-19T09:00:00.000Z',
        endAt: '2027-04-18T09:00:00.000Z',
      },
    });
  });

  it('reads Atom with a position', async () => {
    const feed =
      '<feed><entry><title>Hír</title><link href="https://example.com/2"/><updated>2027-03-19T10:00:00</updated><georss:point>47.5 19.05</georss:point></entry></feed>';
    expect((await parseContent(feed)).entries).toMatchObject([
      {
        record: {
          lat: 47.5,
          website: 'https://example.com/2',
          event: { startAt: '2027-03-19T09:00:00.000Z' },
        },
      },
    ]);
  });
});

describe('spreadsheets', () => {
  it.each([
    ['Név;Kezdés;Vége\nA;2027.05.01. 18:00;2027.05.02. 2:30', '05-01T18:00 05-02T02:30'],
    [
      'Program;Dátum;Kezdés;Vége\nA;2027. május 1. (szombat);22:00;02:00',
      '05-01T22:00 05-02T02:00',
    ],
    ['Program;Dátum;Időpont\nA;2027. 05. 01.;10.00–12.30', '05-01T10:00 05-01T12:30'],
    ['Név;Kezdés;Vége\nA;2027-05-01;2027-05-03', '05-01T00:00 05-04T00:00'],
    ['name,startAt,endAt\nA,2027-05-01T16:00:00Z,2027-05-01T20:00', '05-01T18:00 05-01T20:00'],
  ])('reads %j', async (table, expectedPeriod) => {
    expect(await listPeriods(table)).toEqual([expectedPeriod]);
  });

  it("reads a workbook's date and time cells as Hungarian time", async () => {
    const createCell = (timestamp: string, format: string) => ({
      value: new Date(timestamp),
      format,
    });
    const rows = [
      ['Név', 'Kezdés', 'Vége'],
      [
        'A',
        createCell('2027-05-01T18:10Z', 'yyyy-mm-dd hh:mm'),
        createCell('1899-12-30T20:20Z', 'hh:mm'),
      ],
    ];
    expect(await listPeriods(await writeXlsxFile(rows).toBuffer())).toEqual([
      '05-01T18:10 05-01T20:20',
    ]);
  });

  it('names the missing half of a position', async () => {
    const { issues } = await parseContent('Név;Kezdés;lat;lon\nA;2027-05-01;;19');
    expect(issues).toMatchObject([{ message: 'lat is empty' }]);
  });

  it.each(['01/05/2027', '2027-02-30', '2027-05-01 6 pm', '18:00'])(
    'rejects the start %s',
    async (start) => {
      expect(await parseContent(`Név;Kezdés\nA;${start}`)).toMatchObject({
        entries: [],
        issues: [{ severity: 'error', location: 'row 2' }],
      });
    },
  );
});

it.each([
  formatCalendar('DTSTART:20270321').replace('END:VCALENDAR', ''),
  '<rss><channel><item></item>',
  '<html></html>',
  '',
])('rejects the incomplete or foreign content %j', async (content) => {
  await expect(parseContent(content)).rejects.toMatchObject({ name: 'ImportFileError' });
});
