import type { CardContent } from '@guide/core/cards';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import { createKeyedHash } from '../../infrastructure/keyed-hash';
import type { ServerContext } from '../../server-module';
import { listIssuedCards } from '../cards';
import { cardRequests } from './tables';

/** Every hash starts with it, which reveals those of an earlier `TOKEN_SECRET`. */
function getKeyId({ settings }: ServerContext): string {
  return createKeyedHash(settings.tokenSecret, 'card-number-key').slice(0, 8);
}

function hashCardNumber(cardProgramId: string, cardNumber: string, context: ServerContext): string {
  const values = [cardProgramId.toLowerCase(), cardNumber.replaceAll('-', '').toUpperCase()];
  return (
    getKeyId(context) + createKeyedHash(context.settings.tokenSecret, 'card-number', ...values)
  );
}

/** Reads from their wallets the numbers that were sent by release 1.0 or under another `TOKEN_SECRET`. */
async function updateOutdatedHashes(transaction: Transaction, context: ServerContext) {
  const keyId = getKeyId(context);
  const isOutdated = sql`starts_with(${cardRequests.cardNumberHash}, ${keyId}) IS NOT TRUE`;
  const requests = await transaction
    .select({ id: cardRequests.id, userId: cardRequests.userId })
    .from(cardRequests)
    .where(and(eq(cardRequests.status, 'sent'), isOutdated))
    // Concurrent decisions lock these rows in the same order.
    .orderBy(cardRequests.id);
  const cardsByUserId = new Map<string, CardContent[]>();
  for (const { id, userId } of requests) {
    const cards =
      cardsByUserId.get(userId) ?? (await listIssuedCards(transaction, userId, context));
    const [card, ...remainingCards] = cards;
    cardsByUserId.set(userId, remainingCards);
    const cardNumberHash = card?.cardProgramId
      ? hashCardNumber(card.cardProgramId, card.barcodeValue, context)
      : keyId;
    await transaction.update(cardRequests).set({ cardNumberHash }).where(eq(cardRequests.id, id));
  }
}

/** Rejects a number that another member has received. The caller holds the programme's row lock. */
export async function reserveCardNumber(
  transaction: Transaction,
  { id, userId }: { id: string; userId: string },
  { cardProgramId, cardNumber }: { cardProgramId: string; cardNumber: string },
  context: ServerContext,
): Promise<void> {
  const cardNumberHash = hashCardNumber(cardProgramId, cardNumber, context);
  await transaction.update(cardRequests).set({ cardNumberHash }).where(eq(cardRequests.id, id));
  await updateOutdatedHashes(transaction, context);
  const isConflict = and(
    eq(cardRequests.cardNumberHash, cardNumberHash),
    ne(cardRequests.userId, userId),
  );
  if ((await transaction.$count(cardRequests, isConflict)) > 0)
    throw new ProblemError(409, 'card-number-in-use', 'cardNumber was sent to another member');
}
