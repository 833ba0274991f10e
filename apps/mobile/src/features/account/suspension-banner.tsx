import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/use-user';
import { Banner, Section } from '../../ui';

/** Renders nothing unless the signed-in member is suspended. */
export function SuspensionBanner() {
  const { t } = useTranslation('account');
  const reason = useUser()?.suspensionReason;
  if (reason === undefined) return null;
  return (
    <Section>
      <Banner tone="danger" title={t('suspended')} message={t('suspendedHint', { reason })} />
    </Section>
  );
}
