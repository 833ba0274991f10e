import { sql } from 'drizzle-orm';
import { cardPrograms } from '../club/tables';
import { places } from '../places/tables';
import { IS_UNPUBLISHED, submissions } from '../submissions/tables';
import { photos } from './tables';

// Conditions on a row of `photos`. Visibility is derived from the references, so it cannot go stale.

const REFERRING_PLACES = sql`SELECT FROM ${places} WHERE ${places.photos} @> ARRAY[${photos.id}]`;
const IS_LOGO = sql`EXISTS (SELECT FROM ${cardPrograms} WHERE ${cardPrograms.logoPhotoId} = ${photos.id})`;

export const IS_PUBLIC = sql`(EXISTS (${REFERRING_PLACES} AND ${places.status} = 'live') OR ${IS_LOGO})`;

/** Includes the photos of a removed place, which a moderator can restore. */
export const IS_ATTACHED = sql`(EXISTS (${REFERRING_PLACES}) OR ${IS_LOGO})`;

export const IS_SUBMITTED = sql`EXISTS (
  SELECT FROM ${submissions}
  WHERE ${submissions.authorId} = ${photos.authorId} AND ${IS_UNPUBLISHED}
    AND ${submissions.content} -> 'listing' -> 'photos' ? ${photos.id}::text)`;
