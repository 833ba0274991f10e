import { setImmediate } from 'node:timers/promises';
import { isWithinCoverage } from '@guide/core/dataset';
import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { SECOND_MS, type Clock } from '@guide/core/time';
import type { Transaction } from '../../../infrastructure/database';
import { runWorkerTask } from '../../../infrastructure/worker-task';
import { findCoverage, loadGeocoder } from '../../dataset';
import { planFile, type SourceIdentity } from '../import-file';
import { ImportFileError, quoteValue } from '../parsing/errors';
import { checkRecords, type ParseResult } from '../parsing/parse-result';
import { eventImporter, type SourceEvent } from './event-importer';
import { getEventKey } from './event-key';
import { isForeignAddress } from './foreign-address';
import type { EventFile, ParsedEvents, tryParseEvents } from './parse-events';
import { loadVenueSearch } from './venue-search';

const PARSE_TIMEOUT_MS = 60 * SECOND_MS;
/** A default position this near a settlement's centre is taken to be the venue in that settlement. */
const SAME_SETTLEMENT_METERS = 15_000;

/** Parses in a thread that can be terminated, since some recurrence rules never finish. */
export async function parseEventFile(file: EventFile): Promise<ParsedEvents> {
  const workerUrl = new URL('./parse-events.worker', import.meta.url);
  const result = await runWorkerTask<typeof tryParseEvents>(workerUrl, file, {
    timeoutMs: PARSE_TIMEOUT_MS,
  });
  if ('errorMessage' in result) throw new ImportFileError(result.errorMessage);
  return result;
}

interface AddressResult {
  position?: Coordinates;
  isApproximate: boolean;
  warning?: string;
}

async function locateAddresses(
  transaction: Transaction,
  addresses: string[],
  defaultPosition: Coordinates | undefined,
) {
  const resultByAddress = new Map<string, AddressResult>();
  if (addresses.length === 0) return resultByAddress;
  const geocodeText = await loadGeocoder(transaction);
  const findVenue = await loadVenueSearch(transaction);
  for (const address of new Set(addresses)) {
    const match = address ? geocodeText(address, defaultPosition) : undefined;
    const exactPosition = match?.kind === 'locality' ? await findVenue(address, match) : match;
    const isElsewhere =
      match &&
      (!defaultPosition || getDistanceMeters(match, defaultPosition) > SAME_SETTLEMENT_METERS);
    const substitute = isElsewhere ? `the centre of ${match.name}` : 'the default position';
    resultByAddress.set(address, {
      position: exactPosition ?? (isElsewhere ? match : defaultPosition),
      isApproximate: address !== '' && (!exactPosition || match?.kind === 'street'),
      warning:
        exactPosition || !address ? undefined : `${quoteValue(address)} is placed at ${substitute}`,
    });
    // The server's thread also answers requests.
    await setImmediate();
  }
  return resultByAddress;
}

/** Locates the events that have not ended, and plans to make them those of `source`. */
export async function planEventImport(
  transaction: Transaction,
  source: SourceIdentity,
  parsedFile: ParsedEvents,
  clock: Clock,
) {
  const current = checkRecords(parsedFile, ({ record }) => {
    if (Date.parse(record.event.endAt) <= clock.getTimeMs())
      return { severity: 'skipped', message: 'has ended' };
    // It would get the default position, or that of a Hungarian street with the same name.
    return record.lat === undefined && isForeignAddress(record.address)
      ? { severity: 'skipped', message: 'has an address outside Hungary' }
      : null;
  });
  const addresses = current.entries.flatMap(({ record }) =>
    record.lat === undefined ? record.address : [],
  );
  const resultByAddress = await locateAddresses(transaction, addresses, parsedFile.defaultPosition);
  const coverage = await findCoverage(transaction);

  const { entries, issues }: ParseResult<SourceEvent> = { entries: [], issues: current.issues };
  for (const { location, record } of current.entries) {
    const result = record.lat === undefined ? resultByAddress.get(record.address) : undefined;
    const { lat, lon } = result?.position ?? record;
    if (lat === undefined || lon === undefined) {
      const message = `has no position, and its address ${quoteValue(record.address)} was not found; set a default lat and lon`;
      issues.push({ location, severity: 'error', message });
    } else if (coverage && !isWithinCoverage(coverage, { lat, lon })) {
      issues.push({ location, severity: 'skipped', message: "is outside the dataset's coverage" });
    } else {
      if (result?.warning) issues.push({ location, severity: 'warning', message: result.warning });
      const event = {
        ...record.event,
        ...(result?.isApproximate && { isPositionApproximate: true }),
      };
      entries.push({
        location,
        record: { ...record, lat, lon, event, sourceId: getEventKey(record) },
      });
    }
  }
  return planFile(
    transaction,
    { recordType: 'events', ...source },
    { entries, issues },
    (records, importSource) =>
      eventImporter.planImport(transaction, records as SourceEvent[], importSource),
  );
}
