.attention-filter {
  display: grid;
  grid-template-columns: repeat(8, 1fr);
  gap: 8px;
}

.card.attention-tile {
  display: grid;
  align-content: start;
  min-width: max-content;
  padding: 8px 12px;
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-weight: 500;
  text-align: left;
  cursor: pointer;
}

.card.attention-tile:enabled:hover {
  border-color: var(--tone);
}

.card.attention-tile[aria-pressed='true'] {
  border-color: var(--tone);
  background: var(--tone-tint);
  color: var(--tone);
}

.attention-tile__count {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--text);
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.attention-tile .icon {
  color: var(--tone);
}

.card.attention-tile:disabled {
  --tone: var(--textSecondary);
  background: none;
  box-shadow: none;
  font-weight: 400;
  cursor: default;
}

.attention-tile:disabled .attention-tile__count {
  color: inherit;
  font-weight: 400;
}

@media (max-width: 1400px) {
  .attention-filter {
    grid-template-columns: repeat(4, 1fr);
  }
}
