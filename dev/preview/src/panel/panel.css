.panel-page {
  --page: #dde5ea;
  --surface: #fff;
  --surface-muted: #e8eef2;
  --text: #0c1b24;
  --text-muted: #4a5b66;
  --accent: #0a6a8c;
  --on-accent: #fff;
  --critical: #b72626;

  color-scheme: light dark;
  position: fixed;
  inset: 0;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 36px;
  padding: 0 24px;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Inter_400Regular,
    system-ui;

  @media (prefers-color-scheme: dark) {
    --page: #050a0e;
    --surface: #14212a;
    --surface-muted: #1d2e39;
    --text: #edf4f7;
    --text-muted: #9aadb8;
    --accent: #62caee;
    --on-accent: #04222e;
    --critical: #ff918a;
  }

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 42px);
    border: 9px solid #1d2e39;
    border-radius: 56px;
    background: #1d2e39;
    box-shadow: 0 24px 60px rgb(12 27 36 / 28%);
  }

  aside {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
    align-content: start;
    column-gap: 12px;
    width: 680px;
    height: min(862px, 100vh - 30px);
    overflow-y: auto;
  }

  header {
    grid-column: 1 / -1;
    margin: 8px 4px 16px;
  }

  h1,
  h2,
  strong,
  button.primary {
    font-family: Inter_600SemiBold, system-ui;
    font-weight: normal;
  }

  h1 {
    margin: 0;
    font-size: 22px;
    line-height: 30px;
  }

  h2 {
    margin: 0 0 6px;
    font-size: 16px;
  }

  p {
    margin: 0;
    color: var(--text-muted);
    white-space: pre-line;
    overflow-wrap: anywhere;
  }

  p[role='alert'] {
    margin: 6px 0;
    color: var(--critical);
  }

  section {
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 20px;
    background: var(--surface);
  }

  button,
  select,
  .message {
    padding: 7px 12px;
    border: 0;
    border-radius: 10px;
    background: var(--surface-muted);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  select {
    min-width: 132px;
    text-overflow: ellipsis;
  }

  button:hover {
    filter: brightness(0.95);
  }

  button.primary {
    background: var(--accent);
    color: var(--on-accent);
  }

  input[role='switch'] {
    appearance: none;
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px 24px no-repeat #8497a3;
    cursor: pointer;
    transition: background 0.15s;

    &:checked {
      background-position: right;
      background-color: var(--accent);
    }
  }

  .field {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 12px;
    min-height: 38px;
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 10px;
  }

  .machine-label {
    display: flex;
    align-items: center;
    gap: 14px;
    margin: 10px 0;

    div {
      display: grid;
      flex: 1;
      gap: 6px;
    }
  }

  .message {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin-top: 6px;
    text-align: left;

    strong,
    summary {
      display: block;
    }

    p {
      margin-top: 8px;
      cursor: text;
    }
  }
}
