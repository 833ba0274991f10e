import type { Unsubscribe } from '../subscription';

/** The route of each shortcut. Users store these in their automations, so none may change. */
export const SHORTCUT_PATHS = {
  startDrive: '/start-drive',
  endDrive: '/end-drive',
  parking: '/parking',
  cards: '/cards',
} as const;
export type ShortcutId = keyof typeof SHORTCUT_PATHS;
/** iOS shows at most four. */
export const SHORTCUT_IDS = Object.keys(SHORTCUT_PATHS) as ShortcutId[];

/** The menu that a long press on the app's icon opens. */
export interface ShortcutMenu {
  setTitles(titles: Record<ShortcutId, string>): Promise<void>;
  /** Also reports, once, the shortcut that launched the app. */
  addSelectionListener(listener: (shortcutId: ShortcutId) => void): Unsubscribe;
}
