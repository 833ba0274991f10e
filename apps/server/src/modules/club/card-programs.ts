import type { CardProgram } from '@guide/core/club';
import { cardProgramRoutes as routes } from '@guide/core/contracts/club';
import { eq } from 'drizzle-orm';
import { createAuditedHandler, type ModeratorRequest } from '../../infrastructure/audit';
import { assertExpectedVersion, computeVersion } from '../../infrastructure/content-version';
import {
  createReadOnlyView,
  isAnyOf,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import {
  lockFeed,
  publishFeedChanges,
  writeFeedRows,
  type PublicFeed,
} from '../../infrastructure/feeds';
import { createNotFoundError, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { photoView } from '../photos';
import { removeAcceptedProgram } from '../places';
import { cardPrograms } from './tables';

export const cardProgramView = createReadOnlyView(cardPrograms);

function convertToCardProgram(row: typeof cardPrograms.$inferSelect): CardProgram {
  return {
    ...row,
    logoPhotoId: row.logoPhotoId ?? undefined,
    isExternal: row.isExternal || undefined,
  };
}

export const cardProgramFeed: PublicFeed<CardProgram> = {
  name: 'card-programs',
  route: routes.listChanges,
  async loadRecords(transaction, ids) {
    const rows = await transaction.select().from(cardPrograms).where(isAnyOf(cardPrograms.id, ids));
    return rows.map(convertToCardProgram);
  },
};

export async function listCardProgramIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.select({ id: cardPrograms.id }).from(cardPrograms);
  return rows.map(({ id }) => id);
}

export async function saveCardProgram(
  transaction: Transaction,
  program: CardProgram,
): Promise<void> {
  const { logoPhotoId = null, isExternal = false } = program;
  await lockFeed(transaction, cardProgramFeed);
  if (logoPhotoId && (await transaction.$count(photoView, eq(photoView.id, logoPhotoId))) === 0) {
    throw new ProblemError(422, 'unknown-photo', `logoPhotoId ${logoPhotoId} does not exist`);
  }
  await transaction
    .insert(cardPrograms)
    .values(program)
    .onConflictDoUpdate({ target: cardPrograms.id, set: { ...program, logoPhotoId, isExternal } });
  await publishFeedChanges(transaction, cardProgramFeed, [program.id]);
}

async function saveProgram(
  transaction: Transaction,
  {
    params: { id },
    body,
  }: ModeratorRequest<{ body: Omit<CardProgram, 'id'> & { expectedVersion?: string } }>,
) {
  const { expectedVersion, ...content } = body;
  await lockFeed(transaction, cardProgramFeed);
  const [program] = await cardProgramFeed.loadRecords(transaction, [id]);
  const version = program && computeVersion(program);
  assertExpectedVersion(expectedVersion, { name: 'Card programme', id, version });
  await saveCardProgram(transaction, { id, ...content });
  return { action: 'card-program.save', details: { name: body.name } };
}

async function deleteProgram(transaction: Transaction, { params: { id } }: ModeratorRequest) {
  const deletion = transaction.delete(cardPrograms).where(eq(cardPrograms.id, id)).returning();
  const [program] = await writeFeedRows(transaction, cardProgramFeed, deletion);
  if (!program) throw createNotFoundError('Card programme', id);
  await removeAcceptedProgram(transaction, id);
  return { action: 'card-program.delete', details: { name: program.name } };
}

export function registerCardProgramRoutes(router: Router, context: ServerContext): void {
  router.registerRoute(routes.listPrograms, async () => {
    const rows = await context.database.select().from(cardPrograms).orderBy(cardPrograms.name);
    const programs = rows.map(convertToCardProgram);
    return {
      programs: programs.map((program) => ({ ...program, version: computeVersion(program) })),
    };
  });
  router.registerRoute(routes.saveProgram, createAuditedHandler(saveProgram, context));
  router.registerRoute(routes.deleteProgram, createAuditedHandler(deleteProgram, context));
}
