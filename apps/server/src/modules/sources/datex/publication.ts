import { findText, readXmlElements, XmlError, type XmlElement } from '../../../infrastructure/xml';
import { readContent, type ByteStream } from '../byte-streams';
import { SourceError } from '../source-error';
import { RecordIssue } from './errors';
import { parseTimestamp } from './recurrence';
import { parseSituation, type SituationEvent, type SituationIssue } from './situation';

/** About twenty times the size of Hungary's national publication. */
const MAX_PUBLICATION_BYTES = 256 * 1024 * 1024;
const MAX_RECORD_COUNT = 100_000;
/** The roots and envelopes vary, so only these elements are read, wherever they are. */
const ELEMENT_NAMES = [
  'publicationTime',
  'publicationCreator',
  'situation',
  'updateMethod',
  'codedExchangeProtocol',
];

export interface Publication {
  /** The publisher's national identifier. */
  creator: string;
  publishedAtMs: number;
  situationCount: number;
  recordCount: number;
  events: SituationEvent[];
  issues: SituationIssue[];
}

interface PublicationOptions {
  /** Recurring periods are listed from its day. The default is the publication time. */
  dataTimeMs?: number;
  encoding?: string;
}

function createContentError(message: string): SourceError {
  return new SourceError('invalid-content', message);
}

function isSituationPublication({ name, attributes }: XmlElement): boolean {
  return [name, ...Object.values(attributes)].some((value) =>
    /(^|:)SituationPublication$/i.test(value),
  );
}

async function readPublication(
  chunks: ByteStream,
  { dataTimeMs, encoding }: PublicationOptions,
): Promise<Publication> {
  const situations = new Map<unknown, ReturnType<typeof parseSituation>>();
  let creator: XmlElement | undefined;
  let publishedAtMs: number | undefined;
  let recordCount = 0;
  let hasPublicationType = false;
  const elements = readXmlElements(chunks, {
    names: ELEMENT_NAMES,
    encoding,
    onOtherElement: (element) => (hasPublicationType ||= isSituationPublication(element)),
  });

  for await (const element of elements) {
    if (element.name === 'publicationTime')
      publishedAtMs ??= parseTimestamp(element.name, element.text);
    else if (element.name === 'publicationCreator') creator ??= element;
    else if (/delta|ElementUpdate/.test(element.text))
      throw createContentError('The publication holds only changes. Subscribe to full snapshots.');
    if (element.name !== 'situation') continue;

    if (publishedAtMs === undefined) throw createContentError('publicationTime is missing.');
    const country = findText(creator, 'country')?.toLowerCase() ?? '';
    const situation = parseSituation(element, {
      country,
      publishedAtMs,
      dataTimeMs: dataTimeMs ?? publishedAtMs,
    });
    // The copy releases the XML text, of which each parsed string is a slice. A repeated id replaces the first.
    situations.set(...structuredClone([situation.id || situations.size, situation] as const));
    recordCount += Math.max(1, situation.recordCount);
    if (recordCount > MAX_RECORD_COUNT)
      throw new SourceError(
        'too-large',
        `The publication has more than ${MAX_RECORD_COUNT} records.`,
      );
  }
  // An error page or another kind of publication must not pass as "no events".
  if (publishedAtMs === undefined || (situations.size === 0 && !hasPublicationType))
    throw createContentError('The XML is not a DATEX II situation publication.');

  const results = [...situations.values()];
  return {
    creator: findText(creator, 'nationalIdentifier') ?? 'DATEX II',
    publishedAtMs,
    situationCount: situations.size,
    recordCount,
    events: results.flatMap(({ events }) => events),
    issues: results.flatMap(({ issues }) => issues),
  };
}

/**
 * Parses a plain or gzipped DATEX II 2.3 or 3.x situation publication. Needs no database. Rejects
 * with `SourceError` unless `chunks` are a complete snapshot.
 */
export async function parsePublication(
  chunks: ByteStream,
  options: PublicationOptions = {},
): Promise<Publication> {
  try {
    return await readPublication(readContent(chunks, MAX_PUBLICATION_BYTES), options);
  } catch (error) {
    throw error instanceof XmlError || error instanceof RecordIssue
      ? createContentError(error.message)
      : error;
  }
}
