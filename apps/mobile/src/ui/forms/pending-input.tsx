import { createContext, useContext, useEffect, useReducer, type ReactNode } from 'react';

const PendingCountContext = createContext(0);
const ChangePendingCountContext = createContext<((delta: number) => void) | null>(null);

/** Counts the inputs of a screen or a sheet whose values are still being computed. */
export function PendingInputProvider({ children }: { children: ReactNode }) {
  const [pendingCount, changePendingCount] = useReducer((count, delta: number) => count + delta, 0);
  return (
    <ChangePendingCountContext value={changePendingCount}>
      <PendingCountContext value={pendingCount}>{children}</PendingCountContext>
    </ChangePendingCountContext>
  );
}

/** While `isPending`, disables the footer's buttons, which would save the form without this input. */
export function usePendingInput(isPending: boolean): void {
  const changePendingCount = useContext(ChangePendingCountContext);
  useEffect(() => {
    if (!isPending) return;
    changePendingCount?.(1);
    return () => changePendingCount?.(-1);
  }, [changePendingCount, isPending]);
}

export function useHasPendingInput(): boolean {
  return useContext(PendingCountContext) > 0;
}
