import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { Negotiator } from '@fastify/accept-negotiator';
import { APP_VERSION_HEADER } from '@guide/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

const MIN_COMPRESSED_LENGTH = 256;
/** Brotli's default of 11 takes seconds for a full feed page. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const COMPRESSORS = {
  br: (bytes: Buffer) => promisify(brotliCompress)(bytes, BROTLI_OPTIONS),
  gzip: (bytes: Buffer) => promisify(gzip)(bytes),
};
export type ContentEncoding = keyof typeof COMPRESSORS | 'identity';

const negotiator = new Negotiator({
  supportedValues: Object.keys(COMPRESSORS),
  cache: new LRUCache<string, string>({ max: 100 }),
});

export interface EncodedJson {
  body: Buffer;
  headers: { etag: string } & Record<string, string>;
}

export function selectContentEncoding({ headers }: FastifyRequest): ContentEncoding {
  const acceptEncoding = headers['accept-encoding'] ?? '';
  return (negotiator.negotiate(acceptEncoding) as ContentEncoding | null) ?? 'identity';
}

/** Prepares a response that is the same for every client, and that a CDN may reuse for `cdnSeconds`. */
export async function encodePublicJson(
  json: string,
  encoding: ContentEncoding,
  cdnSeconds: number,
): Promise<EncodedJson> {
  const bytes = Buffer.from(json);
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    // A client always revalidates, so that it reads its own writes.
    'cache-control': `public, max-age=0, s-maxage=${cdnSeconds}`,
    'access-control-allow-origin': '*',
    // Clients correct their clock by it.
    'access-control-expose-headers': 'date',
    'x-content-type-options': 'nosniff',
    vary: `accept-encoding, ${APP_VERSION_HEADER}`,
    etag: `W/"${hash('sha256', bytes, 'base64url').slice(0, 16)}"`,
  };
  if (encoding === 'identity' || bytes.length < MIN_COMPRESSED_LENGTH) {
    return { body: bytes, headers };
  }
  return {
    body: await COMPRESSORS[encoding](bytes),
    headers: { ...headers, 'content-encoding': encoding },
  };
}

/** Sets the headers, and status 304 if the client has this version. Returns the body to send. */
export function preparePublicReply(reply: FastifyReply, { body, headers }: EncodedJson): Buffer {
  reply.headers(headers);
  // Node omits the body of a 304 response.
  if (reply.request.headers['if-none-match']?.includes(headers.etag)) reply.status(304);
  return body;
}
