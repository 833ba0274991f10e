import { cardContentSchema, type CardContent } from '@guide/core/cards';
import { formatTimestamp } from '@guide/core/time';
import type { Transaction } from '../../infrastructure/database';
import type { ServerContext } from '../../server-module';
import { readCardVersions, storeCardUpload } from './card-store';

interface IssuedCard extends Pick<
  CardContent,
  'name' | 'barcodeFormat' | 'barcodeValue' | 'color' | 'cardProgramId'
> {
  userId: string;
  id: string;
}

/** Adds a club card to a member's wallet. A repeated call with the same `id` changes nothing. */
export async function addIssuedCard(
  transaction: Transaction,
  { userId, id, ...card }: IssuedCard,
  context: ServerContext,
): Promise<void> {
  const version = {
    id,
    versionId: id,
    ancestorIds: [],
    updatedAt: formatTimestamp(context.clock.getTimeMs()),
    content: cardContentSchema.parse({ ...card, note: '', isFavorite: false }),
  };
  await storeCardUpload(transaction, userId, { version }, context);
}

/** Lists the cards of `addIssuedCard` that the member still has. Only their first `versionId` is their `id`. */
export async function listIssuedCards(
  transaction: Transaction,
  userId: string,
  context: ServerContext,
): Promise<CardContent[]> {
  const versions = await readCardVersions(transaction, { userId }, context);
  return versions
    .filter(({ id, versionId, ancestorIds }) => [versionId, ...ancestorIds].includes(id))
    .flatMap(({ content }) => content ?? []);
}
