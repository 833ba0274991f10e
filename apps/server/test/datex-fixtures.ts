import type { Coordinates } from '@guide/core/geo';

export interface RecordFixture {
  type?: string;
  /** The content of the location element. */
  location: string;
  status?: string;
  start?: string;
  end?: string;
  /** `validPeriod` and `exceptionPeriod` elements. */
  periods?: string;
  /** Further children of the record. */
  details?: string;
}

/** Formats one element for each property that has a value. */
export function formatElements(values: Record<string, string | number | undefined>): string {
  return Object.entries(values)
    .map(([name, value]) => (value === undefined ? '' : `<d:${name}>${value}</d:${name}>`))
    .join('');
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return formatElements({ pointCoordinates: formatElements({ latitude: lat, longitude: lon }) });
}

export function formatPoint(position: Coordinates, bearing?: number): string {
  return formatElements({
    pointByCoordinates: formatElements({ bearing }) + formatCoordinates(position),
  });
}

export function formatLine(points: Coordinates[], direction?: string): string {
  return formatElements({
    gmlLineString: formatElements({
      posList: points.map(({ lat, lon }) => `${lat} ${lon}`).join(' '),
    }),
    linearWithinLinearElement: formatElements({ directionRelativeOnLinearSection: direction }),
  });
}

export function formatPostOffset(reference: {
  post: Coordinates;
  meters: number;
  nextPost?: Coordinates;
  direction?: string;
  roadNumber?: string;
}): string {
  return formatElements({
    pointAlongLinearElement: formatElements({
      directionRelativeAtPoint: reference.direction,
      linearElement: formatElements({ roadNumber: reference.roadNumber }),
      distanceAlongLinearElement: formatElements({
        distanceAlong: reference.meters,
        fromReferent: formatCoordinates(reference.post),
        towardsReferent: reference.nextPost && formatCoordinates(reference.nextPost),
      }),
    }),
  });
}

function formatRecord(id: string, record: RecordFixture): string {
  const {
    type = 'Accident',
    status = 'definedByValidityTimeSpec',
    start = '2027-01-01T08:00:00Z',
  } = record;
  const times = formatElements({ overallStartTime: start, overallEndTime: record.end });
  const content = formatElements({
    situationRecordVersionTime: '2027-01-01T08:00:00Z',
    validity: formatElements({
      validityStatus: status,
      validityTimeSpecification: times + (record.periods ?? ''),
    }),
    locationReference: record.location,
  });
  return `<d:situationRecord xsi:type="d:${type}" id="${id}">${content}${record.details ?? ''}</d:situationRecord>`;
}

/** Formats an invented DATEX II 3 publication with the records of each situation, by its id. */
export function formatPublication(
  publishedAt: string,
  situations: Record<string, RecordFixture | RecordFixture[]>,
): string {
  const elements = Object.entries(situations).map(([id, records]) => {
    const content = [records].flat().map((record, index) => formatRecord(`${id}_${index}`, record));
    return `<d:situation id="${id}">${content.join('')}</d:situation>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<d:payload xmlns:d="http://datex2.eu/schema/3/situation" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:type="d:SituationPublication">
${formatElements({ publicationTime: publishedAt, publicationCreator: formatElements({ country: 'hu', nationalIdentifier: 'MINTA' }) })}
${elements.join('\n')}
</d:payload>`;
}
