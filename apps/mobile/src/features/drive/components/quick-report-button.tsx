import {
  ROAD_EVENT_TRAITS,
  type RoadEventReport,
  type RoadEventType,
} from '@guide/core/road-events';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { useUser } from '../../../hooks/use-user';
import { BottomSheet, Button, Section, SPACING, Text } from '../../../ui';
import { EventTypeGrid, useReportSubmission } from '../../road-events';
import { useLiveDriveState } from '../use-live-drive-state';

type Observation = Pick<RoadEventReport, 'lat' | 'lon' | 'heading' | 'observedAt'>;

/** Reports in two taps. The first records the position and heading, since the car keeps moving. */
export function QuickReportButton() {
  const { t } = useTranslation(['drive', 'roadEvents']);
  const { platform, referenceClock } = useRuntime();
  const user = useUser();
  const { driveState } = useLiveDriveState();
  const [observation, setObservation] = useState<Observation | null>(null);
  const submitAction = useReportSubmission();

  function startReport(): void {
    if (!user) router.push('/sign-in');
    else if (driveState) {
      const {
        position: { lat, lon },
        headingDegrees,
      } = driveState;
      setObservation({
        lat,
        lon,
        heading: headingDegrees === null ? undefined : Math.round(headingDegrees) % 360,
        observedAt: formatTimestamp(platform.clock.getTimeMs()),
      });
    }
  }

  function submitReport(type: RoadEventType): void {
    if (!observation) return;
    const { reportedEnd, lifetimeMs } = ROAD_EVENT_TRAITS[type];
    submitAction.run({
      ...observation,
      type,
      // A driver cannot enter a time while driving.
      validTo:
        reportedEnd === 'required'
          ? formatTimestamp(referenceClock.getTimeMs() + lifetimeMs)
          : undefined,
    });
    setObservation(null);
  }

  return (
    <>
      <Button
        icon={Megaphone}
        size="drive"
        label={t('roadEvents:report.title')}
        isDisabled={user !== null && !driveState}
        onPress={startReport}
        style={styles.button}
      />
      <BottomSheet
        isOpen={observation !== null}
        title={t('quickReport.title')}
        onClose={() => setObservation(null)}
      >
        <Section>
          <EventTypeGrid onSelect={submitReport} />
          <Text variant="caption" color="textMuted" align="center">
            {t('quickReport.hint', { hourCount: ROAD_EVENT_TRAITS.closure.lifetimeMs / HOUR_MS })}
          </Text>
        </Section>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: SPACING.xs } });
