import type { Href } from 'expo-router';
import { getPlaceHref } from '../../places';
import { getRoadEventHref } from '../../road-events';
import { isUnpublished, type OwnSubmission } from '../own-submission';

const EDITOR_PATHS: Partial<Record<OwnSubmission['content']['type'], string>> = {
  place: '/submissions/add',
  event: '/submissions/add',
  listing: '/business/listing',
  revision: '/business/listing',
  claim: '/business/claim',
  promotion: '/business/promotion',
  tariff: '/submissions/tariff',
};

/** Returns the form in which the author corrects `submission`, if there is one. */
export function getEditorHref(submission: OwnSubmission): Href | null {
  const { id, content } = submission;
  const pathname = EDITOR_PATHS[content.type];
  if (!pathname || !isUnpublished(submission)) return null;
  return {
    pathname,
    params: { submissionId: id, ...('placeId' in content && { placeId: content.placeId }) },
  };
}

/** Returns the public page that `submission` created or refers to, if there is one. */
export function getSubjectHref(
  { id, content, status }: OwnSubmission,
  timeMs: number,
): Href | null {
  const isAboutPublicPlace = ['claim', 'tariff', 'wrongInfo'].includes(content.type);
  if (status !== 'approved' && !isAboutPublicPlace) return null;
  if ('placeId' in content) return getPlaceHref(content.placeId);
  if (content.type === 'event' && Date.parse(content.event.endAt) <= timeMs) return null;
  return 'roadEventId' in content ? getRoadEventHref(content.roadEventId) : getPlaceHref(id);
}
