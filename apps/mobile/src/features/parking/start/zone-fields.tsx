import { MAX_ZONE_CODE_LENGTH } from '@guide/core/parking';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Banner, ChipField, CodeField, LocationBanner, Section, Text } from '../../../ui';
import type { ZoneSelection } from './use-zone-selection';

const UNFINISHED_CODE_PATTERN = /^\d{0,3}$/;

interface ZoneFieldsProps {
  selection: ZoneSelection;
  codeInputRef: Ref<TextInput>;
}

export function ZoneFields({ selection, codeInputRef }: ZoneFieldsProps) {
  const { t } = useTranslation('parking');
  const { code, zone, hasAlternatives, setManualCode } = selection;
  const [isFocused, setIsFocused] = useState(false);
  const isUnfinished = isFocused ? UNFINISHED_CODE_PATTERN.test(code.trim()) : code.trim() === '';

  return (
    <Section>
      <CodeField
        ref={codeInputRef}
        label={t('start.zoneCode')}
        value={code}
        onChangeText={setManualCode}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_ZONE_CODE_LENGTH}
        selectTextOnFocus
        error={zone || isUnfinished ? undefined : t('start.zoneUnknown')}
        trailing={
          <View style={styles.description}>
            {zone?.city ? <Text weight="medium">{zone.city}</Text> : null}
            {zone && !hasAlternatives && (
              <Text variant="caption" color="textMuted">
                {t('start.compareCode')}
              </Text>
            )}
          </View>
        }
        style={styles.code}
      />
      <LocationBanner />
      <ZoneAlternatives selection={selection} />
    </Section>
  );
}

function ZoneAlternatives({ selection }: { selection: ZoneSelection }) {
  const { t } = useTranslation('parking');
  const { zone, detection, suggestedCode, setManualCode } = selection;

  if (detection.neighbors.length > 0) {
    // Sorted by code, so that a new fix does not reorder the chips during a tap.
    const codes = detection.neighbors
      .map(({ code }) => code)
      .concat(detection.zone?.code ?? [])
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
  if (suggestedCode === null) return null;
  return (
    <Banner
      tone="warning"
      message={t('start.zoneMismatch', { zoneCode: suggestedCode })}
      action={{
        label: t('start.useZone', { zoneCode: suggestedCode }),
        onPress: () => setManualCode(null),
      }}
    />
  );
}

const styles = StyleSheet.create({ code: { width: 128 }, description: { maxWidth: '100%' } });
