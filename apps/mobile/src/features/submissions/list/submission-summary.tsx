import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import type { CompactDateFormatter } from '../../../i18n/compact-date-formatter';
import { Section, Text } from '../../../ui';
import { PromotionRow } from '../../promotions';
import type { OwnSubmission } from '../own-submission';

function listSummaryTexts(
  content: OwnSubmission['content'],
  { formatPeriod }: CompactDateFormatter,
  formatTariff: (forints: number) => string,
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
    case 'tariff': {
      const { tariffPerHour, tariffNote = '' } = content.tariff;
      return [tariffPerHour === undefined ? '' : formatTariff(tariffPerHour), tariffNote];
    }
    default:
      return [];
  }
}

export function SubmissionSummary({ content }: Pick<OwnSubmission, 'content'>) {
  const { t } = useTranslation('places');
  const { formatPrice } = useFormatter();
  const formatTariff = (forints: number) =>
    t('carPark.pricePerHour', { price: formatPrice(forints) });
  const text = listSummaryTexts(content, useCompactDateFormatter(), formatTariff)
    .filter(Boolean)
    .join('\n');
  if (content.type === 'promotion') return <PromotionRow promotion={content.promotion} />;
  if (!text) return null;
  return (
    <Section>
      <Text selectable>{text}</Text>
    </Section>
  );
}
