import { BUDAPEST_CENTER } from '@guide/core/geo';
import {
  getDirectionName,
  getMenuType,
  hazardSubtypeSchema,
  isCameraType,
  isNotePublic,
  MAX_ROAD_EVENT_NOTE_LENGTH,
  ROAD_EVENT_TRAITS,
} from '@guide/core/road-events';
import { HOUR_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Button,
  ChipField,
  DateTimeField,
  Field,
  LocationPicker,
  Screen,
  Section,
  Text,
  TextField,
} from '../../../ui';
import { CameraFields } from './camera-fields';
import { EventTypeGrid } from './event-type-grid';
import { parseDraft, type ReportDraft } from './report-draft';
import { getSideHeading } from './road-side';
import { SideControl } from './side-control';
import { useOwnHeading } from './use-own-heading';
import { useReportSubmission } from './use-report-submission';

interface ReportFormProps {
  draft: ReportDraft;
  onChange: (change: Partial<ReportDraft>) => void;
  onSubmitted: () => void;
}

export function ReportForm({ draft, onChange, onSubmitted }: ReportFormProps) {
  const { t } = useTranslation('roadEvents');
  const { referenceClock } = useRuntime();
  const submitAction = useReportSubmission(onSubmitted);
  const timeMs = referenceClock.getTimeMs();
  const traits = draft.type && ROAD_EVENT_TRAITS[draft.type];
  const hasSide = draft.side !== 'both';
  const heading = getSideHeading(
    draft.side,
    useOwnHeading(hasSide ? draft.position : null, draft.travelHeading),
  );
  const sideHint =
    heading === undefined ? t('report.noRoad') : t(`directions.${getDirectionName(heading)}`);
  const result = parseDraft(draft, heading, timeMs);
  const isIncomplete = typeof result === 'string';

  return (
    <Screen
      title={t(draft.replacesId ? 'ownReport.correct' : 'report.title')}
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
      <Section>
        <EventTypeGrid
          selectedType={draft.type && getMenuType(draft.type)}
          onSelect={({ type }) => onChange({ type })}
        />
        {traits?.hasReportedSubtype && (
          <ChipField
            label={t('fields.subtype')}
            options={[...hazardSubtypeSchema.options, undefined].map((value) => ({
              value,
              label: t(value ? `subtypes.${value}` : 'report.otherSubtype'),
            }))}
            value={draft.subtype}
            onChange={(subtype) => onChange({ subtype })}
          />
        )}
        {traits && traits.reportedEnd !== 'none' && (
          <DateTimeField
            label={t(`report.end.${traits.reportedEnd}.label`)}
            hint={t(`report.end.${traits.reportedEnd}.hint`)}
            valueMs={draft.endTimeMs}
            proposedMs={Math.floor((timeMs + traits.lifetimeMs) / HOUR_MS) * HOUR_MS}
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
        <Field label={t('fields.direction')} hint={hasSide ? sideHint : undefined}>
          <SideControl value={draft.side} onChange={(side) => onChange({ side })} />
        </Field>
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
