import { MAX_ZONE_CODE_LENGTH } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, ChipField, CodeField, LocationBanner, Section, SPACING, Text } from '../../../ui';
import type { ZoneSelection } from './use-zone-selection';

export function ZoneFields({ selection }: { selection: ZoneSelection }) {
  const { t } = useTranslation('parking');
  const { code, zone, hasAlternatives, setManualCode } = selection;

  return (
    <Section>
      <LocationBanner />
      <View style={styles.columns}>
        <View style={styles.code}>
          <CodeField
            label={t('start.zoneCode')}
            value={code}
            onChangeText={setManualCode}
            maxLength={MAX_ZONE_CODE_LENGTH}
            selectTextOnFocus
          />
        </View>
        <View style={styles.description}>
          {zone?.city ? <Text weight="medium">{zone.city}</Text> : null}
          {zone && !hasAlternatives && (
            <Text variant="caption" color="textMuted">
              {t('start.compareCode')}
            </Text>
          )}
          {!zone && code.trim() !== '' && (
            <Text role="alert" variant="caption" color="danger">
              {t('start.zoneUnknown')}
            </Text>
          )}
        </View>
      </View>
      <ZoneAlternatives selection={selection} />
    </Section>
  );
}

function ZoneAlternatives({ selection }: { selection: ZoneSelection }) {
  const { t } = useTranslation('parking');
  const { zone, detection, setManualCode } = selection;
  const detectedCode = detection.zone?.code;

  if (detection.neighbors.length > 0) {
    // Sorted by code, so that a new fix does not reorder the chips during a tap.
    const codes = detection.neighbors
      .map(({ code }) => code)
      .concat(detectedCode ?? [])
      .sort();
    return (
      <ChipField
        label={t('start.neighbors')}
        options={codes.map((zoneCode) => ({ value: zoneCode, label: t('zone', { zoneCode }) }))}
        value={zone?.code ?? ''}
        onChange={setManualCode}
      />
    );
  }
  if (!zone || detectedCode === undefined || zone.code === detectedCode) return null;
  return (
    <Banner
      tone="warning"
      message={t('start.zoneMismatch', { zoneCode: detectedCode })}
      action={{
        label: t('start.useZone', { zoneCode: detectedCode }),
        onPress: () => setManualCode(null),
      }}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  code: { width: '36%' },
  description: { flex: 1, paddingBottom: SPACING.sm },
});
