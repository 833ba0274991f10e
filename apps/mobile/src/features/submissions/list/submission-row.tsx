import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { CategoryIcon, ListRow, PromotionIcon } from '../../../ui';
import { usePlace } from '../../places';
import type { OwnSubmission } from '../own-submission';
import { SubmissionStatus } from './submission-status';

interface SubmissionRowProps {
  submission: OwnSubmission;
  onSelect: (id: string) => void;
}

export function SubmissionRow({ submission, onSelect }: SubmissionRowProps) {
  const { t } = useTranslation('submissions');
  const { formatDay } = useCompactDateFormatter();
  const { id, title, content, createdAt } = submission;
  const typeName = t(`types.${content.type}`);
  return (
    <ListRow
      title={title || typeName}
      subtitle={`${typeName} · ${formatDay(Date.parse(createdAt))}`}
      leading={<SubmissionKey content={content} />}
      onPress={() => onSelect(id)}
    >
      <SubmissionStatus {...submission} />
    </ListRow>
  );
}

function SubmissionKey({ content }: Pick<OwnSubmission, 'content'>) {
  switch (content.type) {
    case 'place':
      return <CategoryIcon kind={`place:${content.place.category}`} />;
    case 'event':
      return <CategoryIcon kind={`place:${content.event.kind}`} />;
    case 'listing':
    case 'revision':
      return <CategoryIcon kind={`place:${content.listing.category}`} />;
    case 'claim':
    case 'tariff':
    case 'wrongInfo':
      return <PlaceKey placeId={content.placeId} />;
    case 'promotion':
      return <PromotionIcon category={content.promotion.category} />;
    case 'fixedCamera':
    case 'goneCamera':
      return <CategoryIcon kind="event:speedcam" />;
    case 'goneEvent':
    case 'longClosure':
      return <CategoryIcon kind="event:closure" />;
  }
}

function PlaceKey({ placeId }: { placeId: string }) {
  const { data: place } = usePlace(placeId);
  return <CategoryIcon kind={`place:${place?.category ?? 'shop'}`} isStale={!place} />;
}
