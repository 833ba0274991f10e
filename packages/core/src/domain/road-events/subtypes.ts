import { z } from 'zod';

/** A camera without a subtype measures the speed at one point. */
export const cameraSubtypeSchema = z.enum(['averageSpeed', 'redLight', 'speedAndRedLight']);
export type CameraSubtype = z.infer<typeof cameraSubtypeSchema>;

export const hazardSubtypeSchema = z.enum(['pothole', 'object', 'stoppedVehicle', 'animal', 'ice']);

/** The subtypes of all types. A subtype refines an event's name, and its type decides the alert. */
export const roadEventSubtypeSchema = z.enum([
  ...cameraSubtypeSchema.options,
  ...hazardSubtypeSchema.options,
  // Only official sources state these: of `roadworks`, and of `closure`.
  'laneClosure',
  'rampClosure',
]);
export type RoadEventSubtype = z.infer<typeof roadEventSubtypeSchema>;

/** Returns the subtype that describes cameras with `subtypes` as one. */
export function combineCameraSubtypes(
  subtypes: readonly (RoadEventSubtype | undefined)[],
): CameraSubtype | undefined {
  if (subtypes.includes('averageSpeed')) return 'averageSpeed';
  if (!subtypes.includes('redLight') && !subtypes.includes('speedAndRedLight')) return undefined;
  return subtypes.every((subtype) => subtype === 'redLight') ? 'redLight' : 'speedAndRedLight';
}
