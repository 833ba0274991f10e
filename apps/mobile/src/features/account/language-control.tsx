import type { Language } from '@guide/core/text';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { SegmentedControl, useAsyncAction } from '../../ui';
import { useAccountService } from './context';

type LanguageOption = Language | 'device';

export function LanguageControl() {
  const { t } = useTranslation('account');
  const { settings } = useRuntime();
  const account = useAccountService();
  const language = useStore(settings.store, (state) => state.language);
  const { run: selectOption } = useAsyncAction((option: LanguageOption) =>
    account.setLanguage(option === 'device' ? null : option),
  );
  return (
    <SegmentedControl<LanguageOption>
      label={t('language.title')}
      options={[
        { value: 'device', label: t('language.device') },
        { value: 'hu', label: 'Magyar' },
        { value: 'en', label: 'English' },
      ]}
      value={language ?? 'device'}
      onChange={selectOption}
    />
  );
}
