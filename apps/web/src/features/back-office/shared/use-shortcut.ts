import { useHotkeys } from '@mantine/hooks';

/** Calls `runAction` on `key`, except on auto-repeat and while a dialog is open. */
export function useShortcut(key: string | undefined, runAction: () => void): void {
  function handleKey(event: KeyboardEvent): void {
    if (!event.repeat && !document.querySelector('[role="dialog"]')) runAction();
  }
  useHotkeys(key ? [[key, handleKey]] : []);
}
