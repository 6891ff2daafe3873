.toast-region {
  position: fixed;
  inset: auto 16px 24px;
  z-index: 20;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 560px;
  padding: 10px 16px;
  border-radius: 10px;
  background: var(--text);
  color: var(--surface);
  font-weight: 500;
  box-shadow: var(--shadow-overlay);
  animation: overlay-enter 160ms ease-out;
}
