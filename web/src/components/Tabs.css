.tabs {
  display: flex;
  flex-wrap: wrap-reverse;
  align-items: flex-start;
  justify-content: space-between;
  gap: 0 16px;
  border-bottom: 1px solid var(--border);
}

.tabs__list {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
}

.tabs__tab {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  margin-bottom: -1px;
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

.tabs__filters {
  padding-bottom: 8px;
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
