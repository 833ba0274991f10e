import {
  mergeFeedVersion,
  mergeUploadResult,
  type CardVersion,
  type LocalCard,
} from '@guide/core/cards';
import type { FeedChanges } from '@guide/core/feeds';
import { readLocalCard, readLocalCards, writeLocalCard } from './card-table';
import { writeConflict } from './conflict-table';
import { listFormerAccounts, writeCursor } from './owner-table';
import { deleteWallet, transferWallet, type WalletScope } from './wallet-schema';

function writeServerVersion(
  scope: WalletScope,
  version: CardVersion,
  localCard: LocalCard | undefined,
): Promise<void> {
  const isOwnEdit = localCard?.version.versionId === version.versionId && localCard.isOwnEdit;
  return writeLocalCard(scope, { version, isAcknowledged: true, isOwnEdit });
}

/**
 * An e-mail address gets a new account id in two cases. Within one epoch, its member deleted the
 * former account. Across epochs, a restored backup predates it, and its cards exist only here.
 */
async function reconcileFormerAccounts(scope: WalletScope, currentEpoch: string): Promise<void> {
  for (const { ownerId, epoch } of await listFormerAccounts(scope)) {
    if (epoch !== currentEpoch) await transferWallet(scope, ownerId);
    await deleteWallet({ sql: scope.sql, ownerId });
  }
}

/** Returns the ids of the cards to upload. A card's absence from a snapshot never deletes it. */
export async function applyCardChanges(
  scope: WalletScope,
  changes: FeedChanges<CardVersion>,
): Promise<Set<string>> {
  if (changes.isReset) await reconcileFormerAccounts(scope, changes.epoch);
  const localCards = await readLocalCards(scope);
  const uploadIds = new Set(changes.isReset ? localCards.keys() : []);

  for (const version of changes.upserts) {
    const localCard = localCards.get(version.id);
    const action = localCard ? mergeFeedVersion(localCard, version) : 'replace';
    if (action === 'upload') uploadIds.add(version.id);
    if (action === 'upload' || action === 'keep') continue;

    if (localCard && action === 'conflict') await writeConflict(scope, localCard.version);
    await writeServerVersion(scope, version, localCard);
    // A restored server can hold a card without its photo, which only an upload reveals.
    if (version.content?.photoId === undefined) uploadIds.delete(version.id);
  }
  await writeCursor(scope, changes);
  return uploadIds;
}

export async function applyUploadResult(
  scope: WalletScope,
  uploadedVersion: CardVersion,
  serverVersion: CardVersion,
): Promise<void> {
  const localCard = await readLocalCard(scope, uploadedVersion.id);
  // An edit made during the request has an upload of its own.
  if (localCard?.version.versionId !== uploadedVersion.versionId) return;
  if (mergeUploadResult(localCard, serverVersion) === 'conflict') {
    await writeConflict(scope, localCard.version);
  }
  await writeServerVersion(scope, serverVersion, localCard);
}
