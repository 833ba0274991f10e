import type * as QuickActions from 'expo-quick-actions';
import { createBufferedEmitter } from '../buffered-emitter';
import { SHORTCUT_IDS, type ShortcutId, type ShortcutMenu } from './shortcut-menu';

const IOS_ICONS: Record<ShortcutId, QuickActions.Action['icon']> = {
  startDrive: 'symbol:car.fill',
  endDrive: 'symbol:power',
  parking: 'symbol:parkingsign',
  cards: 'symbol:barcode',
};

/**
 * The menu of iOS, where the package's patch makes a launch by shortcut arrive as `initial`. Android
 * has the static shortcuts of app.config.ts and does not link the package, which then does nothing.
 */
export function createExpoShortcutMenu(
  quickActions: Pick<typeof QuickActions, 'addListener' | 'initial' | 'setItems'>,
): ShortcutMenu {
  const selections = createBufferedEmitter<ShortcutId>();

  function emitSelection(action?: QuickActions.Action | null): void {
    const shortcutId = SHORTCUT_IDS.find((id) => id === action?.id);
    if (shortcutId) selections.emitEvent(shortcutId);
  }

  emitSelection(quickActions.initial);
  // During a drive the process outlives its activity, so the event can precede the first screen.
  quickActions.addListener(emitSelection);

  return {
    setTitles: (titles) =>
      quickActions.setItems(
        SHORTCUT_IDS.map((id) => ({
          id,
          title: titles[id],
          icon: IOS_ICONS[id],
        })),
      ),
    addSelectionListener: selections.addListener,
  };
}
