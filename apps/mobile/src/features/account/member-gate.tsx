import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/use-user';
import { Button, EmptyState, Screen } from '../../ui';

interface MemberGateProps {
  /** The screen title, as a member sees it. */
  title: string;
  icon: LucideIcon;
  /** Describes the feature that requires sign-in. */
  message: string;
  children: ReactNode;
}

/** Shows a sign-in prompt to a guest. `children` are remounted when the member changes. */
export function MemberGate({ title, icon, message, children }: MemberGateProps) {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  if (user) return <Fragment key={user.id}>{children}</Fragment>;
  return (
    <Screen
      title={title}
      footer={<Button label={t('common:actions.signIn')} onPress={() => router.push('/sign-in')} />}
    >
      <EmptyState icon={icon} title={t('signIn.required')} message={message} />
    </Screen>
  );
}
