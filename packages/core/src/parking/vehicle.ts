import { z } from 'zod';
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
});
export type VehicleChange = z.infer<typeof vehicleChangeSchema>;

/** Returns the changed list, sorted by plate. A saved vehicle replaces any other with its plate. */
export function applyVehicleChange(
  vehicles: readonly Vehicle[],
  { id, vehicle }: VehicleChange,
): Vehicle[] {
  return vehicles
    .filter((other) => other.id !== id && other.plate !== vehicle?.plate)
    .concat(vehicle ? { ...vehicle, id } : [])
    .sort((first, second) => (first.plate < second.plate ? -1 : 1));
}
