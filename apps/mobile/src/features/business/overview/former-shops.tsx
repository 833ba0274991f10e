import type { Place } from '@guide/core/places';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, CategoryIcon, ListRow, SectionHeading, SPACING, Text } from '../../../ui';
import { getPlaceName } from '../../places';
import { getClaimHref } from '../business-paths';
import { DismissButton } from './dismiss-button';

interface FormerShopsProps {
  places: Place[];
  /** Reloads `places`. */
  onDismiss: () => Promise<unknown>;
}

/** The shops that another member's claim took over. */
export function FormerShops({ places, onDismiss }: FormerShopsProps) {
  const { t } = useTranslation(['places', 'business']);
  if (places.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('business:sections.formerShops')} />
      {places.map((place) => (
        <ListRow
          key={place.id}
          title={getPlaceName(place, t)}
          leading={<CategoryIcon kind={`place:${place.category}`} isStale />}
        >
          <Badge tone="warning" label={t('business:shop.transferred')} />
          <Text variant="caption">{t('business:shop.transferredHint')}</Text>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('business:shop.reclaim')}
              onPress={() => router.push(getClaimHref(place.id))}
            />
            <DismissButton variant="text" placeId={place.id} onDismiss={onDismiss} />
          </View>
        </ListRow>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.sm },
});
