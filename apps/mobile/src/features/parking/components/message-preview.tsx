import type { SmsMessage } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../ui';
import { formatSmsNumber } from '../format-sms-number';

export function MessagePreview({ message: { text, phoneNumber } }: { message: SmsMessage }) {
  const { t } = useTranslation('parking');
  return (
    <Text variant="caption" color="textMuted" align="center" isTabular>
      {t('start.message', { text, phoneNumber: formatSmsNumber(phoneNumber) })}
    </Text>
  );
}
