import { formatPlate, type ParkingRecord } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { Banner } from '../../../ui';

interface RemoteSessionFooterProps {
  record: ParkingRecord;
  onDismiss: () => void;
}

/** Replaces Start, since a second session for the plate would be billed as well. */
export function RemoteSessionFooter({ record, onDismiss }: RemoteSessionFooterProps) {
  const { t } = useTranslation('parking');
  const { formatDeadline } = useCompactDateFormatter();
  return (
    <Banner
      tone="warning"
      title={t('remote.title', { plate: formatPlate(record.plate) })}
      message={t(record.isStartConfirmed ? 'remote.message' : 'remote.unconfirmedMessage', {
        zoneCode: record.zoneCode,
        time: formatDeadline(Date.parse(record.startAt)),
      })}
      action={{ label: t('remote.dismiss'), onPress: onDismiss }}
    />
  );
}
