import { eventProposalSchema } from '@guide/core/submissions';
import { formatTimestamp } from '@guide/core/time';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, DateTimeField } from '../../../ui';
import { getMovedEndMs, type ProposalFormValues } from './proposal-form-values';

export function EventFields({ timeMs }: { timeMs: number }) {
  const { t } = useTranslation('submissions');
  const kind = useController<ProposalFormValues, 'kind'>({ name: 'kind' });
  const start = useController<ProposalFormValues, 'startAt'>({ name: 'startAt' });
  const end = useController<ProposalFormValues, 'endAt'>({ name: 'endAt' });
  const startMs = start.field.value ? Date.parse(start.field.value) : null;
  const endMs = end.field.value ? Date.parse(end.field.value) : null;

  function changeStart(nextStartMs: number): void {
    start.field.onChange(formatTimestamp(nextStartMs));
    end.field.onChange(formatTimestamp(getMovedEndMs({ startMs, endMs }, nextStartMs, timeMs)));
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
