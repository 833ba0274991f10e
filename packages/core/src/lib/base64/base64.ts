// `atob` and `btoa` are native on Hermes, and several times faster than a library in JavaScript.
import { processChunks, type Steps } from '../async';

/** Divisible by 3 and by 4, so that only the last chunk has padding in either direction. */
const CHUNK_LENGTH = 12 * 1024;

export function* encodeBase64(bytes: Uint8Array): Steps<string> {
  const parts: string[] = [];
  yield* processChunks(bytes.length, CHUNK_LENGTH, (start, end) => {
    // A spread would run an iterator for each byte.
    const characterCodes: ArrayLike<number> = bytes.subarray(start, end);
    parts.push(btoa(String.fromCharCode.apply(null, characterCodes as number[])));
  });
  return parts.join('');
}

/** `text` must not contain whitespace. */
export function* decodeBase64(text: string): Steps<Uint8Array> {
  const bytes = new Uint8Array(Math.ceil(text.length / 4) * 3);
  let byteCount = 0;
  yield* processChunks(text.length, CHUNK_LENGTH, (start, end) => {
    const characters = atob(text.slice(start, end));
    const chunk = bytes.subarray(byteCount);
    for (let index = 0; index < characters.length; index += 1) {
      chunk[index] = characters.charCodeAt(index);
    }
    byteCount += characters.length;
  });
  return bytes.subarray(0, byteCount);
}
