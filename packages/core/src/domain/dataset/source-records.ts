import { z } from 'zod';
import { parkingZoneSchema } from '../parking';
import { placeSchema } from '../places';
import { cameraSubtypeSchema, cameraTypeSchema, roadEventSchema } from '../road-events';

/** Identifies a record within its source across releases, for example `node/42`. */
const sourceIdSchema = z.string().min(1).max(200).optional();

export const sourcePlaceSchema = placeSchema
  .pick({
    category: true,
    name: true,
    lat: true,
    lon: true,
    address: true,
    brand: true,
    searchTerms: true,
    description: true,
    phone: true,
    website: true,
    email: true,
    hours: true,
    discountText: true,
    discountPercent: true,
    carPark: true,
    sight: true,
  })
  .extend({ sourceId: sourceIdSchema });
export type SourcePlace = z.infer<typeof sourcePlaceSchema>;

export const sourceSpeedCameraSchema = roadEventSchema
  .pick({ lat: true, lon: true, street: true, settlement: true, heading: true, speedLimit: true })
  .extend({
    type: cameraTypeSchema,
    subtype: cameraSubtypeSchema.optional(),
    sourceId: sourceIdSchema,
  });
export type SourceSpeedCamera = z.infer<typeof sourceSpeedCameraSchema>;

export const sourceParkingZoneSchema = parkingZoneSchema.omit({
  id: true,
  editedFields: true,
  isSample: true,
});
export type SourceParkingZone = z.infer<typeof sourceParkingZoneSchema>;
