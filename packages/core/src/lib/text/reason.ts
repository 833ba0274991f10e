import { z } from 'zod';

/** A moderator's explanation of a rejection or removal. The author of the content sees it. */
export const reasonSchema = z.string().trim().min(1).max(500);
