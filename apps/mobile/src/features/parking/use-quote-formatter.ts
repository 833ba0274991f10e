import type { Quote } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';

export function useQuoteFormatter(): (quote: Quote) => string {
  const { t } = useTranslation('parking');
  const { formatPrice } = useFormatter();
  return ({ cost, isUpperBound }) =>
    isUpperBound ? t('cost.atMost', { cost: formatPrice(cost) }) : formatPrice(cost);
}
