import { MINUTE_MS } from '@guide/core/time';
import type { DriveUpdate, RouteNotice } from '@guide/streets';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { createAnnouncer } from './announcer';

/** After this, the stated distance is outdated. */
const DISPLAY_DURATION_MS = 3 * MINUTE_MS;

/** Announces each notice, and shows it until its event alerts or the notice expires. */
export function createNoticePresenter(
  { platform }: RuntimeContext,
  announcer: ReturnType<typeof createAnnouncer>,
) {
  const store = createStore(() => ({ notices: [] as (RouteNotice & { shownAtMs: number })[] }));
  return {
    store,
    applyUpdate({ state: { timestampMs }, alerts, notice }: DriveUpdate): void {
      const shownNotices = store.getState().notices;
      const endedNotices = shownNotices.filter(
        ({ event, shownAtMs }) =>
          Math.abs(timestampMs - shownAtMs) >= DISPLAY_DURATION_MS ||
          alerts.some((alert) => alert.event.id === event.id),
      );
      if (!notice && endedNotices.length === 0) return;
      const notices = shownNotices.filter((shownNotice) => !endedNotices.includes(shownNotice));
      for (const { event } of endedNotices) void announcer.dismissNotices(event.id);
      if (notice) {
        notices.push({ ...notice, shownAtMs: timestampMs });
        announcer.announceNotice(notice).catch(platform.reportError);
      }
      store.setState({ notices });
    },
    dismissNotices: async (): Promise<void> => {
      store.setState({ notices: [] });
      await announcer.dismissNotices();
    },
  };
}
