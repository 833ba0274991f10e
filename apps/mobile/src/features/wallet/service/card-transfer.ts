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
  parseCatimaExportInSteps,
  type CardContent,
  type CatimaDetails,
} from '@guide/core/cards';
import { getFormatter } from '@guide/core/format';
import { formatLocalDate } from '@guide/core/time';
import { getAppLanguage } from '../../../i18n/app-language';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { CardSync } from './card-sync';
import { listCards } from './card-table';
import { listMissingPhotos, readPhoto } from './photo-table';
import type { WalletStore } from './wallet-store';
import { assertCapacity, writeCardEdit } from './write-card-edit';

const WARNING_FLAGS = [
  { type: 'numberOnly', flag: 'isBarcodeUnsupported' },
  { type: 'skippedPhotos', flag: 'hasSkippedPhoto' },
  { type: 'defaultColor', flag: 'isColorInvalid' },
] as const;

/** The progress at the end of each phase, by its usual share of the time. */
const PHASE_ENDS = { importParsing: 0.6, importEncoding: 0.8, exportReading: 0.4 };

export interface CardImportResult {
  addedCount: number;
  /** Cards that the wallet already held. */
  duplicateCount: number;
  /** What could not be imported as it was, each with the names of the affected cards. */
  warnings: { type: (typeof WARNING_FLAGS)[number]['type']; cardNames: string[] }[];
}

function createIdentityKey({ name, barcodeFormat, barcodeValue }: CardContent): string {
  return JSON.stringify([name, barcodeFormat, barcodeValue]);
}

function* readImportedCards(bytes: Uint8Array) {
  const { importParsing, importEncoding } = PHASE_ENDS;
  const cards = yield* scaleProgress(parseCatimaExportInSteps(bytes), 0, importParsing);
  const encodingSteps = mapInSteps(cards, function* ({ photo, ...card }) {
    return { ...card, photoBase64: photo && (yield* encodeBase64(photo)) };
  });
  return yield* scaleProgress(encodingSteps, importParsing, importEncoding);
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

  function appendDetails(note: string, { balance, validFrom, expiry }: CatimaDetails): string {
    const lines = [
      note,
      balance && i18n.t('wallet:transfer.balance', { balance }),
      validFrom && i18n.t('wallet:transfer.validFrom', { date: formatDetailDate(validFrom) }),
      expiry && i18n.t('wallet:transfer.expires', { date: formatDetailDate(expiry) }),
    ];
    return lines.filter(Boolean).join('\n').slice(0, CARD_LIMITS.maxNoteLength);
  }

  /**
   * Adds all new cards of a file that the user picks, or none. Resolves to `null` when the user
   * cancels; rejects with `CardImportError` or `CardLimitError`.
   */
  async function importCards(onProgress?: ProgressListener): Promise<CardImportResult | null> {
    const result = await platform.documents.pickDocument(CARD_LIMITS.maxArchiveBytes);
    if (result.status === 'cancelled') return null;
    if (result.status === 'oversized') {
      throw new CardImportError(
        'oversized',
        `The file exceeds ${CARD_LIMITS.maxArchiveBytes} bytes`,
      );
    }
    const importedCards = await runStepsInSlices(readImportedCards(result.bytes), onProgress);

    return runTransaction(async (transaction) => {
      const existingKeys = new Set((await listCards(transaction)).map(createIdentityKey));
      const newCards = importedCards.filter(
        (card) => !existingKeys.has(createIdentityKey(card.content)),
      );
      await assertCapacity(transaction, newCards.length);
      for (const [index, { content, details, photoBase64 }] of newCards.entries()) {
        const { importEncoding } = PHASE_ENDS;
        onProgress?.(importEncoding + ((1 - importEncoding) * index) / newCards.length);
        await writeCardEdit(platform, transaction, platform.createUuid(), {
          ...content,
          note: appendDetails(content.note, details),
          photoBase64,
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
      const photoBase64 = await readPhoto(scope, content.photoId);
      const photo =
        photoBase64 === null ? undefined : await runStepsInSlices(decodeBase64(photoBase64));
      cards.push({ content, photo });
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
        .filter(({ content, photo }) => content.photoId !== undefined && !photo)
        .map(({ content }) => content.name),
    };
  }

  return { importCards, exportCards };
}
