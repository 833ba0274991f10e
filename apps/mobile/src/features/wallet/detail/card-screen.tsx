import { router, Stack } from 'expo-router';
import type { LucideIcon, LucideProps } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { Badge, IconButton, Screen, Section, Text, useAsyncAction } from '../../../ui';
import { isLongLinearBarcode } from '../barcode/encode-barcode';
import { CardFace } from '../components/card-face';
import { CardPhoto } from '../components/card-photo';
import { MissingCardScreen } from '../components/missing-card-screen';
import { useCardPhoto } from '../hooks/use-card-photo';
import { useOrderedCards } from '../hooks/use-ordered-cards';
import { useSyncBadge } from '../hooks/use-sync-badge';
import type { WalletCard } from '../service/card-table';
import { SwipeArea } from './swipe-area';
import { useCheckoutDisplay } from './use-checkout-display';

function FilledStar(props: LucideProps) {
  return <Star {...props} fill={props.color} />;
}

export function CardScreen({ initialCardId }: { initialCardId: string }) {
  const { t } = useTranslation(['wallet', 'common']);
  const { wallet } = useRuntime();
  const { cards } = useOrderedCards();
  const [cardId, setCardId] = useState(initialCardId);
  const update = useAsyncAction(wallet.updateCard);

  const index = cards.findIndex(({ id }) => id === cardId);
  const card = cards[index];
  // Turning the phone towards the till must not crop a square symbol, so only long ones rotate.
  useCheckoutDisplay(card !== undefined && isLongLinearBarcode(card));
  if (!card) return <MissingCardScreen />;

  const hasPrevious = index > 0;
  const hasNext = index < cards.length - 1;
  const showPrevious = () => setCardId(cards[index - 1]?.id ?? cardId);
  const showNext = () => setCardId(cards[index + 1]?.id ?? cardId);

  return (
    <Screen
      title={t('card.title')}
      headerActions={
        <>
          <IconButton
            icon={card.isFavorite ? (FilledStar as LucideIcon) : Star}
            label={t(card.isFavorite ? 'card.removeFavorite' : 'card.addFavorite')}
            onPress={() => update.run(cardId, { isFavorite: !card.isFavorite })}
          />
          <IconButton
            icon={Pencil}
            label={t('common:actions.edit')}
            onPress={() => router.push(`/wallet/${cardId}/edit`)}
          />
        </>
      }
      footer={
        cards.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              label={t('card.previous')}
              isDisabled={!hasPrevious}
              onPress={showPrevious}
            />
            <Text isTabular color="textMuted">{`${index + 1} / ${cards.length}`}</Text>
            <IconButton
              icon={ChevronRight}
              label={t('card.next')}
              isDisabled={!hasNext}
              onPress={showNext}
            />
          </View>
        )
      }
    >
      {/* iOS would take a swipe to the previous card for the back gesture. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <SwipeArea
        onPrevious={hasPrevious ? showPrevious : undefined}
        onNext={hasNext ? showNext : undefined}
      >
        <CardDetails card={card} />
      </SwipeArea>
    </Screen>
  );
}

function CardDetails({ card }: { card: WalletCard }) {
  const { t } = useTranslation('wallet');
  const syncBadge = useSyncBadge(card.id);
  const photoBase64 = useCardPhoto(card.photoId);
  return (
    <>
      <Section>
        <CardFace card={card} size="full" />
        <Badge {...syncBadge} />
      </Section>
      {card.note !== '' && (
        <Section title={t('form.note')}>
          <Text selectable>{card.note}</Text>
        </Section>
      )}
      {photoBase64 !== null && (
        <Section title={t('card.photo')}>
          <CardPhoto photoBase64={photoBase64} />
          <Text variant="caption" color="textMuted">
            {t('card.photoHint')}
          </Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
