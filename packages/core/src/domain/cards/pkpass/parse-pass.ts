import { z } from 'zod';
import type { Language } from '../../../lib/text';
import { findBarcodeIssue, isAscii, selectBarcodeEncoding, type BarcodeFormat } from '../barcode';
import {
  CARD_LIMITS,
  cardContentSchema,
  parseExpiryDate,
  selectDefaultCardColor,
  type CardContent,
} from '../card';
import { CardImportError } from '../import-error';
import { readPassStrings } from './pass-strings';

export const PASS_FILE_NAME = 'pass.json';

const BARCODE_FORMATS = new Map<string, BarcodeFormat>([
  ['PKBarcodeFormatQR', 'qr'],
  ['PKBarcodeFormatPDF417', 'pdf417'],
  ['PKBarcodeFormatAztec', 'aztec'],
  ['PKBarcodeFormatCode128', 'code128'],
]);

const textSchema = z.union([z.string(), z.number().transform(String)]).catch('');
const passBarcodeSchema = z.object({
  format: textSchema,
  // JSON has already rounded a number that is not a safe integer.
  message: z.union([z.string(), z.int().transform(String)]).catch(''),
  messageEncoding: textSchema,
  altText: textSchema,
});
const fieldsSchema = z
  .array(z.object({ label: textSchema, value: textSchema, currencyCode: textSchema }))
  .catch([]);
const styleSchema = z
  .object({
    headerFields: fieldsSchema,
    primaryFields: fieldsSchema,
    secondaryFields: fieldsSchema,
    auxiliaryFields: fieldsSchema,
    backFields: fieldsSchema,
  })
  .nullish();
const passSchema = z.object({
  organizationName: textSchema,
  logoText: textSchema,
  description: textSchema,
  backgroundColor: textSchema,
  expirationDate: textSchema,
  barcodes: z.array(passBarcodeSchema).nullish(),
  barcode: passBarcodeSchema.nullish(),
  storeCard: styleSchema,
  coupon: styleSchema,
  generic: styleSchema,
  eventTicket: styleSchema,
  boardingPass: styleSchema,
});
type Pass = z.infer<typeof passSchema>;

function parsePassJson(bytes: Uint8Array): Pass {
  const json = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  // Apple Wallet accepts trailing commas, so issuers ship them.
  return passSchema.parse(JSON.parse(json.replace(/("(?:\\.|[^"\\])*"?)|,(?=\s*[}\]])/g, '$1')));
}

function parseColor(text: string): string | undefined {
  if (/^#[\da-f]{6}$/i.test(text)) return text.toUpperCase();
  const channels = /^rgba?\( *(\d+) *, *(\d+) *, *(\d+)/i.exec(text)?.slice(1).map(Number);
  const digits = channels?.map((channel) => Math.min(channel, 255).toString(16).padStart(2, '0'));
  return digits && `#${digits.join('').toUpperCase()}`;
}

/** The wallet draws UTF-8 and ISO-8859-1. Most other character sets agree with them only on ASCII. */
function isEncodingSupported(message: string, charsetName: string): boolean {
  const name = charsetName.toLowerCase().replace(/[^a-z\d]/g, '');
  return (
    /^(utf8|iso88591|latin1)?$/.test(name) || (isAscii(message) && !/^(utf(16|32)|ucs)/.test(name))
  );
}

/** Returns the first barcode that can be drawn, or else the first one's value with the format `other`. */
function selectBarcode({ barcodes, barcode }: Pass) {
  const candidates = [...(barcodes ?? []), ...(barcode ? [barcode] : [])]
    .filter(({ message }) => message !== '')
    .map(({ format, message, messageEncoding, altText }) => ({
      barcodeFormat:
        (isEncodingSupported(message, messageEncoding) && BARCODE_FORMATS.get(format)) || 'other',
      barcodeValue: message,
      ...selectBarcodeEncoding(message, messageEncoding),
      ...(altText.trim() !== '' && altText !== message && { printedNumber: altText }),
    }));
  if (!candidates[0]) throw new CardImportError('passWithoutBarcode', 'The pass has no barcode');
  return (
    candidates.find(
      (candidate) => candidate.barcodeFormat !== 'other' && !findBarcodeIssue(candidate),
    ) ?? { ...candidates[0], barcodeFormat: 'other' }
  );
}

function convertToCard(pass: Pass, strings: Map<string, string>): CardContent {
  const translateText = (text: string) =>
    (strings.get(text) ?? text).slice(0, CARD_LIMITS.maxNoteLength).trim();
  const [name = ''] = [pass.organizationName, pass.logoText, pass.description]
    .map(translateText)
    .filter(Boolean);
  const style =
    pass.storeCard ?? pass.coupon ?? pass.generic ?? pass.eventTicket ?? pass.boardingPass;
  const fieldLines = (style ? Object.values(style).flat() : [])
    .filter(({ value }) => value.trim() !== '')
    .map(({ label, value, currencyCode }) =>
      [translateText(label), `${translateText(value)} ${currencyCode}`.trim()]
        .filter(Boolean)
        .join(': '),
    );
  const lines = new Set([...[pass.logoText, pass.description].map(translateText), ...fieldLines]);
  const note = [...lines].filter((line) => line !== '' && line !== name).join('\n');
  const expiryDate = parseExpiryDate(pass.expirationDate.slice(0, 10));
  return cardContentSchema.parse({
    ...selectBarcode(pass),
    name: name.slice(0, CARD_LIMITS.maxNameLength),
    color: parseColor(pass.backgroundColor) ?? selectDefaultCardColor(name.length),
    note: note.slice(0, CARD_LIMITS.maxNoteLength),
    isFavorite: false,
    ...(expiryDate && { expiryDate }),
  });
}

/**
 * Converts an Apple Wallet pass, or throws `CardImportError`. `files` are the archive's entries by
 * path. The signature is not verified: the card is trusted no more than a typed one.
 */
export function parsePass(
  passJson: Uint8Array,
  files: ReadonlyMap<string, Uint8Array>,
  language: Language,
): CardContent {
  if ([...files.values()].some(({ length }) => length > CARD_LIMITS.maxPassTextBytes)) {
    throw new CardImportError(
      'invalidPass',
      `A text file of the pass exceeds ${CARD_LIMITS.maxPassTextBytes} bytes`,
    );
  }
  try {
    return convertToCard(parsePassJson(passJson), readPassStrings(files, language));
  } catch (cause) {
    if (cause instanceof CardImportError) throw cause;
    throw new CardImportError('invalidPass', `${PASS_FILE_NAME} is not a valid pass`, { cause });
  }
}
