import { formatTimestamp } from '@guide/core/time';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { Button, FLOATING_SHADOW, RADIUS } from '../../../ui';
import { useLiveDriveState } from '../use-live-drive-state';
import { QuickReportSheet, type Observation } from './quick-report-sheet';

/** Reports in two taps. The first records the position and heading, since the car keeps moving. */
export function QuickReportButton() {
  const { t } = useTranslation('roadEvents');
  const { clock } = useRuntime().platform;
  const { driveState } = useLiveDriveState();
  const [observation, setObservation] = useState<Observation | null>(null);

  function startReport(): void {
    if (!driveState) return;
    const { position, headingDegrees } = driveState;
    setObservation({
      lat: position.lat,
      lon: position.lon,
      heading: headingDegrees ?? undefined,
      observedAt: formatTimestamp(clock.getTimeMs()),
    });
  }

  return (
    <>
      <Button
        icon={Megaphone}
        size="drive"
        variant="accent"
        label={t('report.title')}
        isDisabled={!driveState}
        onPress={startReport}
        style={styles.button}
      />
      {observation && (
        <QuickReportSheet observation={observation} onClose={() => setObservation(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'column',
    gap: 0,
    width: 92,
    height: 92,
    paddingHorizontal: 0,
    borderRadius: RADIUS.pill,
    ...FLOATING_SHADOW,
  },
});
