import {
  mapInSteps,
  runStepsInSlices,
  scaleProgress,
  type ProgressListener,
} from '@guide/core/async';
import { decodeBase64, encodeBase64 } from '@guide/core/base64';
import {
  CARD_LIMITS,
  CardImportError,
  createCatimaArchiveInSteps,
  parseCardFile,
  parsePassFile,
  type CardContent,
  type CatimaDetails,
} from '@guide/core/cards';
import { getFormatter } from '@guide/core/format';
import type { Language } from '@guide/core/text';
import { formatLocalDate } from '@guide/core/time';
import { getAppLanguage } from '../../../i18n/app-language';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { OwnerScope } from '../../../storage/owner-scope';
import type { CardSync } from './card-sync';
import { listCards } from './card-table';
import { listMissingPhotos, readPhoto } from './photo-table';
import type { WalletStore } from './wallet-store';
import { assertCapacity, CARD_SIDES, writeCardEdit, type CardInput } from './write-card-edit';

const WARNING_FLAGS = [
  { type: 'numberOnly', flag: 'isBarcodeUnsupported' },
  { type: 'skippedPhotos', flag: 'hasSkippedPhoto' },
  { type: 'defaultColor', flag: 'isColorInvalid' },
  { type: 'truncatedNote', flag: 'isNoteTruncated' },
  { type: 'skippedGroups', flag: 'hasGroup' },
  { type: 'skippedIcons', flag: 'hasIcon' },
  { type: 'unarchived', flag: 'isArchived' },
  { type: 'skippedLastUse', flag: 'hasLastUsedTime' },
] as const;

/** The progress at the end of each phase, by its usual share of the time. */
const PHASE_ENDS = { importParsing: 0.6, importEncoding: 0.8, exportReading: 0.4 };

export interface CardImportResult {
  addedCount: number;
  /** Cards that the wallet already held, and repeated rows. */
  duplicateCount: number;
  /** What could not be imported as it was, each with the names of the affected cards. */
  warnings: { type: (typeof WARNING_FLAGS)[number]['type']; cardNames: string[] }[];
}

function createIdentityKey({ name, barcodeFormat, barcodeValue }: CardContent): string {
  return JSON.stringify([name, barcodeFormat, barcodeValue]);
}

function* readImportedCards(bytes: Uint8Array, language: Language) {
  const { importParsing, importEncoding } = PHASE_ENDS;
  const cards = yield* scaleProgress(parseCardFile(bytes, language), 0, importParsing);
  const encodingSteps = mapInSteps(cards, function* ({ photo, backPhoto, ...card }) {
    return {
      ...card,
      rowKey: JSON.stringify([card.content, card.details]),
      photoBase64: photo && (yield* encodeBase64(photo)),
      backPhotoBase64: backPhoto && (yield* encodeBase64(backPhoto)),
    };
  });
  return yield* scaleProgress(encodingSteps, importParsing, importEncoding);
}

/** Rows that differ in anything, such as the note or a photo, are separate cards. */
function removeRepeatedRows<TRow extends Partial<CardInput> & { rowKey: string }>(
  rows: TRow[],
): TRow[] {
  const rowsByKey = new Map<string, TRow[]>();
  return rows.filter((row) => {
    const earlierRows = rowsByKey.get(row.rowKey) ?? [];
    const isRepeated = earlierRows.some((earlierRow) =>
      CARD_SIDES.every(
        ({ base64Key }) => !row[base64Key] || row[base64Key] === earlierRow[base64Key],
      ),
    );
    if (!isRepeated) rowsByKey.set(row.rowKey, [...earlierRows, row]);
    return !isRepeated;
  });
}

async function readPhotoBytes(
  scope: OwnerScope,
  photoId?: string,
): Promise<Uint8Array | undefined> {
  const photoBase64 = await readPhoto(scope, photoId);
  return photoBase64 === null ? undefined : runStepsInSlices(decodeBase64(photoBase64));
}

