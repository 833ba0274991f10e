import { formatLocalDate } from '@guide/core/time';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField, IconButton } from '../../../ui';

interface ExpiryFieldProps {
  expiryDate?: string;
  /** Receives `undefined` when the date is removed. */
  onChange: (expiryDate?: string) => void;
}

export function ExpiryField({ expiryDate, onChange }: ExpiryFieldProps) {
  const { t } = useTranslation('wallet');
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <DateTimeField
          mode="date"
          label={t('form.expiry')}
          valueMs={expiryDate === undefined ? null : Date.parse(expiryDate)}
          onChange={(timestampMs) => onChange(formatLocalDate(timestampMs))}
        />
      </View>
      {expiryDate !== undefined && (
        <IconButton icon={X} label={t('form.removeExpiry')} onPress={() => onChange()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
});
