.simulator {
  --background: #ffffff;
  --surface: #f1f4f2;
  --border: #d3dcd5;
  --text: #14211a;
  --text-muted: #52625a;
  --primary: #007048;
  --on-primary: #ffffff;
  --danger: #c0201e;
  color-scheme: light dark;
  accent-color: var(--primary);
  background: var(--background);
  color: var(--text);
  font:
    14px/20px FiraSans_400Regular,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;

  @media (prefers-color-scheme: dark) {
    --background: #0f1613;
    --surface: #1c2722;
    --border: #2e3c35;
    --text: #eaf1ec;
    --text-muted: #a0b1a7;
    --primary: #5cdb9d;
    --on-primary: #06210f;
    --danger: #ff8a80;
  }

  h1,
  h2,
  p,
  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  h1,
  h2,
  strong,
  .primary {
    font-family: FiraSans_700Bold, system-ui, sans-serif;
    font-weight: normal;
  }
  h1 {
    font-size: 19px;
    line-height: 24px;
  }
  h2 {
    margin-bottom: 4px;
    color: var(--primary);
    font-size: 12px;
    letter-spacing: 1px;
    text-transform: uppercase;
  }
  section + section {
    margin-top: 20px;
  }
  [role='alert'] {
    color: var(--danger);
  }

  button,
  .button,
  select,
  input[type='number'] {
    box-sizing: border-box;
    padding: 4px 10px;
    border: 1px solid var(--border);
    border-radius: 6px;
    background: var(--background);
    color: inherit;
    font: inherit;
  }
  button,
  .button {
    flex: auto;
    text-align: center;
    text-decoration: none;
    white-space: nowrap;
    cursor: pointer;
  }
  button:hover,
  .button:hover,
  .button:focus-within {
    border-color: var(--primary);
  }
  select {
    width: 164px;
  }
  input[type='number'] {
    flex: 2;
    width: 0;
  }
  [role='switch'] {
    width: 36px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    appearance: none;
    background: radial-gradient(circle, var(--background) 7px, transparent 8px) left / 20px
      no-repeat var(--text-muted);
    transition: background 0.15s;
    cursor: pointer;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
  input[type='file'] {
    position: absolute;
    width: 0;
    opacity: 0;
  }
  progress {
    display: block;
    width: 100%;

    &[value='0'] {
      visibility: hidden;
    }
  }

  .primary {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }
  .hint {
    color: var(--text-muted);
    font-size: 13px;
  }
  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 8px 0 4px;
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 36px;
    border-bottom: 1px solid var(--border);

    .actions {
      gap: 4px;
      margin: 0;
      font-size: 13px;
    }
  }
  .row + .hint {
    margin-top: 8px;
  }
  .notification {
    display: grid;
    margin: 8px 0;
    padding: 8px 12px;
    border-radius: 6px;
    background: var(--surface);
  }
  .log-entry {
    display: grid;
    grid-template-columns: auto 1fr auto;
    align-items: start;
    gap: 4px 8px;
    padding: 8px 0;
    border-bottom: 1px solid var(--border);

    p {
      grid-column: 1 / -1;
      overflow-wrap: anywhere;
    }
  }
  .log-kind {
    padding: 0 6px;
    border-radius: 4px;
    background: #52625a;
    color: #ffffff;
    font-size: 12px;

    &[data-kind='Speech'] {
      background: #c0201e;
    }
    &[data-kind='SMS'] {
      background: #007048;
    }
    &[data-kind='Link'] {
      background: #1d5a9e;
    }
  }
}

.sms-composer {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 16px;
  border: none;
  border-radius: 12px 12px 0 0;
  font-size: 16px;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
  .sms-text {
    width: fit-content;
    margin: 32px 0 16px auto;
    padding: 8px 16px;
    border-radius: 12px;
    background: var(--surface);
  }
  button {
    min-height: 48px;
  }
}

.navigator-app {
  display: grid;
  grid-template-rows: auto auto auto 1fr auto;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 16px;
  border: none;

  .speed {
    place-self: center;
    font-size: 40px;
    line-height: 2;
  }
  button {
    min-height: 48px;
  }
}
