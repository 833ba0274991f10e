import { getFormatter, type Formatter } from '@guide/core/format';
import { useTranslation } from 'react-i18next';
import { getAppLanguage } from '../i18n/app-language';
import {
  createCompactDateFormatter,
  type CompactDateFormatter,
} from '../i18n/compact-date-formatter';
import { useRuntime } from './use-runtime';

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(getAppLanguage(i18n));
}

export function useCompactDateFormatter(): CompactDateFormatter {
  return createCompactDateFormatter(useFormatter(), useRuntime().platform.clock.getTimeMs());
}
