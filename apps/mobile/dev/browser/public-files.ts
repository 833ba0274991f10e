/** Fetches one of the files that `writePublicDirectory` provides. */
export async function fetchPublicFile(filePath: string): Promise<Response> {
  const response = await fetch(`/${filePath}`, { cache: 'no-cache' });
  // The server responds to an unknown path with index.html.
  if (!response.ok || response.headers.get('content-type')?.startsWith('text/html')) {
    throw new Error(`The simulator's public directory has no ${filePath}`);
  }
  return response;
}
