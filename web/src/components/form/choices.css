.choice-legend {
  margin-bottom: 5px;
}

.choice {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  font-weight: 500;
}

.choice input[type='radio'] {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.choice:hover {
  background: var(--hover);
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primaryTint);
  color: var(--primary);
  box-shadow: inset 0 0 0 0.5px var(--primary);
}

.choice:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  min-height: 28px;
  font-weight: 500;
  cursor: pointer;
}

input[type='checkbox'] {
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: var(--primary);
}
