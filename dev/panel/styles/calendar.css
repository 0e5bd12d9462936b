.calendar {
  flex: 1 0 auto;
}

.month {
  display: grid;
  flex: 1;
  grid-template: min-content / repeat(7, minmax(0, 1fr));
  gap: 4px;
}
.weekday {
  padding-left: 8px;
  color: var(--textSecondary);
  font-size: 12px;
}

.day {
  display: flex;
  flex-direction: column;
  gap: 2px;
  min-height: 52px;
  padding: 3px;
  border-radius: 10px;
  background: var(--panel);
}
.day.outside {
  background: var(--well);
}

.panel .number {
  width: 24px;
  min-height: 24px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: var(--textSecondary);
  font-size: 12px;
}
.panel .number:hover {
  background: var(--veil);
}
.panel .number[aria-current] {
  background: var(--text);
  color: var(--ground);
  font-weight: 700;
}

.panel .event {
  min-height: 24px;
  padding: 2px 4px;
  border: 0;
  border-radius: 7px;
  background: oklch(from var(--tint) 0.5 c h);
  font-size: 12px;
  text-align: left;
  overflow-wrap: anywhere;
}

.chip {
  display: flex;
  padding-left: 8px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  font-size: 13px;
}
.panel .chip button {
  min-height: 30px;
  padding: 0 10px;
  border: 0;
  background: none;
  color: var(--textSecondary);
  font-size: 16px;
}
.panel .chip button:hover {
  color: var(--danger);
}

@media (max-width: 600px) {
  .month {
    gap: 2px;
    margin-inline: -12px;
  }
  .day {
    padding: 1px;
  }
  .panel .event {
    padding: 2px;
    font-size: 10px;
  }
}
