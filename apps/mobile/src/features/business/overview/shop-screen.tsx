import type { ManagedPlace } from '@guide/core/contracts/places';
import { isAdvertisingAllowed } from '@guide/core/places';
import { router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListRow, QueryStatus, Screen, Section } from '../../../ui';
import { MemberGate } from '../../account';
import { openPlace } from '../../places';
import { SubmissionList, TariffRow, useOwnPlaces } from '../../submissions';
import { OwnPlaceLoader } from '../own-places';
import { ShopPromotions } from '../promotion/shop-promotions';
import { DismissButton } from './dismiss-button';
import { ShopRow } from './shop-row';
import { useOpenSubmissions } from './use-open-submissions';

export function ShopScreen() {
  const { t } = useTranslation('business');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <MemberGate title={t('shop.title')} icon={Store} message={t('signIn')}>
      <OwnPlaceLoader placeId={id}>
        {(shop) =>
          shop.status === 'live' ? <LiveShop shop={shop} /> : <RemovedShop shop={shop} />
        }
      </OwnPlaceLoader>
    </MemberGate>
  );
}

function RemovedShop({ shop }: { shop: ManagedPlace }) {
  const { t } = useTranslation('business');
  const { refetch: refetchShops } = useOwnPlaces({ refetchInterval: false });

  function closeScreen(): Promise<unknown> {
    router.dismissTo('/business');
    return refetchShops();
  }

  return (
    <Screen
      title={t('shop.title')}
      footer={<DismissButton variant="secondary" placeId={shop.place.id} onDismiss={closeScreen} />}
    >
      <ShopRow {...shop} />
      <Section>
        <Banner message={t('shop.removedHint')} />
      </Section>
    </Screen>
  );
}

function LiveShop({ shop }: { shop: ManagedPlace }) {
  const { t } = useTranslation(['business', 'submissions']);
  const { openSubmissions, query } = useOpenSubmissions();
  const { id: placeId, category } = shop.place;
  const listOpenSubmissions = (type: 'revision' | 'tariff' | 'promotion') =>
    openSubmissions.filter(({ content }) => content.type === type && content.placeId === placeId);
  const revisions = listOpenSubmissions('revision');

  /** A new revision replaces the previous one, so the form continues from that one. */
  const openListingForm = () =>
    router.push({
      pathname: '/business/listing',
      params: { placeId, submissionId: revisions[0]?.id },
    });
  const openPromotionForm = () =>
    router.push({ pathname: '/business/promotion', params: { placeId } });

  return (
    <Screen
      title={t('shop.title')}
      footer={
        isAdvertisingAllowed(category) && (
          <Button icon={Tag} label={t('promotion.create')} onPress={openPromotionForm} />
        )
      }
    >
      <QueryStatus queries={[query]} hasContent />
      <ShopRow {...shop} />
      <ListRow icon={Pencil} title={t('listing.editTitle')} onPress={openListingForm} />
      <TariffRow place={shop.place} />
      <ListRow
        icon={Eye}
        title={t('submissions:actions.open')}
        onPress={() => openPlace(placeId)}
      />
      <SubmissionList
        title={t('shop.changes')}
        submissions={[...revisions, ...listOpenSubmissions('tariff')]}
      />
      {isAdvertisingAllowed(category) ? (
        <ShopPromotions place={shop.place} submissions={listOpenSubmissions('promotion')} />
      ) : (
        <Section>
          <Banner message={t('tobaccoRule')} />
        </Section>
      )}
    </Screen>
  );
}
