import { vehicleRoutes } from '@guide/core/contracts/parking';
import {
  applyVehicleChange,
  MAX_VEHICLE_COUNT,
  type Vehicle,
  type VehicleChange,
} from '@guide/core/parking';
import { eq } from 'drizzle-orm';
import type { Database, SqlExecutor } from '../../infrastructure/database';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser } from '../accounts';
import { vehicles } from './tables';

export function listVehicles(executor: SqlExecutor, userId: string): Promise<Vehicle[]> {
  return executor
    .select({ id: vehicles.id, plate: vehicles.plate, label: vehicles.label })
    .from(vehicles)
    .where(eq(vehicles.userId, userId))
    .orderBy(vehicles.plate);
}

/** Rewrites the member's short list with the rule that the app applies to its unsent changes. */
function changeVehicles(database: Database, userId: string, change: VehicleChange) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const nextVehicles = applyVehicleChange(await listVehicles(transaction, userId), change);
    if (nextVehicles.length > MAX_VEHICLE_COUNT) {
      const detail = `A member can have at most ${MAX_VEHICLE_COUNT} vehicles`;
      throw new ProblemError(409, 'vehicle-limit', detail);
    }
    await transaction.delete(vehicles).where(eq(vehicles.userId, userId));
    if (nextVehicles.length > 0) {
      const rows = nextVehicles.map((vehicle) => ({ ...vehicle, userId }));
      await transaction.insert(vehicles).values(rows);
    }
    return { vehicles: nextVehicles };
  });
}

export function registerVehicleRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(vehicleRoutes.listVehicles, async ({ caller }) => ({
    vehicles: await listVehicles(database, caller.id),
  }));
  router.registerRoute(
    vehicleRoutes.saveVehicle,
    ({ params, body, caller }) => changeVehicles(database, caller.id, { ...params, vehicle: body }),
    { allowsSuspendedCaller: true },
  );
  router.registerRoute(
    vehicleRoutes.deleteVehicle,
    ({ params, caller }) => changeVehicles(database, caller.id, { ...params, vehicle: null }),
    { allowsSuspendedCaller: true },
  );
}
