import type { AuditEntry } from '@guide/core/contracts/audit';
import type { Formatter } from '@guide/core/format';
import { getCompassPoint } from '@guide/core/geo';
import type { TFunction } from 'i18next';
import { z } from 'zod';

interface FormatContext {
  t: TFunction<['backOffice', 'roadEvents']>;
  formatter: Formatter;
}

/** The displayed properties of `details`. Each action stores a subset. */
const detailsSchema = z
  .object({
    type: z.string(),
    subtype: z.string(),
    role: z.string(),
    changedFields: z.array(z.string()),
    heading: z.number(),
    speedLimit: z.number(),
    tariffPerHour: z.number(),
    isWorkingDay: z.boolean(),
    rowCount: z.int(),
    accountCount: z.int(),
    createdCount: z.int(),
    updatedCount: z.int(),
    retiredCount: z.int(),
  })
  .partial()
  .catch({});

function findLabel(labels: Record<string, string>, key: string | undefined): string | undefined {
  return key === undefined ? undefined : labels[key];
}

export function formatAction({ action }: AuditEntry, { t }: FormatContext): string {
  const [targetType, verb] = action.split('.');
  const { targetTypes, verbs } = t('auditLog', { returnObjects: true });
  return `${findLabel(targetTypes, targetType) ?? targetType} ${findLabel(verbs, verb) ?? verb}`;
}

export function formatTarget(entry: AuditEntry, { t, formatter }: FormatContext): string {
  if (entry.targetId === '') return t('auditLog.erased');
  if (entry.action.startsWith('swapped-day.'))
    return formatter.formatDate(Date.parse(entry.targetId));
  return entry.targetName === '' ? t('unnamed') : (entry.targetName ?? '–');
}

function formatChangedFields(changedFields: string[], t: FormatContext['t']): string {
  const fields = t('fields', { returnObjects: true });
  const labels = {
    ...fields,
    lat: fields.position,
    lon: fields.position,
    acceptedCardProgramIds: fields.acceptedCards,
  };
  return [...new Set(changedFields.map((field) => findLabel(labels, field)))].join(', ');
}

export function formatDetails(entry: AuditEntry, { t, formatter }: FormatContext): string {
  const details = detailsSchema.parse(entry.details);
  const { type, role, changedFields, heading, speedLimit, tariffPerHour, isWorkingDay } = details;
  const typeLabels = {
    ...t('queue.types', { returnObjects: true }),
    ...t('roadEvents:types', { returnObjects: true }),
  };
  const formatCount = (label: string, count: number | undefined) =>
    count !== undefined && `${label}: ${formatter.formatNumber(count)}`;
  return [
    findLabel(typeLabels, type),
    findLabel(t('roadEvents:subtypes', { returnObjects: true }), details.subtype),
    findLabel(t('members.roles', { returnObjects: true }), role),
    changedFields && formatChangedFields(changedFields, t),
    heading !== undefined && t(`roadEvents:directions.${getCompassPoint(heading)}`),
    speedLimit !== undefined && `${speedLimit} km/h`,
    tariffPerHour !== undefined && t('perHour', { price: formatter.formatPrice(tariffPerHour) }),
    isWorkingDay !== undefined && t(`zones.dayTypes.${isWorkingDay ? 'workingDay' : 'restDay'}`),
    formatCount(t('auditLog.rowCount'), details.rowCount),
    formatCount(t('auditLog.accountCount'), details.accountCount),
    ...(['createdCount', 'updatedCount', 'retiredCount'] as const).map((name) =>
      formatCount(t(`imports.counts.${name}`), details[name]),
    ),
  ]
    .filter(Boolean)
    .join(' · ');
}
