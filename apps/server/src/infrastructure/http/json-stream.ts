import { Readable } from 'node:stream';

function isAsyncIterable(value: unknown): value is AsyncIterable<unknown> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value;
}

async function* serializeArray(items: AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield separator + JSON.stringify(item);
    separator = ',';
  }
  yield ']';
}

async function* serializeObject(document: Record<string, unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '{';
  for (const [name, value] of Object.entries(document)) {
    yield `${separator}${JSON.stringify(name)}:`;
    if (isAsyncIterable(value)) yield* serializeArray(value);
    else yield JSON.stringify(value ?? null);
    separator = ',';
  }
  yield '}';
}

/** A value of `document` that is an async iterable becomes an array, read as the client receives it. */
export function createJsonStream(document: Record<string, unknown>): Readable {
  return Readable.from(serializeObject(document), { objectMode: false });
}
