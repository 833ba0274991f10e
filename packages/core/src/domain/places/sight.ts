import { z } from 'zod';

export const MAX_SIGHT_SIGNIFICANCE = 10;

export const sightSchema = z.object({
  /** A type from a newer server reads as `landmark`. */
  type: z
    .enum([
      'landmark',
      'castle',
      'museum',
      'theatre',
      'church',
      'bath',
      'viewpoint',
      'zoo',
      'ruins',
      'monument',
      'house',
    ])
    .catch('landmark'),
  /** Two more points make a sight worth twice the distance. */
  significance: z.int().min(0).max(MAX_SIGHT_SIGNIFICANCE),
});
export type Sight = z.infer<typeof sightSchema>;
