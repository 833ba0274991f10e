import { isCardExpired, type CardContent } from '@guide/core/cards';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';

/** Returns `null` for a card without an expiry date. */
export function useExpiryLabel(card: CardContent): { label: string; isExpired: boolean } | null {
  const { t } = useTranslation('wallet');
  const { formatDate } = useFormatter();
  const { clock } = useRuntime().platform;
  if (card.expiryDate === undefined) return null;
  const isExpired = isCardExpired(card, clock.getTimeMs());
  const date = formatDate(Date.parse(card.expiryDate));
  return { label: t(isExpired ? 'card.expiredOn' : 'card.validUntil', { date }), isExpired };
}
