.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: var(--button-background);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
  transition: background-color 120ms;
}

.button:hover {
  background: color-mix(in srgb, var(--button-background), var(--text) 7%);
  text-decoration: none;
}

.button:active {
  background: color-mix(in srgb, var(--button-background), var(--text) 14%);
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.button--primary {
  --button-background: var(--primary);
  color: var(--onPrimary);
}

.button--danger {
  --button-background: var(--danger);
  color: var(--onPrimary);
}

.button--secondary {
  --button-background: var(--surface);
  border-color: var(--border);
  color: var(--text);
  font-weight: 500;
  box-shadow: var(--shadow-card);
}

.button--quiet {
  --button-background: transparent;
  color: var(--primary);
  font-weight: 500;
}

.button--small {
  min-height: calc(var(--control-height) - 6px);
  padding: 0 10px;
  font-size: 0.8125rem;
}

.button--icon {
  width: var(--control-height);
  padding: 0;
  color: var(--textSecondary);
}

.button[aria-busy='true'] .icon {
  animation: spin 800ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
