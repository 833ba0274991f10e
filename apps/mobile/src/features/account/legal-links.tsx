import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { ListRow, useAsyncAction } from '../../ui';

export function LegalLinks() {
  const { t } = useTranslation('account');
  const { apiUrl, links } = useRuntime().platform;
  const { run: openPage } = useAsyncAction((path: string) => links.openUrl(`${apiUrl}${path}`));
  return (
    <>
      <ListRow icon={FileText} title={t('terms')} onPress={() => openPage('/terms')} />
      <ListRow icon={ShieldCheck} title={t('privacy')} onPress={() => openPage('/privacy')} />
    </>
  );
}
