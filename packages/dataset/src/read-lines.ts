import { pipeline, type Readable } from 'node:stream';
import split from 'split2';

/** Splits at line feeds only. `node:readline` also splits at U+2028, which JSON leaves unescaped. */
export function readLines(input: Readable): AsyncIterable<string> {
  // An error destroys the last stream, so the iteration throws it.
  return pipeline(input, split(), () => {});
}
