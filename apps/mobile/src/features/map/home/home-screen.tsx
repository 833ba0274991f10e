import { PLACE_CATEGORIES, type PlaceCategory } from '@guide/core/places';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Chip,
  ChipRow,
  FIXED_TEXT_MAX_FONT_SCALE,
  FLOATING_SHADOW,
  MaxFontScaleContext,
  Screen,
  SPACING,
  toggleItem,
  useIsMapAvailable,
} from '../../../ui';
import { openCategory, PlaceList, useOwnBank, usePlaceSearch } from '../../places';
import { PlaceMap } from '../place-map';
import { DataStatus } from './data-status';
import { HomeActions } from './home-actions';
import { HomePanel } from './home-panel';

type MapLayer = PlaceCategory | 'roadEvents';

const MAP_LAYERS: MapLayer[] = ['roadEvents', ...PLACE_CATEGORIES];

export function HomeScreen() {
  return useIsMapAvailable() ? (
    <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
      <HomeMap />
    </MaxFontScaleContext>
  ) : (
    <HomeList />
  );
}

function HomeMap() {
  const { t } = useTranslation(['map', 'places']);
  const insets = useSafeAreaInsets();
  const [selectedLayers, setSelectedLayers] = useState<MapLayer[]>([]);
  const isDefaultView = selectedLayers.length === 0;
  const ownBankId = useOwnBank('atm');
  const [isBankFilterActive, setIsBankFilterActive] = useState(true);
  const categories = useMemo(
    () => PLACE_CATEGORIES.filter((category) => selectedLayers.includes(category)),
    [selectedLayers],
  );
  const onlyCategory = categories.length === 1 ? categories[0] : undefined;

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { top: insets.top + SPACING.xs }]}>
        <ChipRow>
          {MAP_LAYERS.map((layer) => (
            <Chip
              key={layer}
              label={t(`layers.${layer}`)}
              legendKind={layer === 'roadEvents' ? 'event:speedcam' : `place:${layer}`}
              isSelected={selectedLayers.includes(layer)}
              isFloating
              onPress={() => setSelectedLayers((layers) => toggleItem(layers, layer))}
            />
          ))}
        </ChipRow>
      </View>
      <PlaceMap
        categories={categories}
        bankId={isBankFilterActive ? ownBankId : null}
        showsDefaultPlaces={isDefaultView}
        showsRoadEvents={isDefaultView || selectedLayers.includes('roadEvents')}
        status={
          <>
            <DataStatus />
            {ownBankId && categories.includes('atm') && (
              <Chip
                label={t('places:filters.ownBank')}
                isSelected={isBankFilterActive}
                isFloating
                onPress={() => setIsBankFilterActive(!isBankFilterActive)}
              />
            )}
            {onlyCategory && (
              <Button
                label={t('showList')}
                icon={List}
                variant="secondary"
                onPress={() => openCategory(onlyCategory)}
                style={FLOATING_SHADOW}
              />
            )}
          </>
        }
        actions={<HomeActions isFloating />}
        panel={<HomePanel />}
      />
    </View>
  );
}

/** Replaces the map in a build that cannot show one. */
function HomeList() {
  const { t } = useTranslation('map');
  const search = usePlaceSearch();
  return (
    <Screen title={t('nearby')} isScrollable={false} footer={<HomeActions />}>
      <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
        <ScrollView alwaysBounceVertical={false} style={styles.listHeader}>
          <HomePanel />
          <View style={styles.inset}>
            <DataStatus />
          </View>
        </ScrollView>
      </MaxFontScaleContext>
      <PlaceList search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  listHeader: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  inset: { marginHorizontal: SPACING.lg },
});
