import { createContext, useContext } from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<TValue>(contextName: string) {
  const Context = createContext<TValue | null>(null);

  function useRequiredContext(): TValue {
    const value = useContext(Context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }
  return [Context, useRequiredContext] as const;
}
