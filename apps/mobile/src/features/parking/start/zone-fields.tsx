import { MAX_ZONE_CODE_LENGTH } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { useLocationPermission } from '../../../hooks/use-location';
import { Banner, ChipGroup, CodeField, LocationBanner, Section, SPACING, Text } from '../../../ui';
import type { ZoneSelection } from './use-zone-selection';

function getHintKey({ code, zone, detection, fix }: ZoneSelection, canLocate: boolean) {
  if (zone) return zone.code === detection.zone?.code ? 'zoneDetected' : 'zoneManual';
  if (code.trim() !== '') return 'zoneUnknown';
  if (fix) return detection.zone ? 'zoneEnter' : 'zoneMissing';
  return canLocate ? 'zoneLocating' : 'zoneEnter';
}

export function ZoneFields({ selection }: { selection: ZoneSelection }) {
  const { t } = useTranslation('parking');
  const { formatPrice } = useFormatter();
  const permission = useLocationPermission();
  const { code, zone, setManualCode } = selection;
  const hintKey = getHintKey(selection, permission === 'granted');
  const isUnknown = hintKey === 'zoneUnknown';

  return (
    <Section>
      <LocationBanner />
      <View style={styles.field}>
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
          {zone && (
            <View style={styles.tariff}>
              <Text variant="heading" align="right" isTabular>
                {t('tariff.perHour', { price: formatPrice(zone.tariffPerHour) })}
              </Text>
              <Text variant="caption" color="textMuted" align="right">
                {zone.city}
              </Text>
            </View>
          )}
        </View>
        <Text
          role={isUnknown ? 'alert' : undefined}
          variant="caption"
          color={isUnknown ? 'danger' : 'textMuted'}
        >
          {t(`start.${hintKey}`)}
        </Text>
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
      <>
        <Banner
          tone="warning"
          title={t('start.neighborsTitle')}
          message={t('start.neighborsMessage')}
        />
        <ChipGroup
          label={t('start.map')}
          options={codes.map((zoneCode) => ({ value: zoneCode, label: t('zone', { zoneCode }) }))}
          value={zone?.code ?? ''}
          onChange={setManualCode}
        />
      </>
    );
  }
  if (!zone || detectedCode === undefined || zone.code === detectedCode) return null;
  return (
    <Banner
      tone="warning"
      title={t('start.neighborsTitle')}
      message={t('start.zoneMismatch', { zoneCode: detectedCode })}
      action={{
        label: t('start.useZone', { zoneCode: detectedCode }),
        onPress: () => setManualCode(null),
      }}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.lg },
  code: { width: '40%' },
  tariff: { flex: 1 },
});
