import { describe, expect, test } from 'vitest';
import { formatTimestamp } from '../../lib/time';
import type { CardVersion } from './card';
import { listAncestorIds, mergeFeedVersion, resolveCardUpload } from './merge';

function createVersion(
  versionId: string,
  updatedAtMs: number,
  baseVersion?: CardVersion,
): CardVersion {
  return {
    id: 'card',
    versionId,
    ancestorIds: baseVersion ? listAncestorIds(baseVersion) : [],
    updatedAt: formatTimestamp(updatedAtMs),
    content: {
      name: versionId,
      barcodeFormat: 'other',
      barcodeValue: '1',
      color: '#000000',
      note: '',
      isFavorite: false,
    },
  };
}

const SERVER_TIME_MS = 5000;
const baseVersion = createVersion('base', 1000);
const currentVersion = createVersion('current', 3000, baseVersion);

describe('resolveCardUpload', () => {
  test.each([
    ['a later concurrent edit wins', 4000, baseVersion, undefined, 4000],
    ['an earlier concurrent edit loses', 2000, baseVersion, undefined, null],
    ['the stored version wins a tie', 3000, baseVersion, undefined, null],
    ['a future timestamp is clamped', 9000, baseVersion, undefined, SERVER_TIME_MS],
    ['an edit follows its base', 10, currentVersion, undefined, 3001],
    ['an earlier edit with a fast clock loses', 62_000, baseVersion, 65_000, null],
    ['a later edit with a slow clock wins', 500, baseVersion, 1500, 4000],
  ])('%s', (_, updatedAtMs, editedVersion, sentAtMs, expectedAtMs) => {
    const version = createVersion('edit', updatedAtMs, editedVersion);
    const sentAt = sentAtMs === undefined ? undefined : formatTimestamp(sentAtMs);
    expect(resolveCardUpload(currentVersion, { version, sentAt }, SERVER_TIME_MS)).toEqual(
      expectedAtMs === null
        ? currentVersion
        : { ...version, updatedAt: formatTimestamp(expectedAtMs) },
    );
  });

  test.each([baseVersion, currentVersion])(
    'a retry of $versionId is idempotent',
    (retriedVersion) => {
      const version = { ...retriedVersion, updatedAt: formatTimestamp(9000) };
      expect(resolveCardUpload(currentVersion, { version }, SERVER_TIME_MS)).toBe(currentVersion);
    },
  );
});

describe('mergeFeedVersion', () => {
  const laterVersion = createVersion('later', 4000, baseVersion);

  test.each([
    ['an edit of the local version', {}, createVersion('next', 4000, currentVersion), 'replace'],
    ['a later concurrent edit', {}, laterVersion, 'conflict'],
    ['a later concurrent deletion', {}, { ...laterVersion, content: null }, 'conflict'],
    [
      'an equal concurrent edit',
      {},
      { ...laterVersion, content: currentVersion.content },
      'replace',
    ],
    ['a conflict between other devices', { isOwnEdit: false }, laterVersion, 'replace'],
    ['any edit while an upload is pending', { isAcknowledged: false }, laterVersion, 'keep'],
    ['an ancestor from a restored backup', {}, baseVersion, 'upload'],
  ])('%s', (_, flags, serverVersion, expectedAction) => {
    const localCard = { version: currentVersion, isAcknowledged: true, isOwnEdit: true, ...flags };
    expect(mergeFeedVersion(localCard, serverVersion)).toBe(expectedAction);
  });
});
