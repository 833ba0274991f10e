import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { LegendKey, ListRow, SectionHeading } from '../../../ui';
import { usePlaceQuery } from '../../places';
import { PromotionKey } from '../../promotions';
import type { OwnSubmission } from '../own-submission';
import { SubmissionSheet } from './submission-sheet';
import { SubmissionStatus } from './submission-status';

interface SubmissionListProps {
  /** Shown only above a list that is not empty. */
  title?: string;
  submissions: OwnSubmission[];
}

export function SubmissionList({ title, submissions }: SubmissionListProps) {
  const { t } = useTranslation('submissions');
  const { formatDate } = useFormatter();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSubmission = submissions.find(({ id }) => id === selectedId);
  if (submissions.length === 0) return null;
  return (
    <>
      {title ? <SectionHeading title={title} /> : null}
      {submissions.map((submission) => {
        const typeName = t(`types.${submission.content.type}`);
        return (
          <ListRow
            key={submission.id}
            title={submission.title || typeName}
            subtitle={`${typeName} · ${formatDate(Date.parse(submission.createdAt))}`}
            leading={<SubmissionKey content={submission.content} />}
            onPress={() => setSelectedId(submission.id)}
          >
            <SubmissionStatus {...submission} />
          </ListRow>
        );
      })}
      {selectedSubmission && (
        <SubmissionSheet submission={selectedSubmission} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

function SubmissionKey({ content }: Pick<OwnSubmission, 'content'>) {
  switch (content.type) {
    case 'place':
      return <LegendKey kind={`place:${content.place.category}`} />;
    case 'event':
      return <LegendKey kind={`place:${content.event.kind}`} />;
    case 'listing':
    case 'revision':
      return <LegendKey kind={`place:${content.listing.category}`} />;
    case 'claim':
    case 'wrongInfo':
      return <PlaceKey placeId={content.placeId} />;
    case 'promotion':
      return <PromotionKey category={content.promotion.category} />;
    case 'fixedCamera':
    case 'goneCamera':
      return <LegendKey kind="event:speedcam" />;
    case 'longClosure':
      return <LegendKey kind="event:closure" />;
  }
}

function PlaceKey({ placeId }: { placeId: string }) {
  const { data: place } = usePlaceQuery(['local-place', placeId], (places) =>
    places.getPlace(placeId),
  );
  return <LegendKey kind={`place:${place?.category ?? 'shop'}`} isStale={!place} />;
}
