/**
 * Calls `listen` with `preferredPort`, and again with 0 if that port is in use. Testing the port
 * first would let another process bind it between the test and `listen`.
 */
export async function listenOnFreePort<TResult>(
  preferredPort: number,
  listen: (port: number) => Promise<TResult>,
): Promise<TResult> {
  try {
    return await listen(preferredPort);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return listen(0);
  }
}
