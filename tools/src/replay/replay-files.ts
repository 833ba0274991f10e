import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sourceSpeedCameraSchema } from '@guide/core/dataset';
import type { LocationFix } from '@guide/core/geo';
import { roadEventSchema, type RoadEvent } from '@guide/core/road-events';
import { getErrorMessage } from '@guide/core/text';
import { DATASET_FILE_NAMES, parseJsonFile } from '@guide/dataset';
import { createBufferSource, openStreetNetwork, type StreetNetwork } from '@guide/streets';
import { parseGpx } from '@guide/streets/gpx';
import { z } from 'zod';

const EPOCH_TIMESTAMP = new Date(0).toISOString();
/** An event that states only its id, type and position is always active. */
const EVENT_DEFAULTS = {
  street: '',
  isFixed: false,
  isReviewed: true,
  createdAt: EPOCH_TIMESTAMP,
  validFrom: EPOCH_TIMESTAMP,
  confirmations: 0,
  goneVotes: 0,
  status: 'active',
} satisfies Partial<RoadEvent>;

const eventsFileSchema = z.array(
  roadEventSchema
    .partial()
    .required({ id: true, type: true, lat: true, lon: true })
    .extend({
      heading: z.number().min(0).max(360).nullish(),
      speedLimit: roadEventSchema.shape.speedLimit.nullable(),
    })
    .transform((event): RoadEvent => ({
      ...EVENT_DEFAULTS,
      ...event,
      heading: event.heading ?? undefined,
      speedLimit: event.speedLimit ?? undefined,
    })),
);

/** Unlike `Buffer.toString`, it drops a byte order mark. */
const textDecoder = new TextDecoder();

export async function readEventsFile(filePath: string): Promise<RoadEvent[]> {
  return parseJsonFile(filePath, await readTextFile(filePath), eventsFileSchema);
}

/** Reads `X.events.json` for `X.gpx`, or the dataset's cameras when there is no such file. */
export async function readTraceEvents(
  traceFile: string,
  datasetDirectory: string,
): Promise<RoadEvent[]> {
  const { dir, name } = path.parse(traceFile);
  const eventsFile = path.join(dir, `${name}.events.json`);
  if (existsSync(eventsFile)) return readEventsFile(eventsFile);

  const camerasFile = path.join(datasetDirectory, DATASET_FILE_NAMES.speedCameras);
  const cameras = parseJsonFile(
    camerasFile,
    await readTextFile(camerasFile),
    z.array(sourceSpeedCameraSchema),
  );
  return cameras.map(({ sourceId, ...camera }, index) => ({
    ...EVENT_DEFAULTS,
    ...camera,
    id: sourceId ?? `camera-${index}`,
    isFixed: true,
  }));
}

export async function listTraceFiles(directory: string): Promise<string[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.gpx'));
  return fileNames.sort().map((name) => path.join(directory, name));
}

export function readTraceFile(filePath: string): Promise<LocationFix[]> {
  return parseFile(filePath, (bytes) => parseGpx(textDecoder.decode(bytes)));
}

export function readStreetNetwork(datasetDirectory: string): Promise<StreetNetwork> {
  const filePath = path.join(datasetDirectory, DATASET_FILE_NAMES.streets);
  return parseFile(filePath, (bytes) => openStreetNetwork(createBufferSource(bytes)));
}

function readTextFile(filePath: string): Promise<string> {
  return parseFile(filePath, (bytes) => textDecoder.decode(bytes));
}

async function parseFile<Content>(
  filePath: string,
  parseBytes: (bytes: Uint8Array) => Content,
): Promise<Content> {
  try {
    return parseBytes(await readFile(filePath));
  } catch (cause) {
    throw new Error(`${filePath}: ${getErrorMessage(cause)}`, { cause });
  }
}
