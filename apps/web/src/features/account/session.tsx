import type { User } from '@guide/core/accounts';
import { Alert } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionQuery } from '../../api';
import { QueryState } from '../../ui';
import { SignInForm } from './sign-in-form';

/** Returns `null` for a guest, and while `sessionQuery` is pending. */
export function useUser(): User | null {
  return useQuery(sessionQuery).data ?? null;
}

interface RequireSignInProps {
  /** The reason to sign in, shown above the form. */
  prompt: string;
  children: (user: User) => ReactNode;
}

/** Renders the sign-in form instead of `children` for a guest, without changing the URL. */
export function RequireSignIn({ prompt, children }: RequireSignInProps) {
  return (
    <QueryState query={useQuery(sessionQuery)}>
      {(user) => (user ? children(user) : <SignInForm prompt={prompt} />)}
    </QueryState>
  );
}

export function SuspensionAlert({ reason }: { reason: string }) {
  const { t } = useTranslation();
  return (
    <Alert color="warning" title={t('problems.account-suspended')}>
      {reason}
    </Alert>
  );
}
