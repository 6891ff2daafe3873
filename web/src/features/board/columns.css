.status-cell {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
}

.status-cell__reason {
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}
