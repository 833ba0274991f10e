import type { SourceSpeedCamera } from '@guide/core/dataset';
import { getDistanceMeters, getHeadingDifferenceDegrees, METERS_PER_DEGREE } from '@guide/core/geo';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../database';
import { roadEvents } from '../road-events/tables';
import { getRecordId } from './import-plan';
import { speedCameraTarget } from './import-targets';
import { checkRecords, type ParseResult } from './parsing/parse-result';

const SAME_CAMERA_METERS = 25;
const SAME_DIRECTION_DEGREES = 45;

function isSameCamera(known: typeof roadEvents.$inferSelect, camera: SourceSpeedCamera): boolean {
  return (
    Math.abs(known.lat - camera.lat) * METERS_PER_DEGREE <= SAME_CAMERA_METERS &&
    getDistanceMeters(known, camera) <= SAME_CAMERA_METERS &&
    known.type === camera.type &&
    (known.heading === null ||
      (camera.heading !== undefined &&
        getHeadingDifferenceDegrees(known.heading, camera.heading) <= SAME_DIRECTION_DEGREES))
  );
}

/** Skips the cameras for whose traffic another source's camera already alerts. */
export async function skipKnownCameras(
  transaction: Transaction,
  result: ParseResult<SourceSpeedCamera>,
  sourceName: string,
): Promise<ParseResult<SourceSpeedCamera>> {
  const importedIds = new Set(
    result.entries.map(({ record }) => getRecordId(speedCameraTarget, record)),
  );
  const permanentCameras = await transaction
    .select()
    .from(roadEvents)
    .where(
      and(
        eq(roadEvents.status, 'active'),
        isNull(roadEvents.validTo),
        sql`${roadEvents.sourceName} IS DISTINCT FROM ${sourceName}`,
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
