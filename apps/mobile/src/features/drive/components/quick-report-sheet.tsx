import {
  ROAD_EVENT_TRAITS,
  type RoadEventReport,
  type RoadEventType,
} from '@guide/core/road-events';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { BottomSheet, Section, Text } from '../../../ui';
import {
  EventTypeGrid,
  getSideHeading,
  SideControl,
  useReportSubmission,
  type EventChoice,
  type RoadSide,
} from '../../road-events';

/** The car's position, heading and time. */
export type Observation = Pick<RoadEventReport, 'lat' | 'lon' | 'heading' | 'observedAt'>;

/** A tap on a type sends the report. Only a type with subtypes asks for one more. */
export function QuickReportSheet({
  observation,
  onClose,
}: {
  observation: Observation;
  onClose: () => void;
}) {
  const { t } = useTranslation(['drive', 'roadEvents']);
  const { referenceClock } = useRuntime();
  const [side, setSide] = useState<RoadSide>('own');
  const [expandedType, setExpandedType] = useState<RoadEventType>();
  const submitAction = useReportSubmission();

  function handleSelect(choice: EventChoice): void {
    const { hasReportedSubtype, reportedEnd, lifetimeMs } = ROAD_EVENT_TRAITS[choice.type];
    if (hasReportedSubtype && !expandedType) return setExpandedType(choice.type);
    submitAction.run({
      ...observation,
      ...choice,
      heading: getSideHeading(side, observation.heading),
      // A driver cannot enter a time while driving.
      validTo:
        reportedEnd === 'required'
          ? formatTimestamp(referenceClock.getTimeMs() + lifetimeMs)
          : undefined,
    });
    onClose();
  }

  return (
    <BottomSheet
      isOpen
      title={t(expandedType ? 'roadEvents:fields.subtype' : 'quickReport.title')}
      onClose={onClose}
    >
      <Section>
        {observation.heading !== undefined && (
          <SideControl size="drive" value={side} onChange={setSide} />
        )}
        <EventTypeGrid expandedType={expandedType} onSelect={handleSelect} />
        {!expandedType && (
          <Text variant="caption" color="textMuted" align="center">
            {t('quickReport.hint', { hourCount: ROAD_EVENT_TRAITS.closure.lifetimeMs / HOUR_MS })}
          </Text>
        )}
      </Section>
    </BottomSheet>
  );
}
