import { router, Stack } from 'expo-router';
import type { LucideIcon, LucideProps } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Screen, Text, useAsyncAction } from '../../../ui';
import { MissingCardScreen } from '../components/missing-card-screen';
import { useWalletService } from '../context';
import { useOrderedCards } from '../hooks/use-ordered-cards';
import { CardDetails } from './card-details';
import { SwipeArea } from './swipe-area';
import { useCheckoutDisplay } from './use-checkout-display';

function FilledStar(props: LucideProps) {
  return <Star {...props} fill={props.color} />;
}

export function CardScreen({ initialCardId }: { initialCardId: string }) {
  const { t } = useTranslation(['wallet', 'common']);
  const wallet = useWalletService();
  const { cards } = useOrderedCards();
  const [cardId, setCardId] = useState(initialCardId);
  const updateAction = useAsyncAction(wallet.updateCard);
  useCheckoutDisplay();

  const index = cards.findIndex(({ id }) => id === cardId);
  const card = cards[index];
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
            isRepeatable
            onPress={() => updateAction.run(cardId, { isFavorite: !card.isFavorite })}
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
              isRepeatable
              onPress={showPrevious}
            />
            <Text isTabular color="textMuted">{`${index + 1} / ${cards.length}`}</Text>
            <IconButton
              icon={ChevronRight}
              label={t('card.next')}
              isDisabled={!hasNext}
              isRepeatable
              onPress={showNext}
            />
          </View>
        )
      }
    >
      {/* iOS would interpret a swipe to the previous card as the back gesture. */}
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

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
