import type { PanelProps } from './controls';

export function PanelHeader({ simulator: { settings } }: PanelProps) {
  const { links = [], demoEmails = [] } = settings;
  return (
    <header>
      <img src="/icon.png" alt="" />
      <div>
        <h1>Traffic Guide simulator</h1>
        <p className="hint">The real app and server, on a simulated phone.</p>
      </div>
      <nav className="actions">
        {links.map(({ label, url }) => (
          <a key={label} className="button" href={url} target="_blank">
            {label}
          </a>
        ))}
      </nav>
      {demoEmails.length > 0 && <p className="hint">Demo accounts: {demoEmails.join(', ')}</p>}
    </header>
  );
}
