.panel section,
.panel dialog {
  padding: 16px;
  border: 1px solid var(--panel);
  border-radius: 20px;
  background: var(--ground);
  color: inherit;
}
.panel section,
.panel dialog form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.panel dialog {
  width: 460px;
  padding: 24px;
  border-color: var(--divider);
}
.panel dialog::backdrop {
  background: var(--backdrop);
}

.panel h2 {
  font-size: 22px;
}
.panel .eyebrow {
  color: var(--textSecondary);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.panel .bar > :is(h2, hgroup) {
  margin-right: auto;
}
.bar .push {
  margin-left: auto;
}

.switches,
.pair {
  display: grid;
  gap: 10px 12px;
}
.switches {
  grid-template-columns: repeat(auto-fill, minmax(max(170px, 22%), 1fr));
}
.pair {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.date {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 4px;
  align-items: end;
}

.panel label {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.panel label span {
  color: var(--textSecondary);
  font-size: 12px;
}
.panel label.tick {
  flex-direction: row;
  align-items: center;
  cursor: pointer;
}

.panel :where(button, select, textarea, input:not([type='checkbox'])) {
  min-height: 34px;
  padding: 6px 8px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--well);
  color: inherit;
  font: inherit;
  font-size: 13px;
}
.panel textarea {
  resize: vertical;
}
.panel :focus-visible {
  outline: 2px solid var(--accent);
}

.panel button {
  padding-inline: 12px;
  background: var(--panel);
  font-weight: 500;
  cursor: pointer;
}
.panel button:hover {
  filter: brightness(1.25);
}
.panel .date button {
  padding-inline: 8px;
}
.panel .primary {
  border: 0;
  background: var(--card) linear-gradient(var(--cardTop), var(--cardBottom));
}
.panel .danger {
  color: var(--danger);
}
