import { useHotkeys } from '@mantine/hooks';

/** Binds a key, except while a dialog is open or the key is held down. */
export function useShortcut(key: string | undefined, runAction: () => void): void {
  function handleKey(event: KeyboardEvent): void {
    if (!event.repeat && !document.querySelector('[role="dialog"]')) runAction();
  }
  useHotkeys(key ? [[key, handleKey]] : []);
}
