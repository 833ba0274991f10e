import type { SpeedLimit } from '@guide/streets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui';

interface SpeedLimitSignProps {
  limit: SpeedLimit;
  size: number;
}

export function SpeedLimitSign({ limit: { speedKmh, isAssumed }, size }: SpeedLimitSignProps) {
  const { t } = useTranslation('drive');
  const fontSize = size * (speedKmh < 100 ? 0.46 : 0.37);
  return (
    <View
      accessible
      role="img"
      aria-label={t(isAssumed ? 'limit.assumedLabel' : 'limit.label', { speedKmh })}
      style={styles.frame}
    >
      <View
        style={[
          styles.sign,
          { width: size, height: size, borderRadius: size / 2, borderWidth: size / 9 },
          isAssumed && styles.assumedSign,
        ]}
      >
        <Text
          variant="title"
          isTabular
          allowFontScaling={false}
          style={[styles.digits, { fontSize, lineHeight: 1.2 * fontSize }]}
        >
          {speedKmh}
        </Text>
      </View>
      {isAssumed && (
        <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.note}>
          {t('limit.assumed')}
        </Text>
      )}
    </View>
  );
}

// A road sign keeps its colours in both themes.
const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: '#C0201E',
    backgroundColor: '#FFFFFF',
    // Separates the red ring from a camera's red card.
    boxShadow: '0 0 0 2px #FFFFFF',
  },
  assumedSign: { borderColor: '#7F8F86' },
  note: { fontSize: 12 },
  digits: { color: '#000000' },
});
