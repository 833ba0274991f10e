import {
  CARD_LIMITS,
  cardContentSchema,
  listAncestorIds,
  type CardContent,
} from '@guide/core/cards';
import { formatTimestamp } from '@guide/core/time';
import type { PlatformServices } from '../../../platform/platform-services';
import type { OwnerScope } from '../../../storage/owner-scope';
import type { OutboxTransaction } from '../../../sync/outbox';
import { listCards, readLocalCard, writeLocalCard } from './card-table';
import { writePhoto } from './photo-table';

/** An outbox entry names only the card, so repeated offline edits cost one upload. */
export type WalletTransaction = OutboxTransaction<string>;

export interface CardInput extends CardContent {
  /** A new photo, which replaces `photoId`. */
  photoBase64?: string | null;
}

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

/** Stores a new version of a card and queues its upload. A `null` input is a deletion. */
export async function writeCardEdit(
  { clock, createUuid }: Pick<PlatformServices, 'clock' | 'createUuid'>,
  transaction: WalletTransaction,
  cardId: string,
  input: CardInput | null,
): Promise<void> {
  const content = cardContentSchema.nullable().parse(input);
  if (content && input?.photoBase64) {
    content.photoId = createUuid();
    await writePhoto(transaction, content.photoId, input.photoBase64);
  }
  const baseCard = await readLocalCard(transaction, cardId);
  await writeLocalCard(transaction, {
    version: {
      id: cardId,
      versionId: createUuid(),
      ancestorIds: baseCard ? listAncestorIds(baseCard.version) : [],
      updatedAt: formatTimestamp(clock.getTimeMs()),
      content,
    },
    isAcknowledged: false,
    isOwnEdit: true,
  });
  await transaction.addEntry({ id: cardId, payload: cardId });
}
