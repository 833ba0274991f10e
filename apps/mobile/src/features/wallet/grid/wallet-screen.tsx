import { searchCards } from '@guide/core/cards';
import { FlashList } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import ImportIcon from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  Section,
  SPACING,
  useAsyncAction,
} from '../../../ui';
import { useWalletService } from '../context';
import { useOrderedCards } from '../hooks/use-ordered-cards';
import { CardFan } from './card-fan';
import { CardTile } from './card-tile';
import { COLUMN_COUNT, useGridPaging } from './use-grid-paging';
import { WalletLinks } from './wallet-links';
import { WalletNotices } from './wallet-notices';

export function WalletScreen() {
  const { t } = useTranslation(['wallet', 'common']);
  const wallet = useWalletService();
  const { cards, nearbyCards } = useOrderedCards();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const matchingCards = useMemo(() => searchCards(cards, searchText), [cards, searchText]);
  const { rowHeight, maxCardCount, handleScroll } = useGridPaging();
  const refreshAction = useAsyncAction(wallet.synchronizeData);
  useFocusEffect(useCallback(() => void wallet.synchronizeData(), [wallet]));

  /** A search would hide the cards that these screens add. */
  function openWithoutSearch(path: '/wallet/add' | '/wallet/transfer'): void {
    setSearchText('');
    router.push(path);
  }

  return (
    <Screen
      title={t('common:tabs.cards')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon={ImportIcon}
          label={t('transfer.title')}
          onPress={() => openWithoutSearch('/wallet/transfer')}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('grid.add')}
          onPress={() => openWithoutSearch('/wallet/add')}
        />
      }
    >
      {(cards.length > 0 || isSearching) && (
        <Section>
          <SearchField label={t('grid.search')} value={searchText} onChangeText={setSearchText} />
        </Section>
      )}
      <FlashList
        data={matchingCards.slice(0, maxCardCount)}
        numColumns={COLUMN_COUNT}
        onScroll={handleScroll}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => (
          <CardTile card={item} isNearby={nearbyCards.has(item)} rowHeight={rowHeight} />
        )}
        // A card that moves to index 0 must be visible, not above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={refreshAction.isRunning}
        onRefresh={refreshAction.run}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={isSearching ? null : WalletNotices}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          isSearching || matchingCards.length > maxCardCount ? null : <WalletLinks cards={cards} />
        }
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={
          cards.length > 0 ? (
            <EmptyState icon={SearchX} title={t('grid.noMatch')} message={t('grid.noMatchHint')} />
          ) : (
            <EmptyState
              picture={<CardFan />}
              title={t('grid.empty')}
              message={t('grid.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.md },
  header: { marginHorizontal: -SPACING.md },
  footer: { marginHorizontal: -SPACING.md, paddingVertical: SPACING.md },
});
