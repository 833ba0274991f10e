import { formatTimestamp, fromLocalTimeMs, toLocalTimeMs } from '@guide/core/time';
import { TextInput, type TextInputProps } from '@mantine/core';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

// The browser reports a year that is still being typed as 0002, 0020 and 0202.
const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).regex(/^2.{15}$/);

/** Converts an instant to the field's value: `YYYY-MM-DDTHH:mm` in Hungary. */
export function formatLocalDateTime(timestampMs: number): string {
  return formatTimestamp(toLocalTimeMs(timestampMs)).slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** Returns the instant of the field's value, or `null` while that is incomplete. */
export function parseLocalDateTime(value: string): number | null {
  return localDateTimeSchema.safeParse(value).success
    ? fromLocalTimeMs(Date.parse(`${value}Z`))
    : null;
}

/** The browser's date, hour and minute picker. Its value is Hungarian time in every time zone. */
export function DateTimeField(props: TextInputProps & { ref?: Ref<HTMLInputElement> }) {
  const { t } = useTranslation();
  return (
    <TextInput
      type="datetime-local"
      max="2999-12-31T23:59"
      description={t('timeZone')}
      {...props}
    />
  );
}
