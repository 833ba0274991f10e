import { getDistanceMeters, getHeadingDifferenceDegrees } from '@guide/core/geo';
import type { RoadEventType } from '@guide/core/road-events';
import { formatTimestamp } from '@guide/core/time';
import { findChild, findText, listElements, type XmlElement } from '../../../infrastructure/xml';
import { selectAlertPoints, type AlertPoint } from './alert-points';
import { RecordIssue } from './errors';
import { parseLocations } from './locations';
import { mergePeriods, subtractPeriods, type Period } from './periods';
import { classifyRecord, type EventKind } from './record-kinds';
import { parseValidity, type ReferenceTimes } from './validity';

/** At any instant, a situation alerts as the first of these that one of its records states. */
export const TYPE_PRIORITY: RoadEventType[] = [
  'closure',
  'accident',
  'hazard',
  'congestion',
  'roadworks',
];
const MAX_POINT_COUNT = 500;
/** The earliest parts are kept, and later publications supply the rest. */
const MAX_PART_COUNT = 64;
const SAME_POINT_METERS = 50;
const SAME_HEADING_DEGREES = 20;
const MAX_NOTE_LENGTH = 500;

export interface SituationPart extends AlertPoint {
  subtype?: EventKind['subtype'];
  validFrom: string;
  validTo?: string;
}

export interface SituationEvent {
  situationId: string;
  type: RoadEventType;
  note?: string;
  extentMeters?: number;
  /** Ordered by their start. */
  parts: [SituationPart, ...SituationPart[]];
}

export interface SituationIssue {
  situationId: string;
  severity: RecordIssue['severity'];
  message: string;
}

export interface PublicationContext extends ReferenceTimes {
  country: string;
}

interface ParsedRecord extends EventKind {
  note?: string;
  periods: Period[];
  points: AlertPoint[];
  lengthMeters: number;
}

