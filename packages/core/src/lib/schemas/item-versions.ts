import { z } from 'zod';

/** The version of an item that a guest wrote. It loses to every change of a member. */
export const GUEST_ITEM_VERSION = 0;

/** Leaves room for the increments of later changes. */
const MAX_UPLOADED_VERSION = 2 ** 52;

/**
 * Part of every member document: the version of each item by its id, deleted items included.
 * Versions only increase, so a device with a higher one holds a write that the server has lost.
 */
export const itemVersionsSchema = z.record(z.string(), z.int().min(0));
export type ItemVersions = z.infer<typeof itemVersionsSchema>;

/** Part of a change that repeats an earlier write. It then applies only over a lower version. */
export const changeVersionSchema = z.int().min(0).max(MAX_UPLOADED_VERSION).optional();
