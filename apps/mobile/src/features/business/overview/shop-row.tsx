import type { ManagedPlace } from '@guide/core/contracts/places';
import { useTranslation } from 'react-i18next';
import { Badge, CategoryIcon, ListRow } from '../../../ui';
import { getPlaceName, usePlaceAddress } from '../../places';
import { SubmissionStatus } from '../../submissions';

export function ShopRow({
  place,
  status,
  removalReason,
  onPress,
}: ManagedPlace & { onPress?: () => void }) {
  const { t } = useTranslation(['places', 'business']);
  const address = usePlaceAddress(place);
  return (
    <ListRow
      title={getPlaceName(place, t)}
      subtitle={address}
      leading={<CategoryIcon kind={`place:${place.category}`} isStale={status === 'removed'} />}
      onPress={onPress}
    >
      {status === 'live' ? (
        <Badge tone="success" label={t('business:shop.live')} />
      ) : (
        <SubmissionStatus status={status} reason={removalReason} />
      )}
    </ListRow>
  );
}
