import type { SourceSpeedCamera } from '@guide/core/dataset';
import { getDistanceMeters, getHeadingDifferenceDegrees, METERS_PER_DEGREE } from '@guide/core/geo';
import { combineCameraSubtypes } from '@guide/core/road-events';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database';
import { roadEventView, speedCameraImporter } from '../road-events';
import { checkRecords, type ParseResult } from './parsing/parse-result';

const MAX_DUPLICATE_DISTANCE_METERS = 25;
const MAX_HEADING_DIFFERENCE_DEGREES = 45;

function isSameCamera(
  known: typeof roadEventView.$inferSelect,
  camera: SourceSpeedCamera,
): boolean {
  const knownSubtype = known.subtype ?? undefined;
  return (
    Math.abs(known.lat - camera.lat) * METERS_PER_DEGREE <= MAX_DUPLICATE_DISTANCE_METERS &&
    getDistanceMeters(known, camera) <= MAX_DUPLICATE_DISTANCE_METERS &&
    combineCameraSubtypes([knownSubtype, camera.subtype]) === knownSubtype &&
    (known.heading === null ||
      (camera.heading !== undefined &&
        getHeadingDifferenceDegrees(known.heading, camera.heading) <=
          MAX_HEADING_DIFFERENCE_DEGREES))
  );
}

/** Skips each camera whose position, subtype and heading a camera of another source covers. */
export async function skipKnownCameras(
  transaction: Transaction,
  result: ParseResult<SourceSpeedCamera>,
  sourceName: string,
): Promise<ParseResult<SourceSpeedCamera>> {
  const importedIds = new Set(
    result.entries.map(({ record }) => speedCameraImporter.getRecordId(record)),
  );
  const permanentCameras = await transaction
    .select()
    .from(roadEventView)
    .where(
      and(
        eq(roadEventView.status, 'active'),
        isNull(roadEventView.validTo),
        sql`${roadEventView.sourceName} IS DISTINCT FROM ${sourceName}`,
      ),
    );
  const knownCameras = permanentCameras.filter(({ id }) => !importedIds.has(id));
  return checkRecords(result, ({ record }) => {
    const knownCamera = knownCameras.find((candidate) => isSameCamera(candidate, record));
    return knownCamera
      ? { severity: 'skipped', message: `duplicate of camera ${knownCamera.id}` }
      : null;
  });
}
