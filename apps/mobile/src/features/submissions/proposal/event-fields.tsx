import { eventProposalSchema } from '@guide/core/submissions';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, DateTimeField } from '../../../ui';
import type { ProposalFormValues } from './proposal-form-values';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

export function EventFields({ timeMs }: { timeMs: number }) {
  const { t } = useTranslation('submissions');
  const kind = useController<ProposalFormValues, 'kind'>({ name: 'kind' });
  const start = useController<ProposalFormValues, 'startAt'>({ name: 'startAt' });
  const end = useController<ProposalFormValues, 'endAt'>({ name: 'endAt' });
  const startMs = start.field.value ? Date.parse(start.field.value) : null;
  const endMs = end.field.value ? Date.parse(end.field.value) : null;

  function changeStart(nextStartMs: number): void {
    start.field.onChange(formatTimestamp(nextStartMs));
    if (endMs === null || endMs <= nextStartMs) {
      end.field.onChange(formatTimestamp(Math.max(nextStartMs, timeMs) + DEFAULT_DURATION_MS));
    }
  }

  return (
    <>
      <ChipField
        label={t('form.category')}
        options={eventProposalSchema.shape.kind.options.map((value) => ({
          value,
          label: t(`proposal.kinds.${value}`),
          legendKind: `place:${value}`,
        }))}
        value={kind.field.value}
        onChange={kind.field.onChange}
      />
      <DateTimeField
        label={t('proposal.start')}
        error={start.fieldState.error && t('proposal.startRequired')}
        valueMs={startMs}
        onChange={changeStart}
      />
      <DateTimeField
        label={t('proposal.end')}
        error={end.fieldState.error && t('proposal.endInvalid')}
        valueMs={endMs}
        minMs={Math.max(startMs ?? timeMs, timeMs)}
        onChange={(nextEndMs) => end.field.onChange(formatTimestamp(nextEndMs))}
      />
    </>
  );
}
