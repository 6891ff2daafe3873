.card {
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.card__header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 50px;
  padding: 10px 16px;
}

.card__body {
  gap: 12px;
  padding: 0 16px 16px;
}

.card__flush-body {
  overflow: clip;
  border-top: 1px solid var(--border);
  border-radius: 0 0 11px 11px;
}

.card--list {
  overflow: clip;
}
