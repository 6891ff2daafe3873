.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.stack:empty {
  display: none;
}

.stack--tight {
  gap: 8px;
}

.stack--fields {
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row--spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
  gap: 16px;
}

.columns--aside-first {
  grid-template-columns: 380px minmax(0, 1fr);
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  align-items: start;
  gap: 12px;
}

.secondary {
  color: var(--textSecondary);
}

.caption {
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.numeric {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.amount {
  font-size: 1.375rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.quotation {
  padding: 12px;
  border-radius: var(--radius-control);
  background: var(--background);
}

.user-text {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  flex: none;
  fill: currentColor;
}

.tone-neutral {
  --tone: var(--textSecondary);
  --tone-tint: var(--neutralTint);
}

.tone-primary {
  --tone: var(--primary);
  --tone-tint: var(--primaryTint);
}

.tone-success {
  --tone: var(--success);
  --tone-tint: var(--successTint);
}

.tone-warning {
  --tone: var(--warning);
  --tone-tint: var(--warningTint);
}

.tone-danger {
  --tone: var(--danger);
  --tone-tint: var(--dangerTint);
}

@media (max-width: 1000px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
