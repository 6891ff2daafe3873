.tabs {
  display: flex;
  gap: 20px;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--border);
  white-space: nowrap;
}

.tabs__tab {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  outline-offset: -2px;
  padding: 0 2px;
  border: 0;
  border-bottom: 2px solid transparent;
  background: none;
  color: var(--textSecondary);
  font-weight: 500;
  cursor: pointer;
}

.tabs__tab:hover {
  color: var(--text);
}

.tabs__tab[aria-pressed='true'] {
  border-color: var(--primary);
  color: var(--primary);
}

.count {
  min-width: 20px;
  padding: 0 6px;
  border-radius: 999px;
  background: var(--tone-tint, var(--neutralTint));
  color: var(--tone, var(--textSecondary));
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  line-height: 20px;
  text-align: center;
}

@media (max-width: 1000px) {
  .tabs {
    gap: 10px;
    font-size: 0.8125rem;
  }
  .tabs__tab {
    gap: 4px;
  }
}
