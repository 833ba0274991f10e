import type { User } from '@guide/core/accounts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { sessionQuery } from '../../api';
import { QueryState } from '../../ui';
import { SignInForm } from './sign-in-form';

/** Returns `null` for a guest, and until the session is known. */
export function useUser(): User | null {
  return useQuery(sessionQuery).data ?? null;
}

interface RequireSignInProps {
  /** Tells a guest what signing in is for. */
  prompt: string;
  children: (user: User) => ReactNode;
}

/** Shows the sign-in form in place of `children`, so that a guest stays on the page. */
export function RequireSignIn({ prompt, children }: RequireSignInProps) {
  return (
    <QueryState query={useQuery(sessionQuery)}>
      {(user) => (user ? children(user) : <SignInForm prompt={prompt} />)}
    </QueryState>
  );
}
