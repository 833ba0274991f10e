import Ban from 'lucide-react-native/icons/ban';
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { EmptyState, Screen } from '../../ui';
import { useAccountService } from './context';
import { MemberGate } from './member-gate';

/** The `MemberGate` of a form that the server rejects from a suspended member. */
export function ContributorGate(props: ComponentProps<typeof MemberGate>) {
  const { t } = useTranslation('account');
  const { sync } = useRuntime();
  const { synchronizeProfile } = useAccountService();
  const reason = useUser()?.suspensionReason;
  // The stored profile can be 15 minutes old.
  useEffect(() => void sync.runTask(synchronizeProfile), [sync, synchronizeProfile]);

  if (reason === undefined) return <MemberGate {...props} />;
  return (
    <Screen title={props.title}>
      <EmptyState icon={Ban} title={t('suspended')} message={t('suspendedHint', { reason })} />
    </Screen>
  );
}
