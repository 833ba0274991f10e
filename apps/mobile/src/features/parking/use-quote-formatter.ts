import type { Quote } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';

/** A quote from an old tariff is neither exact nor an upper bound. */
export function useQuoteFormatter(): (quote: Quote, isTariffCurrent: boolean) => string {
  const { t } = useTranslation('parking');
  const { formatPrice } = useFormatter();
  return (quote, isTariffCurrent) => {
    const cost = formatPrice(quote.cost);
    if (!isTariffCurrent) return t('cost.about', { cost });
    return quote.isUpperBound ? t('cost.atMost', { cost }) : cost;
  };
}
