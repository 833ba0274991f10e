import { applyCardEdit, CARD_LIMITS, cardContentSchema, type CardContent } from '@guide/core/cards';
import { readValue, writeValue } from '@guide/replica/sqlite';
import type { PlatformServices } from '../../../platform/platform-services';
import type { OwnerScope } from '../../../storage/owner-scope';
import type { OutboxTransaction } from '../../../sync/outbox';
import { listCards, readLocalCard, writeLocalCard } from './card-table';
import { writePhoto } from './photo-table';

const WRITER_ID_KEY = 'card-writer-id';

/** An outbox entry names only the card, so repeated offline edits cost one upload. */
export type WalletTransaction = OutboxTransaction<string>;

export interface CardInput extends CardContent {
  /** A new photo, which replaces `photoId`. */
  photoBase64?: string;
  /** A new photo, which replaces `backPhotoId`. */
  backPhotoBase64?: string;
}

export const CARD_SIDES = [
  { side: 'front', idKey: 'photoId', base64Key: 'photoBase64' },
  { side: 'back', idKey: 'backPhotoId', base64Key: 'backPhotoBase64' },
] as const;

export class CardLimitError extends Error {
  override readonly name = 'CardLimitError';
}

export async function assertCapacity(scope: OwnerScope, newCardCount: number): Promise<void> {
  const cardCount = (await listCards(scope)).length + newCardCount;
  if (cardCount > CARD_LIMITS.maxCardCount) {
    throw new CardLimitError(
      `cardCount must be <= ${CARD_LIMITS.maxCardCount}, received ${cardCount}`,
    );
  }
}

/** Identifies this installation in the version vectors of its edits. */
async function loadWriterId({ sql }: OwnerScope, createUuid: () => string): Promise<string> {
  const storedId = await readValue(sql, WRITER_ID_KEY);
  if (storedId !== null) return storedId;
  const writerId = createUuid();
  await writeValue(sql, WRITER_ID_KEY, writerId);
  return writerId;
}

/** Stores a new version of a card and queues its upload. A `null` input is a deletion. */
export async function writeCardEdit(
  { clock, createUuid }: Pick<PlatformServices, 'clock' | 'createUuid'>,
  transaction: WalletTransaction,
  cardId: string,
  input: CardInput | null,
  deletedContent?: CardContent,
): Promise<void> {
  const content = cardContentSchema.nullable().parse(input);
  for (const { idKey, base64Key } of CARD_SIDES) {
    if (!content || !input?.[base64Key]) continue;
    content[idKey] = createUuid();
    await writePhoto(transaction, content[idKey], input[base64Key]);
  }
  const card = applyCardEdit(await readLocalCard(transaction, cardId), {
    id: cardId,
    versionId: createUuid(),
    content,
    deletedContent,
    writerId: await loadWriterId(transaction, createUuid),
    timeMs: clock.getTimeMs(),
  });
  await writeLocalCard(transaction, card);
  await transaction.addEntry({ id: cardId, payload: cardId });
}
