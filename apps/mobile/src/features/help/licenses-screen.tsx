import type { PackageLicense } from '@guide/core/dataset';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import {
  BottomSheet,
  ListRow,
  QueryStatus,
  Screen,
  Section,
  SectionHeading,
  Text,
  useAsyncAction,
} from '../../ui';

const OPENSTREETMAP_LICENSE_URL = 'https://www.openstreetmap.org/copyright';

export function LicensesScreen() {
  const { t } = useTranslation('help');
  const { dataset } = useRuntime().platform;
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense>();
  const query = useQuery({
    queryKey: ['licenses'],
    queryFn: async () =>
      (await dataset.readLicenseFile())
        .split('\n')
        .map((line) => JSON.parse(line) as PackageLicense),
    staleTime: Infinity,
    gcTime: 0,
  });

  return (
    <Screen title={t('licenses.title')} isScrollable={false}>
      <FlashList
        data={query.data}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={[item.version, item.license].filter(Boolean).join(' · ')}
            onPress={item.text ? () => setSelectedPackage(item) : undefined}
          />
        )}
        ListHeaderComponent={
          <>
            <DataCredits />
            <SectionHeading title={t('licenses.software')} />
          </>
        }
        ListEmptyComponent={<QueryStatus queries={[query]} />}
      />
      {selectedPackage && (
        <BottomSheet
          isOpen
          title={selectedPackage.name}
          onClose={() => setSelectedPackage(undefined)}
        >
          <Section>
            {/* iOS draws nothing for a text that is taller than the largest texture. */}
            {selectedPackage.text.split('\n').map((paragraph, index) => (
              <Text key={index} variant="caption">
                {paragraph}
              </Text>
            ))}
          </Section>
        </BottomSheet>
      )}
    </Screen>
  );
}

function DataCredits() {
  const { t } = useTranslation(['help', 'account']);
  const { installedMap, platform, publicData } = useRuntime();
  const { attribution, isSample } = useStore(installedMap.store);
  const events = useStore(publicData.roadEvents.store, (state) => state.records);
  const eventSources = [...new Set(events.flatMap(({ source }) => source ?? []))].sort();
  const openAction = useAsyncAction(() => platform.links.openUrl(OPENSTREETMAP_LICENSE_URL));
  return (
    <>
      <SectionHeading title={t('licenses.data')} />
      <ListRow
        title={attribution}
        subtitle={t(isSample ? 'account:sampleData' : 'licenses.mapData')}
        onPress={isSample ? undefined : openAction.run}
      />
      {eventSources.map((source) => (
        <ListRow key={source} title={source} subtitle={t('licenses.officialEvents')} />
      ))}
    </>
  );
}
