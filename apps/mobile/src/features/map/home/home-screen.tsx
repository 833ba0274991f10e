import { PLACE_CATEGORIES, type PlaceCategory } from '@guide/core/places';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Chip,
  ChipRow,
  FIXED_TEXT_MAX_FONT_SCALE,
  FLOATING_SHADOW,
  getFloatingStyle,
  LocationBanner,
  MaxFontScaleContext,
  Screen,
  Section,
  SPACING,
  toggleItem,
  useIsMapAvailable,
  useTheme,
} from '../../../ui';
import { ParkedCarButton } from '../../parked-car';
import { openCategory, PlaceList, SearchButton, usePlaceSearch } from '../../places';
import { ReportNotices } from '../../road-events';
import { NearbyCardButton } from '../../wallet';
import { PlaceMap } from '../place-map';
import { DataStatus } from './data-status';
import { HomeActions } from './home-actions';
import { UpdateBanner } from './update-banner';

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
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedLayers, setSelectedLayers] = useState<MapLayer[]>([]);
  const visibleLayers = selectedLayers.length === 0 ? MAP_LAYERS : selectedLayers;
  const categories = useMemo(
    () => PLACE_CATEGORIES.filter((category) => visibleLayers.includes(category)),
    [visibleLayers],
  );
  const onlyCategory = categories.length === 1 ? categories[0] : undefined;

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { top: insets.top + SPACING.md }]}>
        <View style={styles.inset}>
          <SearchButton isFloating />
        </View>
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
        <View style={styles.inset}>
          <UpdateBanner style={FLOATING_SHADOW} />
          <LocationBanner style={FLOATING_SHADOW} />
          <ReportNotices />
        </View>
      </View>
      <PlaceMap
        categories={categories}
        showsRoadEvents={visibleLayers.includes('roadEvents')}
        status={
          <>
            <DataStatus />
            <ParkedCarButton isFloating />
            <NearbyCardButton isFloating />
            {onlyCategory && (
              <Button
                label={t('showList')}
                icon={List}
                variant="secondary"
                onPress={() => openCategory(onlyCategory)}
                style={getFloatingStyle(colors)}
              />
            )}
          </>
        }
        footer={<HomeActions isFloating />}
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
      <Section>
        <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
          <SearchButton />
          <UpdateBanner />
          <LocationBanner />
          <ReportNotices />
          <DataStatus />
          <ParkedCarButton />
          <NearbyCardButton />
        </MaxFontScaleContext>
      </Section>
      <PlaceList search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  inset: { gap: SPACING.sm, marginHorizontal: SPACING.lg },
});
