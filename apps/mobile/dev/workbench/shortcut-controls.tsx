import { useStore } from 'zustand';
import { SHORTCUT_IDS } from '../../src/platform/shortcuts/shortcut-menu';
import { Section, type PanelProps } from './controls';

export function ShortcutControls({ simulator: { services } }: PanelProps) {
  const { titles } = useStore(services.shortcuts.store);
  return (
    <Section title="Icon shortcuts">
      <div className="actions">
        {SHORTCUT_IDS.filter((id) => titles[id]).map((id) => (
          <button key={id} onClick={() => services.shortcuts.selectShortcut(id)}>
            {titles[id]}
          </button>
        ))}
      </div>
    </Section>
  );
}
