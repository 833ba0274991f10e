import type { SpeedLimit } from '@guide/streets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui';

const SIGN_SIZE = 72;

export function SpeedLimitSign({ limit: { speedKmh, isAssumed } }: { limit: SpeedLimit }) {
  const { t } = useTranslation('drive');
  return (
    <View
      accessible
      role="img"
      aria-label={t(isAssumed ? 'limit.assumedLabel' : 'limit.label', { speedKmh })}
      style={styles.frame}
    >
      <View style={[styles.sign, isAssumed && styles.assumedSign]}>
        <Text variant="title" isTabular allowFontScaling={false} style={styles.digits}>
          {speedKmh}
        </Text>
      </View>
      {isAssumed && (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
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
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    borderWidth: 8,
    borderRadius: SIGN_SIZE / 2,
    borderColor: '#C0201E',
    backgroundColor: '#FFFFFF',
  },
  assumedSign: { borderColor: '#7F8F86' },
  digits: { color: '#000000' },
});
