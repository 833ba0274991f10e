import {
  CARD_LIMITS,
  CardImportError,
  createCatimaArchive,
  parseCatimaExport,
  type CardContent,
  type CatimaDetails,
} from '@guide/core/cards';
import { getFormatter } from '@guide/core/format';
import { selectLanguage } from '@guide/core/text';
import { formatTimestamp } from '@guide/core/time';
import { fromByteArray, toByteArray } from 'base64-js';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { CardSync } from './card-sync';
import { listCards } from './card-table';
import { readPhoto } from './photo-table';
import type { WalletStore } from './wallet-store';
import { assertCapacity, writeCardEdit } from './write-card-edit';

const WARNING_FLAGS = [
  { type: 'numberOnly', flag: 'isBarcodeUnsupported' },
  { type: 'skippedPhotos', flag: 'hasSkippedPhoto' },
  { type: 'defaultColor', flag: 'isColorInvalid' },
] as const;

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

export function createCardTransfer(
  { platform, i18n }: RuntimeContext,
  { getScope }: WalletStore,
  { runTransaction }: CardSync,
) {
  function formatDetailDate(date: number | string): string {
    if (typeof date === 'string') return date;
    return getFormatter(selectLanguage([i18n.language])).formatDate(date);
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
  async function importCards(): Promise<CardImportResult | null> {
    const document = await platform.documents.pickDocument();
    if (!document) return null;
    if (document.sizeBytes > CARD_LIMITS.maxArchiveBytes) {
      throw new CardImportError(
        'oversized',
        `The file exceeds ${CARD_LIMITS.maxArchiveBytes} bytes`,
      );
    }
    const importedCards = parseCatimaExport(await document.readBytes());

    return runTransaction(async (transaction) => {
      const existingKeys = new Set((await listCards(transaction)).map(createIdentityKey));
      const newCards = importedCards.filter(
        (card) => !existingKeys.has(createIdentityKey(card.content)),
      );
      await assertCapacity(transaction, newCards.length);
      for (const { content, details, photo } of newCards) {
        await writeCardEdit(platform, transaction, platform.createUuid(), {
          ...content,
          note: appendDetails(content.note, details),
          photoBase64: photo && fromByteArray(photo),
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

  async function exportCards(): Promise<void> {
    const scope = getScope();
    const cards = [];
    for (const content of await listCards(scope)) {
      const photoBase64 = await readPhoto(scope, content.photoId);
      cards.push({ content, photo: photoBase64 === null ? undefined : toByteArray(photoBase64) });
    }
    await platform.documents.shareDocument({
      fileName: `cards-${formatTimestamp(platform.clock.getTimeMs()).slice(0, 10)}.zip`,
      mediaType: 'application/zip',
      bytes: createCatimaArchive(cards),
    });
  }

  return { importCards, exportCards };
}
