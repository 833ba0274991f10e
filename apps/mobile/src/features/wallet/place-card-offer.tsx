import type { Place } from '@guide/core/places';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../ui';
import { CardRow } from './components/card-row';
import { useShopCardMatcher } from './hooks/use-wallet-cards';

const MAX_OFFERED_CARD_COUNT = 5;

/** Lists the user's cards for a shop. It renders nothing when there is none. */
export function PlaceCardOffer({ place }: { place: Place }) {
  const { t } = useTranslation('wallet');
  const cards = useShopCardMatcher()(place).slice(0, MAX_OFFERED_CARD_COUNT);
  if (cards.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('offer.title')} />
      {cards.map((card) => (
        <CardRow
          key={card.id}
          card={card}
          subtitle={t('offer.show')}
          onPress={() => router.push(`/wallet/${card.id}`)}
        />
      ))}
    </>
  );
}
