import { setImmediate } from 'node:timers/promises';
import { TextDecoder } from 'node:util';
import { SaxesParser } from 'saxes';
import { getLocalName, type XmlElement } from './xml-element';

const MAX_DEPTH = 64;
/** Bounds the memory of a document of any size. */
const MAX_ELEMENT_BYTES = 4 * 1024 * 1024;
/** Parsing this much blocks the event loop for a few milliseconds. */
const SLICE_BYTES = 64 * 1024;
const DECLARED_ENCODING_PATTERN = /^\s*<\?xml[^>]*\sencoding=["']([\w-]+)["']/;

/** Its message quotes no text of the document. */
export class XmlError extends Error {
  override readonly name = 'XmlError';
}

interface XmlOptions {
  /** The local names of the elements to yield. */
  names: readonly string[];
  /** Overrides the XML declaration. */
  encoding?: string;
  /** Receives each element outside the yielded ones, without its content. */
  onOtherElement?: (element: XmlElement) => void;
}

function createParser(
  { names, onOtherElement }: XmlOptions,
  onElement: (element: XmlElement) => void,
) {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  let depth = 0;
  // A DTD is never loaded or expanded. The entities that it would define stay as they are written.
  parser.ENTITIES = new Proxy(parser.ENTITIES, {
    get: (entities, name: string) =>
      entities[name] ?? (/^\w+$/.test(name) ? `&${name};` : undefined),
  });
  parser.on('error', (cause) => {
    throw new XmlError(`The XML is incomplete or malformed at line ${parser.line}.`, { cause });
  });
  parser.on('opentag', (tag) => {
    if (++depth > MAX_DEPTH) throw new XmlError(`The XML has more than ${MAX_DEPTH} levels.`);
    const name = getLocalName(tag.name);
    const parent = openElements.at(-1);
    const element = { name, attributes: tag.attributes, text: '', children: [] };
    if (!parent && !names.includes(name)) return onOtherElement?.(element);
    parent?.children.push(element);
    openElements.push(element);
  });
  const appendText = (text: string) => {
    const element = openElements.at(-1);
    if (element) element.text += text;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    depth--;
    const element = openElements.pop();
    if (!element) return;
    element.text = element.text.trim();
    if (openElements.length === 0) onElement(element);
  });
  return parser;
}

function createSliceDecoder(encoding: string) {
  let decoder: TextDecoder | undefined;
  return (slice: Uint8Array) => {
    try {
      if (decoder) return decoder.decode(slice, { stream: true });
      decoder = new TextDecoder(encoding, { fatal: true });
      // Templates often leave an empty line before the declaration.
      return decoder.decode(slice, { stream: true }).trimStart();
    } catch (cause) {
      throw new XmlError(
        `The XML is not valid text in the encoding ${encoding}. Name its encoding with --encoding.`,
        { cause },
      );
    }
  };
}

function getDeclaredEncoding(firstSlice: Uint8Array): string {
  return DECLARED_ENCODING_PATTERN.exec(Buffer.from(firstSlice).toString('latin1'))?.[1] ?? 'utf-8';
}

/**
 * Streams the outermost elements that have one of `names`, and throws `XmlError` unless the whole
 * document is well formed. The first chunk must contain the XML declaration, if there is one.
 */
export async function* readXmlElements(
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  options: XmlOptions,
): AsyncGenerator<XmlElement> {
  const elements: XmlElement[] = [];
  const parser = createParser(options, (element) => elements.push(element));
  let decodeSlice: ReturnType<typeof createSliceDecoder> | undefined;
  let elementBytes = 0;
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
      const slice = chunk.subarray(offset, offset + SLICE_BYTES);
      const isFirstSlice = !decodeSlice;
      decodeSlice ??= createSliceDecoder(options.encoding ?? getDeclaredEncoding(slice));
      const text = decodeSlice(slice);
      if (isFirstSlice && /^[^<]/.test(text)) throw new XmlError('The content is not XML.');
      parser.write(text);
      elementBytes = elements.length > 0 ? 0 : elementBytes + slice.length;
      if (elementBytes > MAX_ELEMENT_BYTES)
        throw new XmlError(`The XML has no complete record in ${MAX_ELEMENT_BYTES} bytes.`);
      yield* elements.splice(0);
      await setImmediate();
    }
  }
  parser.close();
}
