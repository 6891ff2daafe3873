.skeleton-row {
  display: grid;
  grid-template-columns: 1fr 2fr 4fr 1.5fr;
  gap: 24px;
  padding: 21px 16px;
}

.skeleton-row + .skeleton-row {
  border-top: 1px solid var(--border);
}

.skeleton-row span {
  height: 12px;
  border-radius: 6px;
  background: var(--neutralTint);
  animation: skeleton-pulse 900ms ease-in-out infinite alternate;
}

.skeleton-row:nth-child(even) span {
  width: 75%;
}

@keyframes skeleton-pulse {
  to {
    opacity: 0.45;
  }
}
