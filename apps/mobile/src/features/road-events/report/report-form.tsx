import { BUDAPEST_CENTER } from '@guide/core/geo';
import {
  hasReportedEnd,
  isCameraType,
  isNotePublic,
  MAX_ROAD_EVENT_NOTE_LENGTH,
} from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Button,
  DateTimeField,
  LocationPicker,
  Screen,
  Section,
  Text,
  TextField,
} from '../../../ui';
import { SuspensionBanner } from '../../account';
import { CameraFields } from './camera-fields';
import { DirectionField } from './direction-field';
import { EventTypeGrid } from './event-type-grid';
import { parseDraft, type ReportDraft } from './report-draft';
import { useReportSubmission } from './use-report-submission';

interface ReportFormProps {
  draft: ReportDraft;
  onChange: (change: Partial<ReportDraft>) => void;
  onSubmitted: () => void;
}

export function ReportForm({ draft, onChange, onSubmitted }: ReportFormProps) {
  const { t } = useTranslation('roadEvents');
  const { platform } = useRuntime();
  const submitAction = useReportSubmission(onSubmitted);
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
            isLoading={submitAction.isRunning}
            onPress={() => !isIncomplete && submitAction.run(result)}
          />
        </>
      }
    >
      <SuspensionBanner />
      <Section>
        <EventTypeGrid selectedType={draft.type} onSelect={(type) => onChange({ type })} />
        {draft.type && hasReportedEnd(draft.type) && (
          <DateTimeField
            label={t('fields.closedUntil')}
            hint={t('report.closureHint')}
            valueMs={draft.endTimeMs}
            minMs={timeMs}
            onChange={(endTimeMs) => onChange({ endTimeMs })}
          />
        )}
        <LocationPicker
          label={t('fields.location')}
          kind={draft.type ? `event:${draft.type}` : undefined}
          value={draft.position ?? BUDAPEST_CENTER}
          onChange={(position) => onChange({ position })}
        />
        <DirectionField heading={draft.heading} onChange={(heading) => onChange({ heading })} />
      </Section>
      {draft.type && isCameraType(draft.type) && (
        <CameraFields values={draft} onChange={onChange} />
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
          onChangeText={(note) => onChange({ note })}
          maxLength={MAX_ROAD_EVENT_NOTE_LENGTH}
          multiline
        />
      </Section>
    </Screen>
  );
}
