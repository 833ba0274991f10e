import { getFormatter, type Formatter } from '@guide/core/format';
import { useTranslation } from 'react-i18next';
import { getAppLanguage } from '../i18n/app-language';

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(getAppLanguage(i18n));
}
