import type { CardProgram } from '@guide/core/club';
import { cardProgramRoutes } from '@guide/core/contracts/club';
import { eq } from 'drizzle-orm';
import { recordAuditEntry } from '../../infrastructure/audit';
import { createReadOnlyView, isAnyOf, type Transaction } from '../../infrastructure/database';
import { lockFeed, publishFeedChanges, type PublicFeed } from '../../infrastructure/feeds';
import { createNotFoundError, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { photoView } from '../photos';
import { removeAcceptedProgram } from '../places';
import { cardPrograms } from './tables';

export const cardProgramView = createReadOnlyView(cardPrograms);

function convertToCardProgram(row: typeof cardPrograms.$inferSelect): CardProgram {
  return { ...row, logoPhotoId: row.logoPhotoId ?? undefined };
}

export const cardProgramFeed: PublicFeed<CardProgram> = {
  name: 'card-programs',
  route: cardProgramRoutes.listChanges,
  async loadRecords(transaction, ids) {
    const rows = await transaction.select().from(cardPrograms).where(isAnyOf(cardPrograms.id, ids));
    return rows.map(convertToCardProgram);
  },
};

export async function saveCardProgram(
  transaction: Transaction,
  program: CardProgram,
): Promise<void> {
  const { logoPhotoId = null } = program;
  await lockFeed(transaction, cardProgramFeed);
  if (logoPhotoId && (await transaction.$count(photoView, eq(photoView.id, logoPhotoId))) === 0) {
    throw new ProblemError(422, 'unknown-photo', `logoPhotoId ${logoPhotoId} does not exist`);
  }
  await transaction
    .insert(cardPrograms)
    .values(program)
    .onConflictDoUpdate({ target: cardPrograms.id, set: { ...program, logoPhotoId } });
  await publishFeedChanges(transaction, cardProgramFeed, [program.id]);
}

export function registerCardProgramRoutes(
  router: Router,
  { database, clock }: ServerContext,
): void {
  router.registerRoute(cardProgramRoutes.listPrograms, async () => {
    const rows = await database.select().from(cardPrograms).orderBy(cardPrograms.name);
    return { programs: rows.map(convertToCardProgram) };
  });

  router.registerRoute(cardProgramRoutes.saveProgram, ({ params: { id }, body, caller }) =>
    database.transaction(async (transaction) => {
      await saveCardProgram(transaction, { id, ...body });
      await recordAuditEntry(
        transaction,
        {
          actorId: caller.id,
          action: 'card-program.save',
          targetId: id,
          details: { name: body.name },
        },
        clock,
      );
    }),
  );

  router.registerRoute(cardProgramRoutes.deleteProgram, ({ params: { id }, caller }) =>
    database.transaction(async (transaction) => {
      await lockFeed(transaction, cardProgramFeed);
      const [program] = await transaction
        .delete(cardPrograms)
        .where(eq(cardPrograms.id, id))
        .returning();
      if (!program) throw createNotFoundError('Card programme', id);
      await publishFeedChanges(transaction, cardProgramFeed, [program.id]);
      await removeAcceptedProgram(transaction, id);
      await recordAuditEntry(
        transaction,
        {
          actorId: caller.id,
          action: 'card-program.delete',
          targetId: id,
          details: { name: program.name },
        },
        clock,
      );
    }),
  );
}
