/** Resolves once this tab holds the Web Lock. Only one tab at a time can open the SQLite files. */
export async function acquireTabLock(): Promise<void> {
  const requestLock = (ifAvailable: boolean) =>
    new Promise<boolean>((resolve) => {
      void navigator.locks.request('simulator', { ifAvailable }, (lock) => {
        resolve(lock !== null);
        // A promise that never settles holds the lock until the page closes.
        return lock && new Promise(() => undefined);
      });
    });

  if (await requestLock(true)) return;
  document.body.classList.add('locked');
  await requestLock(false);
  document.body.classList.remove('locked');
}
