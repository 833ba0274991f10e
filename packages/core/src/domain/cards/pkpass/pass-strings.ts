import type { Language } from '../../../lib/text';

const ENTRY_PATTERN = /^[ \t]*"((?:\\.|[^"\\\n])*)"\s*=\s*"((?:\\.|[^"\\])*)"/gm;
const ESCAPE_PATTERN = /\\(?:u([\da-f]{4})|(.))/gi;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t' };
const BYTE_ORDER_MARK = 0xfeff;

/** The format allows UTF-8, and UTF-16 with a byte order mark, which the phone's `TextDecoder` lacks. */
function decodeStringsFile(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLittleEndian = [true, false].find(
    (order) => bytes.length >= 2 && view.getUint16(0, order) === BYTE_ORDER_MARK,
  );
  if (isLittleEndian === undefined) return new TextDecoder().decode(bytes);
  return Array.from({ length: bytes.length / 2 - 1 }, (_, index) =>
    String.fromCharCode(view.getUint16(2 + 2 * index, isLittleEndian)),
  ).join('');
}

function unescapeString(text: string): string {
  return text.replace(ESCAPE_PATTERN, (_, hexCode: string | undefined, character: string) =>
    hexCode
      ? String.fromCharCode(Number.parseInt(hexCode, 16))
      : (ESCAPED_CHARACTERS[character] ?? character),
  );
}

/** Reads the pass's translations into `language`, or else English, or else any language. */
export function readPassStrings(
  files: ReadonlyMap<string, Uint8Array>,
  language: Language,
): Map<string, string> {
  const [bytes] = [language, 'en', '[^/]+'].flatMap((tag) => {
    const pathPattern = new RegExp(`(^|/)${tag}([-_]\\w+)?\\.lproj/pass\\.strings$`);
    return [...files].filter(([path]) => pathPattern.test(path)).map(([, content]) => content);
  });
  const matches = bytes ? [...decodeStringsFile(bytes).matchAll(ENTRY_PATTERN)] : [];
  return new Map(
    matches.map(([, key = '', value = '']) => [unescapeString(key), unescapeString(value)]),
  );
}
