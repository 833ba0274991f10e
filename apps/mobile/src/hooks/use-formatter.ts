import { getFormatter, type Formatter } from '@guide/core/format';
import { selectLanguage } from '@guide/core/text';
import { useTranslation } from 'react-i18next';

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(selectLanguage([i18n.language]));
}