function findNote(record: XmlElement): string | undefined {
  const values = record.children
    .filter(({ name }) => name === 'generalPublicComment')
    .filter((comment) => !/Note$|^locationDescriptor$/.test(findText(comment, 'commentType') ?? ''))
    .flatMap((comment) => listElements(comment, 'value'))
    .filter(({ text }) => text);
  const value = values.find(({ attributes }) => /^hu/i.test(attributes.lang ?? '')) ?? values[0];
  return value?.text
    .slice(0, MAX_NOTE_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .normalize('NFC');
}

function assertPublic(situation: XmlElement, record: XmlElement): void {
  const header = findChild(situation, 'headerInformation');
  if ((findText(header, 'informationStatus') ?? 'real') !== 'real')
    throw new RecordIssue('skipped', 'a test or an exercise');
  const confidentiality =
    findChild(record, 'confidentialityOverride')?.text ?? findText(header, 'confidentiality');
  if ((confidentiality ?? 'noRestriction') !== 'noRestriction')
    throw new RecordIssue('skipped', 'not released to the public');
  if (findChild(record, 'probabilityOfOccurrence')?.text === 'riskOf')
    throw new RecordIssue('skipped', 'probabilityOfOccurrence is riskOf');
}

function parseRecord(element: XmlElement, context: PublicationContext): ParsedRecord {
  // A diversion's own locations are not affected.
  const record = {
    ...element,
    children: element.children.filter(({ name }) => name !== 'alternativeRoute'),
  };
  const { type, subtype } = classifyRecord(record, context.country);
  const periods = parseValidity(record, context);
  const locations = parseLocations(record).map(selectAlertPoints);
  return {
    type,
    subtype,
    note: findNote(record),
    periods,
    points: locations.flatMap(({ points }) => points),
    lengthMeters: locations.reduce((max, { lengthMeters }) => Math.max(max, lengthMeters), 0),
  };
}

function areSamePoint(first: AlertPoint, second: AlertPoint): boolean {
  const hasSameHeading =
    first.heading === undefined || second.heading === undefined
      ? first.heading === second.heading
      : getHeadingDifferenceDegrees(first.heading, second.heading) <= SAME_HEADING_DEGREES;
  return hasSameHeading && getDistanceMeters(first, second) <= SAME_POINT_METERS;
}

/** Returns a part for each period of each distinct point of `records`. */
function listParts(records: ParsedRecord[]): SituationPart[] {
  const sites: (Pick<ParsedRecord, 'subtype' | 'periods'> & { point: AlertPoint })[] = [];
  for (const { points, subtype, periods } of records) {
    for (const point of points) {
      const site = sites.find((other) => areSamePoint(other.point, point));
      if (!site) sites.push({ point, subtype, periods });
      else site.periods = mergePeriods([...site.periods, ...periods]).slice(0, MAX_PART_COUNT);
      // The type's own name is true of both records.
      if (site && site.subtype !== subtype) site.subtype = undefined;
    }
  }
  return sites
    .flatMap(({ point, subtype, periods }) =>
      periods.map((period) => ({ point, subtype, ...period })),
    )
    .sort((first, second) => first.startMs - second.startMs)
    .slice(0, MAX_PART_COUNT)
    .map(({ point, subtype, startMs, endMs }) => ({
      subtype,
      ...point,
      validFrom: formatTimestamp(startMs),
      validTo: endMs === Infinity ? undefined : formatTimestamp(endMs),
    }));
}

function measureExtentMeters(records: ParsedRecord[], parts: SituationPart[]): number | undefined {
  const extentMeters = Math.max(
    ...records.map(({ lengthMeters }) => lengthMeters),
    ...parts.flatMap((part, index) =>
      parts.slice(0, index).map((other) => getDistanceMeters(part, other)),
    ),
  );
  return extentMeters > SAME_POINT_METERS ? Math.round(extentMeters) : undefined;
}

/**
 * Returns one event for each type that leads the situation at some time, such as the nightly closure
 * and the daytime roadworks of one site. Their periods never overlap.
 */
function combineRecords(
  situationId: string,
  records: ParsedRecord[],
  publishedAtMs: number,
): SituationEvent[] {
  const events: SituationEvent[] = [];
  let usedPeriods: Period[] = [];
  for (const type of TYPE_PRIORITY) {
    if (!records.some((record) => record.type === type)) continue;
    const ownRecords = records
      .filter((record) => record.type === type)
      .map((record) => ({
        ...record,
        periods: subtractPeriods(record.periods, usedPeriods)
          .filter(({ endMs }) => events.length === 0 || endMs > publishedAtMs)
          .slice(0, MAX_PART_COUNT),
      }))
      .filter(({ periods }) => periods.length > 0);
    const [firstPart, ...otherParts] = listParts(ownRecords);
    if (!firstPart) continue;
    const parts: SituationEvent['parts'] = [firstPart, ...otherParts];
    const note = [...ownRecords, ...records].find((record) => record.note)?.note;
    events.push({
      situationId,
      type,
      note,
      extentMeters: measureExtentMeters(ownRecords, parts),
      parts,
    });
    usedPeriods = mergePeriods([...usedPeriods, ...ownRecords.flatMap(({ periods }) => periods)]);
  }
  return events;
}

export function parseSituation(situation: XmlElement, context: PublicationContext) {
  const elements = listElements(situation, 'situationRecord');
  const situationId = situation.attributes.id ?? elements[0]?.attributes.id ?? '';
  const issues: SituationIssue[] = [];
  let pointCount = 0;
  const records = elements.flatMap((element) => {
    try {
      if (!situationId) throw new RecordIssue('error', 'id is missing');
      assertPublic(situation, element);
      const record = parseRecord(element, context);
      pointCount += record.points.length;
      if (pointCount > MAX_POINT_COUNT)
        throw new RecordIssue('error', `the situation has more than ${MAX_POINT_COUNT} positions`);
      return record;
    } catch (error) {
      if (!(error instanceof RecordIssue)) throw error;
      issues.push({ situationId, severity: error.severity, message: error.message });
      return [];
    }
  });
  return {
    id: situationId,
    recordCount: elements.length,
    events: combineRecords(situationId, records, context.publishedAtMs),
    issues,
  };
}
