import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import type { CompactDateFormatter } from '../../../i18n/compact-date-formatter';
import { Section, Text } from '../../../ui';
import { PromotionRow } from '../../promotions';
import type { OwnSubmission } from '../own-submission';

function listSummaryTexts(
  content: OwnSubmission['content'],
  { formatPeriod }: CompactDateFormatter,
): string[] {
  switch (content.type) {
    case 'place':
      return [content.place.address, content.place.description];
    case 'event': {
      const { address, description } = content.event;
      return [formatPeriod(content.event), address, description];
    }
    case 'listing':
    case 'revision':
      return [content.listing.address, content.listing.description];
    case 'claim':
      return [content.evidence];
    case 'wrongInfo':
      return [content.message];
    default:
      return [];
  }
}

export function SubmissionSummary({ content }: Pick<OwnSubmission, 'content'>) {
  const text = listSummaryTexts(content, useCompactDateFormatter()).filter(Boolean).join('\n');
  if (content.type === 'promotion') return <PromotionRow promotion={content.promotion} />;
  if (!text) return null;
  return (
    <Section>
      <Text selectable>{text}</Text>
    </Section>
  );
}
