body {
  background: var(--ground);
}

#dev {
  display: contents;
  color: var(--text);
  color-scheme: dark;
  font:
    14px/1.35 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
:where(#dev) :is(h2, p) {
  margin: 0;
}
:where(#dev) * {
  box-sizing: border-box;
}

.panel,
.system-veil {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: flex;
}
.panel {
  flex-direction: column;
  gap: 16px;
  padding: 12px;
  overflow-y: auto;
  background: var(--well);
}
.system-veil {
  align-items: center;
  justify-content: center;
  background: var(--backdrop);
}

.system-dialog {
  width: 280px;
  overflow: hidden;
  border-radius: 16px;
  background: #f2f2f7;
  color: #111;
  text-align: center;
}
.system-dialog h2 {
  padding: 20px 16px 4px;
  font-size: 17px;
}
.system-dialog p {
  padding: 0 16px 18px;
  font-size: 13px;
  overflow-wrap: anywhere;
}
.system-dialog div {
  display: flex;
  gap: 1px;
  padding-top: 1px;
  background: #c6c6cc;
}
.system-dialog button {
  flex: 1;
  min-height: 46px;
  border: 0;
  background: #f2f2f7;
  color: #0059c9;
  font: inherit;
  font-size: 17px;
  outline-offset: -4px;
  cursor: pointer;
}
.system-dialog button:last-child {
  font-weight: 600;
}
.system-dialog button:hover {
  background: #e5e5ea;
}

/* The same width as in use-panel-mode.ts. */
@media (min-width: 960px) {
  body {
    display: grid;
    grid-template: minmax(0, 844px) / 390px minmax(0, 980px);
    gap: 32px;
    place-content: center;
    box-sizing: border-box;
    padding: 24px 32px;
    background: var(--well);
  }
  #root,
  .system-veil {
    position: relative;
    grid-area: 1 / 1;
    overflow: hidden;
    border-radius: 28px;
  }
  #root {
    box-shadow:
      0 0 0 6px var(--divider),
      0 16px 64px var(--glow);
    /* Keeps the app's fixed layers inside the phone. */
    transform: translateZ(0);
  }
  .panel {
    position: static;
    grid-area: 1 / 2;
    margin: -6px 0;
    padding: 0;
    background: none;
  }
}
