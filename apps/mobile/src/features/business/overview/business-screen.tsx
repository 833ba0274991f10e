import { placeRoutes } from '@guide/core/contracts/places';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { usePolledQuery } from '../../../hooks/use-polled-query';
import { Button, EmptyState, ListRow, QueryStatus, Screen, SectionHeading } from '../../../ui';
import { MemberGate } from '../../account';
import { SubmissionList, useOwnPlaces } from '../../submissions';
import { getShopHref } from '../business-paths';
import { FormerShops } from './former-shops';
import { ShopRow } from './shop-row';
import { useOpenSubmissions } from './use-open-submissions';

export function BusinessScreen() {
  const { t } = useTranslation('business');
  return (
    <MemberGate title={t('title')} icon={Store} message={t('signIn')}>
      <BusinessOverview />
    </MemberGate>
  );
}

function BusinessOverview() {
  const { t } = useTranslation('business');
  const placeQuery = useOwnPlaces();
  const { openSubmissions, query } = useOpenSubmissions();
  const shops = placeQuery.data ?? [];
  const { data: formerPlaces = [], refetch: refetchFormerPlaces } = usePolledQuery(
    ['former-places'],
    async (api) => (await api.request(placeRoutes.listFormerPlaces, {})).places,
  );
  const actions = [
    {
      icon: Search,
      label: t('claim.find'),
      onPress: () => router.push('/business/find'),
    },
    {
      variant: 'secondary',
      icon: Plus,
      label: t('listing.create'),
      onPress: () => router.push('/business/listing'),
    },
  ] as const;
  return (
    <Screen
      title={t('title')}
      footer={
        shops.length === 0 && actions.map((action) => <Button key={action.label} {...action} />)
      }
    >
      <QueryStatus
        queries={[placeQuery, query]}
        hasContent={shops.length + formerPlaces.length + openSubmissions.length > 0}
        emptyState={
          <EmptyState icon={Store} title={t('empty.title')} message={t('empty.message')} />
        }
      />
      {shops.length > 0 && <SectionHeading title={t('sections.shops')} />}
      {shops.map((shop) => (
        <ShopRow
          key={shop.place.id}
          {...shop}
          onPress={() => router.push(getShopHref(shop.place.id))}
        />
      ))}
      <FormerShops places={formerPlaces} onDismiss={refetchFormerPlaces} />
      <SubmissionList title={t('sections.unpublished')} submissions={openSubmissions} />
      {shops.length > 0 && (
        <>
          <SectionHeading title={t('sections.anotherShop')} />
          {actions.map(({ icon, label, onPress }) => (
            <ListRow key={label} icon={icon} title={label} onPress={onPress} />
          ))}
        </>
      )}
    </Screen>
  );
}
