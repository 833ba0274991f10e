import { getRoadEventTraits, type RoadEvent } from '@guide/core/road-events';
import { DAY_MS } from '@guide/core/time';
import { z } from 'zod';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';

const REPEAT_INTERVAL_MS = 7 * DAY_MS;
const MAX_ENTRY_COUNT = 500;

const entrySchema = z.object({ contentKey: z.string(), spokenAtMs: z.number() });
const historySchema = z.object({ entries: z.array(entrySchema).default([]) });

export type SpeechHistory = Awaited<ReturnType<typeof openSpeechHistory>>;

/** Omits the counts, period and position: they differ after each vote, or between an event's parts. */
function getContentKey({ id, subtype, street, speedLimit, note }: RoadEvent): string {
  return JSON.stringify([id, subtype, street, speedLimit, note]);
}

/** Stores which events with `isSpokenWeekly` were spoken in the last week. */
export async function openSpeechHistory({ referenceClock, userDatabase }: RuntimeContext) {
  const history = await openPersistentStore(userDatabase, 'drive-speech-history', historySchema);
  // The absolute value covers a clock that was set back.
  const isRecent = ({ spokenAtMs }: z.infer<typeof entrySchema>) =>
    Math.abs(referenceClock.getTimeMs() - spokenAtMs) < REPEAT_INTERVAL_MS;

  return {
    isSpeechDue(event: RoadEvent): boolean {
      if (!getRoadEventTraits(event).isSpokenWeekly) return true;
      const contentKey = getContentKey(event);
      const { entries } = history.store.getState();
      return !entries.some((entry) => entry.contentKey === contentKey && isRecent(entry));
    },
    async recordSpeech(event: RoadEvent): Promise<void> {
      if (!getRoadEventTraits(event).isSpokenWeekly) return;
      const entry = { contentKey: getContentKey(event), spokenAtMs: referenceClock.getTimeMs() };
      await history.updateState(({ entries }) => ({
        entries: [...entries.filter(isRecent), entry].slice(-MAX_ENTRY_COUNT),
      }));
    },
  };
}
