import { z } from 'zod';
import { changeVersionSchema } from '../../lib/schemas';
import { plateSchema } from './plate';

export const MAX_VEHICLE_COUNT = 20;
export const MAX_VEHICLE_LABEL_LENGTH = 40;

export const vehicleSchema = z.object({
  id: z.uuid(),
  plate: plateSchema,
  label: z.string().trim().max(MAX_VEHICLE_LABEL_LENGTH),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** A `null` vehicle is a deletion. */
export const vehicleChangeSchema = z.object({
  id: z.uuid(),
  vehicle: vehicleSchema.omit({ id: true }).nullable(),
  version: changeVersionSchema,
});
export type VehicleChange = z.infer<typeof vehicleChangeSchema>;

/**
 * Returns the changed list, sorted by plate. A saved vehicle replaces any other with its plate, and
 * takes that one's label if it has none.
 */
export function applyVehicleChange(
  vehicles: readonly Vehicle[],
  { id, vehicle }: VehicleChange,
): Vehicle[] {
  const otherVehicles = vehicles.filter((other) => other.id !== id);
  if (!vehicle) return otherVehicles;
  const duplicate = otherVehicles.find(({ plate }) => plate === vehicle.plate);
  return otherVehicles
    .filter((other) => other !== duplicate)
    .concat({ id, plate: vehicle.plate, label: vehicle.label || (duplicate?.label ?? '') })
    .sort((first, second) => (first.plate < second.plate ? -1 : 1));
}
