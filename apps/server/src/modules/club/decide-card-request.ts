import { randomUUID } from 'node:crypto';
import type { CardRequestDecision } from '@guide/core/club';
import { and, eq } from 'drizzle-orm';
import type { ModeratorRequest } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser } from '../accounts';
import { addIssuedCard } from '../cards';
import { enqueuePush, type PushContent } from '../push';
import { reserveCardNumber } from './card-numbers';
import { convertToCardRequest, getContentVersion } from './own-requests';
import { cardPrograms, cardRequests } from './tables';

function createDecisionPush(decision: CardRequestDecision): Pick<PushContent, 'path' | 'texts'> {
  if (decision.status === 'rejected') {
    return {
      path: '/card-request',
      texts: {
        hu: { title: 'Elutasítottuk a kártyaigénylésedet', body: decision.reason },
        en: { title: 'Your card request was rejected', body: decision.reason },
      },
    };
  }
  return {
    path: '/cards',
    texts: {
      hu: {
        title: 'Postáztuk a kedvezménykártyádat',
        body: 'A tárcádból már most használhatod.',
      },
      en: {
        title: 'Your discount card is in the post',
        body: 'You can already use it from your cards.',
      },
    },
  };
}

/** The number is stored in the wallet only, where it is encrypted. */
async function issueCard(
  transaction: Transaction,
  { id, userId }: { id: string; userId: string },
  { cardProgramId, cardNumber }: { cardProgramId: string; cardNumber: string },
  context: ServerContext,
): Promise<void> {
  // The lock serializes the checks of `cardNumber` within a programme.
  const [program] = await transaction
    .select()
    .from(cardPrograms)
    .where(eq(cardPrograms.id, cardProgramId))
    .for('update');
  if (!program) {
    const detail = `cardProgramId ${cardProgramId} does not exist`;
    throw new ProblemError(422, 'unknown-card-program', detail);
  }

  await reserveCardNumber(transaction, { id, userId }, { cardProgramId, cardNumber }, context);
  const { name, color } = program;
  const barcode = { barcodeFormat: 'code128', barcodeValue: cardNumber } as const;
  const card = { id: randomUUID(), userId, cardProgramId, name, color, ...barcode };
  await addIssuedCard(transaction, card, context);
}

/** Of several concurrent decisions on one request, all but the first reject with a 409 problem. */
export async function decideCardRequest(
  transaction: Transaction,
  { params: { id }, body: decision }: ModeratorRequest<{ body: CardRequestDecision }>,
  context: ServerContext,
) {
  const { clock } = context;
  const isOpenRequest = and(eq(cardRequests.id, id), eq(cardRequests.status, 'requested'));
  const [openRequest] = await transaction.select().from(cardRequests).where(isOpenRequest);
  if (openRequest) await lockUser(transaction, openRequest.userId);

  const reason = decision.status === 'rejected' ? decision.reason : null;
  const [decidedRequest] = await transaction
    .update(cardRequests)
    .set({ status: decision.status, reason })
    .where(isOpenRequest)
    .returning();
  if (!decidedRequest)
    throw new ProblemError(409, 'already-decided', `Card request ${id} is not open`);

  const { userId } = decidedRequest;
  if (decision.status === 'sent') {
    const version = getContentVersion(convertToCardRequest(decidedRequest));
    if ((decision.expectedVersion ?? version) !== version)
      throw new ProblemError(409, 'item-changed', `expectedVersion of request ${id} is outdated`);
    await issueCard(transaction, decidedRequest, decision, context);
  }
  await enqueuePush(
    transaction,
    { userId, channel: 'moderation', ...createDecisionPush(decision) },
    clock,
  );
  const action = decision.status === 'sent' ? 'card-request.send' : 'card-request.reject';
  return { action, reason };
}
