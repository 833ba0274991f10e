import { unescape } from 'node:querystring';
import { SECOND_MS } from '@guide/core/time';
import { request } from 'undici';
import type { ByteStream } from './byte-streams';
import { SourceError } from './source-error';

const DOWNLOAD_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

function createHeaders({ username, password }: URL): Record<string, string> {
  const headers = { 'accept-encoding': 'gzip', 'user-agent': 'TrafficCameraParkingGuide' };
  if (!username && !password) return headers;
  const credentials = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  return { ...headers, authorization: `Basic ${credentials}` };
}

/** A publisher must not be able to direct this server to a plain HTTP service on its own network. */
function getRedirectUrl(url: URL, location: string): URL {
  const target = new URL(location, url);
  if (target.origin === url.origin)
    return Object.assign(target, { username: url.username, password: url.password });
  if (target.protocol === 'https:') return target;
  throw new SourceError('http-status', 'The server redirects to another origin without HTTPS.');
}

async function* readResponse(initialUrl: URL, signal: AbortSignal): ByteStream {
  let url = initialUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const { statusCode, headers, body } = await request(url, {
      headers: createHeaders(url),
      signal,
      reset: true,
    });
    if (statusCode === 200) {
      yield* body;
      return;
    }
    await body.dump();
    if (!REDIRECT_STATUSES.includes(statusCode) || typeof headers.location !== 'string')
      throw new SourceError('http-status', `The server answered with HTTP status ${statusCode}.`);
    url = getRedirectUrl(url, headers.location);
  }
  throw new SourceError(
    'http-status',
    `The server redirects more than ${MAX_REDIRECT_COUNT} times.`,
  );
}

/** Yields the body at `url`, which may be gzipped. `timeoutMs` limits the whole download. */
export async function* downloadSource(url: string, timeoutMs = DOWNLOAD_TIMEOUT_MS): ByteStream {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    yield* readResponse(new URL(url), signal);
  } catch (error) {
    if (error instanceof SourceError) throw error;
    if (signal.aborted)
      throw new SourceError('timeout', `The download took more than ${timeoutMs / SECOND_MS} s.`);
    // The message of a network error contains the address, so only its code is kept.
    const code = error instanceof Error && 'code' in error ? String(error.code) : 'unknown cause';
    throw new SourceError('network', `The download failed: ${code}.`);
  }
}
