.bid-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 12px;
}

.bid-tile {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
}

.bid-tile--won {
  border-color: var(--success);
}

:is(.bid-tile--lost, .bid-tile--withdrawn) .amount {
  color: var(--textSecondary);
}

.bid-details {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 8px;
  font-size: 0.8125rem;
}

.bid-details li {
  display: flex;
  gap: 8px;
  overflow-wrap: anywhere;
}

.bid-details .icon {
  margin-top: 1px;
  color: var(--textSecondary);
}

.bid-details__warning {
  padding: 6px 8px;
  border-radius: var(--radius-control);
  background: var(--warningTint);
  color: var(--warning);
  font-weight: 500;
}

.bid-details__warning :is(a, .icon) {
  color: inherit;
  text-decoration: underline;
}