export function createCardTransfer(
  { platform, i18n, sync }: RuntimeContext,
  { getScope }: WalletStore,
  { runTransaction, synchronizeData }: CardSync,
) {
  function formatDetailDate(date: number | string): string {
    if (typeof date === 'string') return date;
    return getFormatter(getAppLanguage(i18n)).formatDate(date);
  }

  function appendDetails(note: string, { balance, validFrom, expiry }: CatimaDetails = {}): string {
    const lines = [
      note,
      balance && i18n.t('wallet:transfer.balance', { balance }),
      validFrom && i18n.t('wallet:transfer.validFrom', { date: formatDetailDate(validFrom) }),
      expiry && i18n.t('wallet:transfer.expires', { date: expiry }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  async function pickFile(): Promise<Uint8Array | null> {
    const result = await platform.documents.pickDocument(CARD_LIMITS.maxArchiveBytes);
    if (result.status === 'oversized') {
      throw new CardImportError(
        'oversized',
        `The file exceeds ${CARD_LIMITS.maxArchiveBytes} bytes`,
      );
    }
    return result.status === 'picked' ? result.bytes : null;
  }

  /** Reads a `.pkpass` file that the user picks, without saving it. Resolves to `null` when the user cancels. */
  async function pickPass(): Promise<CardContent | null> {
    const bytes = await pickFile();
    return bytes && runStepsInSlices(parsePassFile(bytes, getAppLanguage(i18n)));
  }

  /**
   * Adds all new cards of a file that the user picks, or none. Resolves to `null` when the user
   * cancels; rejects with `CardImportError` or `CardLimitError`.
   */
  async function importCards(onProgress?: ProgressListener): Promise<CardImportResult | null> {
    const bytes = await pickFile();
    if (!bytes) return null;
    const importedCards = await runStepsInSlices(
      readImportedCards(bytes, getAppLanguage(i18n)),
      onProgress,
    );

    return runTransaction(async (transaction) => {
      const existingKeys = new Set((await listCards(transaction)).map(createIdentityKey));
      const newCards = removeRepeatedRows(importedCards)
        .filter((card) => !existingKeys.has(createIdentityKey(card.content)))
        .map((card) => {
          const note = appendDetails(card.content.note, card.details);
          return { ...card, note, isNoteTruncated: note.length > CARD_LIMITS.maxNoteLength };
        });
      await assertCapacity(transaction, newCards.length);
      for (const [index, card] of newCards.entries()) {
        const { content, note, photoBase64, backPhotoBase64 } = card;
        const { importEncoding } = PHASE_ENDS;
        onProgress?.(importEncoding + ((1 - importEncoding) * index) / newCards.length);
        await writeCardEdit(platform, transaction, platform.createUuid(), {
          ...content,
          note: note.slice(0, CARD_LIMITS.maxNoteLength),
          photoBase64,
          backPhotoBase64,
        });
      }
      return {
        addedCount: newCards.length,
        duplicateCount: importedCards.length - newCards.length,
        warnings: WARNING_FLAGS.map(({ type, flag }) => ({
          type,
          cardNames: newCards.filter((card) => card[flag]).map((card) => card.content.name),
        })).filter(({ cardNames }) => cardNames.length > 0),
      };
    });
  }

  /** Exports without the photos that cannot be downloaded now, and names their cards. */
  async function exportCards(
    onProgress?: ProgressListener,
  ): Promise<{ missingPhotoCardNames: string[] }> {
    if ((await listMissingPhotos(getScope())).length > 0) await sync.runTask(synchronizeData);

    const scope = getScope();
    const contents = await listCards(scope);
    const cards = [];
    for (const content of contents) {
      onProgress?.((PHASE_ENDS.exportReading * cards.length) / contents.length);
      cards.push({
        content,
        photo: await readPhotoBytes(scope, content.photoId),
        backPhoto: await readPhotoBytes(scope, content.backPhotoId),
      });
    }
    const archiveSteps = scaleProgress(
      createCatimaArchiveInSteps(cards),
      PHASE_ENDS.exportReading,
      1,
    );
    await platform.documents.shareDocument({
      fileName: `cards-${formatLocalDate(platform.clock.getTimeMs())}.zip`,
      mediaType: 'application/zip',
      bytes: await runStepsInSlices(archiveSteps, onProgress),
    });
    return {
      missingPhotoCardNames: cards
        .filter(
          ({ content, photo, backPhoto }) =>
            (content.photoId && !photo) || (content.backPhotoId && !backPhoto),
        )
        .map(({ content }) => content.name),
    };
  }

  return { pickPass, importCards, exportCards };
}
