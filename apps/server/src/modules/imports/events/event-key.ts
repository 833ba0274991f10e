import { createSearchKey } from '@guide/core/text';
import { computeVersion } from '../../../infrastructure/content-version';
import type { EventDraft } from './event-draft';

/** Not the UID: some calendars generate new ones at every download, and two sources never share one. */
export function getEventKey({ name, address, lat, lon, event }: EventDraft): string {
  return `event/${computeVersion([createSearchKey(name), createSearchKey(address) || [lat, lon], event.startAt])}`;
}
