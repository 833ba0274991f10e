import { BUDAPEST_CENTER, type Coordinates } from '@guide/core/geo';
import {
  isCameraType,
  isClosureEndValid,
  isNotePublic,
  MAX_ROAD_EVENT_NOTE_LENGTH,
  type RoadEventType,
} from '@guide/core/road-events';
import { formatTimestamp } from '@guide/core/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Button,
  DateTimeField,
  LocationPicker,
  Screen,
  Section,
  Text,
  TextField,
  useDiscardGuard,
} from '../../../ui';
import type { ReportInput } from '../road-event-service';
import { CameraFields } from './camera-fields';
import { DirectionField } from './direction-field';
import { EventTypeGrid } from './event-type-grid';
import { useReportSubmission } from './use-report-submission';

interface ReportDraft extends Pick<ReportInput, 'heading' | 'speedLimit' | 'isFixed'> {
  type: RoadEventType | null;
  position: Coordinates | null;
  endTimeMs: number | null;
  note: string;
}

/** Returns the report, or the name of the first field that still needs a value. */
function parseDraft(
  { type, position, heading, note, endTimeMs, ...cameraValues }: ReportDraft,
  timeMs: number,
) {
  if (!type) return 'type';
  if (!position) return 'position';
  const report: ReportInput = {
    type,
    lat: position.lat,
    lon: position.lon,
    heading,
    note: note.trim() || undefined,
  };
  if (isCameraType(type)) return { ...report, ...cameraValues };
  if (type !== 'closure') return report;
  if (endTimeMs === null || !isClosureEndValid(timeMs, endTimeMs)) return 'endTime';
  return { ...report, validTo: formatTimestamp(endTimeMs) };
}

export function ReportForm() {
  const { t } = useTranslation('roadEvents');
  const { location, platform } = useRuntime();
  const [draft, setDraft] = useState<ReportDraft>({
    type: null,
    position: null,
    endTimeMs: null,
    note: '',
  });
  const updateDraft = (change: Partial<ReportDraft>) =>
    setDraft((current) => ({ ...current, ...change }));

  // Only the first fix is taken: the car moves on while a passenger fills in the form.
  const firstFix = useStore(location.store, (state) => (draft.position ? null : state.fix));
  if (firstFix) updateDraft({ position: firstFix });

  const disableDiscardGuard = useDiscardGuard(draft.note.trim() !== '');
  const submission = useReportSubmission(() => {
    disableDiscardGuard();
    router.dismissTo('/');
  });
  const timeMs = platform.clock.getTimeMs();
  const result = parseDraft(draft, timeMs);
  const isIncomplete = typeof result === 'string';

  return (
    <Screen
      title={t('report.title')}
      footer={
        <>
          {isIncomplete && (
            <Text variant="caption" color="textMuted" align="center">
              {t(`report.missing.${result}`)}
            </Text>
          )}
          <Button
            label={t('report.submit')}
            isDisabled={isIncomplete}
            isLoading={submission.isRunning}
            onPress={() => !isIncomplete && submission.run(result)}
          />
        </>
      }
    >
      <Section>
        <EventTypeGrid selectedType={draft.type} onSelect={(type) => updateDraft({ type })} />
        {draft.type === 'closure' && (
          <DateTimeField
            label={t('fields.closedUntil')}
            valueMs={draft.endTimeMs}
            minMs={timeMs}
            onChange={(endTimeMs) => updateDraft({ endTimeMs })}
          />
        )}
        <LocationPicker
          label={t('fields.location')}
          kind={`event:${draft.type ?? 'accident'}`}
          value={draft.position ?? BUDAPEST_CENTER}
          onChange={(position) => updateDraft({ position })}
        />
      </Section>
      <DirectionField heading={draft.heading} onChange={(heading) => updateDraft({ heading })} />
      {draft.type && isCameraType(draft.type) && (
        <CameraFields values={draft} onChange={updateDraft} />
      )}
      <Section>
        <TextField
          label={t('report.note')}
          hint={t(
            draft.type && !isNotePublic(draft.type)
              ? 'report.privateNoteHint'
              : 'report.publicNoteHint',
          )}
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
          maxLength={MAX_ROAD_EVENT_NOTE_LENGTH}
          multiline
        />
      </Section>
    </Screen>
  );
}
