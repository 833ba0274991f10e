import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { Negotiator } from '@fastify/accept-negotiator';
import { APP_VERSION_HEADER } from '@guide/core/api';
import { LRUCache } from 'lru-cache';

const MIN_COMPRESSED_LENGTH = 256;
/** Brotli's default of 11 takes seconds for a full page. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const COMPRESSORS = {
  br: (json: string) => promisify(brotliCompress)(json, BROTLI_OPTIONS),
  gzip: (json: string) => promisify(gzip)(json),
};
export type ContentEncoding = keyof typeof COMPRESSORS | 'identity';

const negotiator = new Negotiator({
  supportedValues: Object.keys(COMPRESSORS),
  cache: new LRUCache<string, string>({ max: 100 }),
});

export interface EncodedPage {
  body: Buffer;
  headers: { etag: string } & Record<string, string>;
}

export function selectContentEncoding(acceptEncoding = ''): ContentEncoding {
  return (negotiator.negotiate(acceptEncoding) as ContentEncoding | null) ?? 'identity';
}

export async function encodePage(json: string, encoding: ContentEncoding): Promise<EncodedPage> {
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    // A CDN may reuse a page briefly. A client always revalidates, so that it reads its own writes.
    'cache-control': 'public, max-age=0, s-maxage=2',
    'access-control-allow-origin': '*',
    // Clients correct their clock by it.
    'access-control-expose-headers': 'date',
    'x-content-type-options': 'nosniff',
    vary: `accept-encoding, ${APP_VERSION_HEADER}`,
    etag: `W/"${hash('sha256', json, 'base64url').slice(0, 16)}"`,
  };
  if (encoding === 'identity' || json.length < MIN_COMPRESSED_LENGTH) {
    return { body: Buffer.from(json), headers };
  }
  return {
    body: await COMPRESSORS[encoding](json),
    headers: { ...headers, 'content-encoding': encoding },
  };
}
