import { sql } from 'drizzle-orm';
import { cardProgramView } from '../club';
import { photoView } from '../photos';
import { placeView } from '../places';
import { IS_UNPUBLISHED, submissionView } from '../submissions';

// Conditions on a row of `photos`. Visibility is derived from the references, so it cannot go stale.

const REFERRING_PLACES = sql`SELECT FROM ${placeView} WHERE ${placeView.photos} @> ARRAY[${photoView.id}]`;
const IS_LOGO = sql`EXISTS (SELECT FROM ${cardProgramView} WHERE ${cardProgramView.logoPhotoId} = ${photoView.id})`;

export const IS_PUBLIC = sql`(EXISTS (${REFERRING_PLACES} AND ${placeView.status} = 'live') OR ${IS_LOGO})`;

/** Includes the photos of a removed place, which a moderator can restore. */
export const IS_ATTACHED = sql`(EXISTS (${REFERRING_PLACES}) OR ${IS_LOGO})`;

export const IS_SUBMITTED = sql`EXISTS (
  SELECT FROM ${submissionView}
  WHERE ${submissionView.authorId} = ${photoView.authorId} AND ${IS_UNPUBLISHED}
    AND (${submissionView.content} -> 'listing' -> 'photos' ? ${photoView.id}::text
      OR ${submissionView.content} -> 'tariff' ->> 'photoId' = ${photoView.id}::text))`;

/** A claimant has replaced the photo, and undoing the claim restores it. */
export const IS_REPLACED = sql`EXISTS (
  SELECT FROM ${placeView} WHERE ${placeView.claims} @> jsonb_build_array(jsonb_build_object(
    'replacedValues', jsonb_build_object('photos', jsonb_build_array(${photoView.id})))))`;
