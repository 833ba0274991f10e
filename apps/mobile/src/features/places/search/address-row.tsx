import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { CategoryIcon, ListRow, Text } from '../../../ui';
import type { Destination } from '../destination/destination';

interface AddressRowProps {
  address: Destination;
  distanceMeters?: number;
  onPress: () => void;
}

export function AddressRow({ address, distanceMeters, onPress }: AddressRowProps) {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatter();
  return (
    <ListRow
      title={address.name}
      subtitle={address.area}
      leading={<CategoryIcon kind="address" />}
      value={distanceMeters === undefined ? undefined : formatDistance(distanceMeters)}
      onPress={onPress}
    >
      {address.missingHouseNumber ? (
        <Text variant="caption" color="textMuted">
          {t('search.missingHouseNumber', { houseNumber: address.missingHouseNumber })}
        </Text>
      ) : null}
    </ListRow>
  );
}
