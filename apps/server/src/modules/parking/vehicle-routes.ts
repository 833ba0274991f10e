import { vehicleRoutes } from '@guide/core/contracts/parking';
import {
  applyVehicleChange,
  MAX_VEHICLE_COUNT,
  type Vehicle,
  type VehicleChange,
} from '@guide/core/parking';
import { eq } from 'drizzle-orm';
import type { SqlExecutor } from '../../infrastructure/database';
import { advanceItemVersion, readItemVersions } from '../../infrastructure/feeds';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser } from '../accounts';
import { vehicles } from './tables';

const DOCUMENT_NAME = 'vehicles';

export function listVehicles(executor: SqlExecutor, userId: string): Promise<Vehicle[]> {
  return executor
    .select({ id: vehicles.id, plate: vehicles.plate, label: vehicles.label })
    .from(vehicles)
    .where(eq(vehicles.userId, userId))
    .orderBy(vehicles.plate);
}

async function readDocument(executor: SqlExecutor, userId: string) {
  return {
    versions: await readItemVersions(executor, { name: DOCUMENT_NAME, userId }),
    vehicles: await listVehicles(executor, userId),
  };
}

/** Rewrites the member's short list with the rule that the app applies to its unsent changes. */
function changeVehicles(userId: string, change: VehicleChange, { database, clock }: ServerContext) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const document = await readDocument(transaction, userId);
    const advanceVersion = (id: string, version: number | undefined) =>
      advanceItemVersion(transaction, { name: DOCUMENT_NAME, userId }, { id, version }, clock);
    if (!(await advanceVersion(change.id, change.version))) return document;

    const duplicate = document.vehicles.find(
      ({ id, plate }) => id !== change.id && plate === change.vehicle?.plate,
    );
    // The smallest increment lets a later edit of the replaced vehicle be repeated after a restore.
    if (duplicate) await advanceVersion(duplicate.id, (document.versions[duplicate.id] ?? 0) + 1);
    const nextVehicles = applyVehicleChange(document.vehicles, change);
    if (nextVehicles.length > MAX_VEHICLE_COUNT) {
      const detail = `A member can have at most ${MAX_VEHICLE_COUNT} vehicles`;
      throw new ProblemError(409, 'vehicle-limit', detail);
    }
    await transaction.delete(vehicles).where(eq(vehicles.userId, userId));
    if (nextVehicles.length > 0) {
      const rows = nextVehicles.map((vehicle) => ({ ...vehicle, userId }));
      await transaction.insert(vehicles).values(rows);
    }
    return readDocument(transaction, userId);
  });
}

export function registerVehicleRoutes(router: Router, context: ServerContext): void {
  router.registerRoute(vehicleRoutes.listVehicles, ({ caller }) =>
    readDocument(context.database, caller.id),
  );
  router.registerRoute(
    vehicleRoutes.saveVehicle,
    ({ params, body: { version, ...vehicle }, caller }) =>
      changeVehicles(caller.id, { ...params, vehicle, version }, context),
    { allowsSuspendedCaller: true },
  );
  router.registerRoute(
    vehicleRoutes.deleteVehicle,
    ({ params, query, caller }) =>
      changeVehicles(caller.id, { ...params, ...query, vehicle: null }, context),
    { allowsSuspendedCaller: true },
  );
}
