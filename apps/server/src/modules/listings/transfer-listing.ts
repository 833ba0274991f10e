import type { Clock } from '@guide/core/time';
import type { Transaction } from '../../infrastructure/database';
import { grantBusinessRole } from '../accounts';
import { listCardProgramIds } from '../club';
import { revertTransfer, transferPlace, type placeView } from '../places';
import { endPromotions, republishPromotions } from '../promotions';
import { enqueuePush } from '../push';

type PlaceRow = typeof placeView.$inferSelect;

const PUSH_OPTIONS = { channel: 'moderation', path: '/business' } as const;

/** Makes `claimantId` the owner. The previous owner is told, and their promotions are hidden. */
export async function applyClaim(
  transaction: Transaction,
  row: PlaceRow,
  claimantId: string,
  clock: Clock,
): Promise<void> {
  const { id, name, ownerId: userId } = row;
  await transferPlace(transaction, row, claimantId, clock);
  await republishPromotions(transaction, [id]);
  await grantBusinessRole(transaction, claimantId);
  const texts = {
    hu: {
      title: 'Az üzletedet mostantól más kezeli',
      body: `${name}: jóváhagytuk egy másik tag átvételi kérését, ezért az akcióid nem látszanak. Ha ez tévedés, kérd vissza az üzletet.`,
    },
    en: {
      title: 'Someone else now manages your shop',
      body: `${name}: we approved another member’s claim, so your promotions are hidden. If this is a mistake, claim it back.`,
    },
  };
  if (userId) await enqueuePush(transaction, { ...PUSH_OPTIONS, userId, texts }, clock);
}

/** Undoes all that the current owner did, and gives a previous owner their listing and promotions back. */
export async function undoClaim(
  transaction: Transaction,
  row: PlaceRow,
  claimantId: string,
  clock: Clock,
): Promise<void> {
  const name = row.claims?.at(-1)?.replacedValues.name ?? row.name;
  const userId = await revertTransfer(transaction, row, await listCardProgramIds(transaction));
  await endPromotions(transaction, { authorId: claimantId, placeId: row.id });
  await republishPromotions(transaction, [row.id]);
  const texts = {
    hu: { title: 'Újra te kezeled az üzletedet', body: name },
    en: { title: 'You manage your shop again', body: name },
  };
  if (userId) await enqueuePush(transaction, { ...PUSH_OPTIONS, userId, texts }, clock);
}
