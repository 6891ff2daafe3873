.field {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
  white-space: nowrap;
}

.buttons {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}

.panel :is(button, select) {
  height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: var(--primaryTint);
  color: var(--primary);
  font: 12.5px Inter-Medium;
  white-space: nowrap;
  cursor: pointer;
}

.panel button:enabled:hover {
  filter: brightness(0.96);
}

.panel :disabled:not(fieldset) {
  opacity: 0.55;
  cursor: default;
}

.panel button.primary {
  min-width: 68px;
  background: var(--primary);
  color: var(--onPrimary);
}

.panel button.danger {
  background: var(--dangerTint);
  color: var(--danger);
}

.panel select {
  width: 208px;
  min-width: 0;
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

.panel code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--neutralTint);
  font: inherit;
  user-select: all;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--neutralTint);
}

.panel .segments button {
  height: 26px;
  padding: 0 9px;
  background: none;
  color: var(--textSecondary);
}

.panel .segments button[aria-pressed='true'] {
  background: var(--surface);
  box-shadow: 0 1px 2px #0a1a3333;
  color: var(--text);
}

[role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 8px, transparent 8.5px) left / 22px
    no-repeat light-dark(#aab3c0, #4a5464);
  transition: background 0.15s;
  appearance: none;
  cursor: pointer;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}
