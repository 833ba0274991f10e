import { coordinatesSchema, type LocationFix } from '@guide/core/geo';
import { getErrorMessage } from '@guide/core/text';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

/** The customary range error of a consumer receiver, which turns `hdop` into meters. */
const METERS_PER_HDOP = 5;
/** These apps write Android's accuracy, in meters, into `hdop`. */
const HDOP_IN_METERS_CREATOR_PATTERN = /osmand|locus/i;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|([+-]\d\d):?(\d\d)?)?$/;
const REPEATED_ELEMENTS = new Set(['trk', 'trkseg', 'trkpt']);

/** GPX 1.1 has no speed or course of its own, so each logger names them in its extensions. */
const ELEMENT_NAMES = {
  speed: ['speed'],
  heading: ['course', 'bearing'],
  accuracy: ['accuracy', 'hacc', 'accuracy_horizontal', 'horizontalaccuracy'],
  hdop: ['hdop'],
};

type XmlElement = Record<string, unknown>;

export class GpxError extends Error {
  override readonly name = 'GpxError';
}

/**
 * Returns the track points of a GPX 1.0 or 1.1 document, in document order.
 * @throws {GpxError} when the document is malformed or has no usable track.
 */
export function parseGpx(text: string): LocationFix[] {
  if (text.trim() === '') throw new GpxError('the document is empty');
  const root = parseXml(text).gpx;
  if (root === undefined) throw new GpxError('the root element must be <gpx>');
  const points = getChildren(root, 'trk')
    .flatMap((track) => getChildren(track, 'trkseg'))
    .flatMap((segment) => getChildren(segment, 'trkpt'));
  if (points.length === 0) throw new GpxError('the document has no track points (<trkpt>)');
  const creator = isElement(root) ? String(root.creator) : '';
  const metersPerHdop = HDOP_IN_METERS_CREATOR_PATTERN.test(creator) ? 1 : METERS_PER_HDOP;
  const fixes = points.map((point, index) =>
    parseTrackPoint(point, `track point ${index + 1}`, metersPerHdop),
  );

  // Some loggers write 0 throughout for a value that they do not measure.
  const hasSpeed = fixes.some((fix) => fix.speedMps);
  const hasHeading = fixes.some((fix) => fix.headingDegrees);
  return fixes.map((fix) => ({
    ...fix,
    speedMps: hasSpeed ? fix.speedMps : null,
    headingDegrees: hasHeading ? fix.headingDegrees : null,
  }));
}

function parseXml(text: string): XmlElement {
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new GpxError(`invalid XML at line ${validation.err.line}: ${validation.err.msg}`);
  }
  const parser = new XMLParser({
    ignoreAttributes: (name) => !['lat', 'lon', 'creator'].includes(name),
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    processEntities: false,
    isArray: (name) => REPEATED_ELEMENTS.has(name),
  });
  try {
    return parser.parse(text) as XmlElement;
  } catch (cause) {
    throw new GpxError(`invalid XML: ${getErrorMessage(cause)}`, { cause });
  }
}

function parseTrackPoint(point: XmlElement, label: string, metersPerHdop: number): LocationFix {
  const position = coordinatesSchema.safeParse({
    lat: parseDecimal(point.lat),
    lon: parseDecimal(point.lon),
  });
  if (!position.success) {
    const received = `lat=${JSON.stringify(point.lat)} lon=${JSON.stringify(point.lon)}`;
    throw new GpxError(`${label}: lat and lon must be decimal degrees, received ${received}`);
  }

  function readMeasurement(names: string[]): number | null {
    const text = findText(point, names);
    if (text === undefined || /^nan$/i.test(text)) return null;
    const value = parseDecimal(text);
    if (!Number.isFinite(value)) {
      throw new GpxError(`${label}: ${names[0]} must be a number, received "${text}"`);
    }
    // iOS reports an unknown speed, course or accuracy as -1.
    return value < 0 ? null : value;
  }

  const hdop = readMeasurement(ELEMENT_NAMES.hdop);
  const headingDegrees = readMeasurement(ELEMENT_NAMES.heading);
  return {
    ...position.data,
    timestampMs: parseTimeMs(point.time, label),
    accuracyMeters:
      readMeasurement(ELEMENT_NAMES.accuracy) ?? (hdop === null ? null : hdop * metersPerHdop),
    headingDegrees: headingDegrees === null ? null : headingDegrees % 360,
    speedMps: readMeasurement(ELEMENT_NAMES.speed),
  };
}

function parseTimeMs(time: unknown, label: string): number {
  if (time === undefined) throw new GpxError(`${label}: <time> is missing`);
  const match = typeof time === 'string' ? TIME_PATTERN.exec(time) : null;
  // GPX times are UTC, whereas Date.parse reads a time without an offset as local.
  const [, date, timeOfDay, offsetHours = '+00', offsetMinutes = '00'] = match ?? [];
  const timeMs = match ? Date.parse(`${date}T${timeOfDay}${offsetHours}:${offsetMinutes}`) : NaN;
  if (Number.isNaN(timeMs)) {
    throw new GpxError(`${label}: <time> must be ISO 8601, received ${JSON.stringify(time)}`);
  }
  return timeMs;
}

function parseDecimal(text: unknown): number {
  return typeof text === 'string' && text.trim() !== '' ? Number(text) : NaN;
}

function isElement(value: unknown): value is XmlElement {
  return typeof value === 'object' && value !== null;
}

function getChildren(parent: unknown, name: string): XmlElement[] {
  const children = isElement(parent) ? parent[name] : undefined;
  if (!Array.isArray(children)) return [];
  return children.map((child) => (isElement(child) ? child : {}));
}

/** Returns the text of the first non-empty descendant whose lower-case name is in `names`. */
function findText(element: XmlElement, names: string[]): string | undefined {
  for (const [name, child] of Object.entries(element)) {
    if (typeof child === 'string' && child !== '' && names.includes(name.toLowerCase())) {
      return child;
    }
    const text = isElement(child) ? findText(child, names) : undefined;
    if (text !== undefined) return text;
  }
  return undefined;
}
