import { coordinatesSchema } from '@guide/core/geo';
import {
  clearInapplicableFields,
  hazardSubtypeSchema,
  listReportPeriodIssues,
  roadEventReportFieldsSchema,
  type RoadEventReport,
} from '@guide/core/road-events';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { z } from 'zod';
import { parseLocalDateTime } from '../../../ui';

/** The value of a select whose empty option means `undefined`. */
const optionalNumberSchema = z
  .string()
  .transform((text) => (text === '' ? undefined : Number(text)));

const optionalTimestampSchema = z.string().transform((text) => {
  const timeMs = parseLocalDateTime(text);
  return timeMs === null ? undefined : formatTimestamp(timeMs);
});

const fieldsSchema = roadEventReportFieldsSchema
  .pick({ id: true, replacesId: true, type: true, note: true, isFixed: true })
  .extend({
    subtype: z.string().transform((text) => hazardSubtypeSchema.safeParse(text).data),
    position: coordinatesSchema,
    heading: optionalNumberSchema,
    speedLimit: optionalNumberSchema,
    startMode: z.enum(['now', 'chosen']),
    validFrom: optionalTimestampSchema,
    validTo: optionalTimestampSchema,
  });
export type ReportFormValues = z.input<typeof fieldsSchema>;

/** Converts the form's values to a report. It omits the fields that do not apply to `type`. */
export function createReportFormSchema(clock: Clock) {
  return fieldsSchema.transform(({ position, startMode, ...fields }, context): RoadEventReport => {
    const report = clearInapplicableFields({ ...fields, ...position });
    if (startMode === 'now') report.validFrom = undefined;
    else if (!report.validFrom) context.addIssue({ code: 'custom', path: ['validFrom'] });
    for (const { field, message } of listReportPeriodIssues(report, clock.getTimeMs()))
      context.addIssue({ code: 'custom', path: [field], message });
    return report;
  });
}
