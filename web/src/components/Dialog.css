.dialog {
  width: min(500px, 100vw - 32px);
  max-height: 88vh;
  margin-top: 8vh;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  box-shadow: var(--shadow-overlay);
  text-align: left;
  animation: overlay-enter 140ms ease-out;
}

.dialog:has(.map) {
  width: min(640px, 100vw - 32px);
}

.dialog::backdrop {
  background: rgb(8 12 20 / 50%);
}

.dialog > h2 {
  margin: 0 36px 12px 0;
  font-size: 1.125rem;
  overflow-wrap: anywhere;
}

.dialog__close {
  position: absolute;
  top: 14px;
  right: 12px;
}

.dialog__actions {
  justify-content: flex-end;
  margin-top: 4px;
}

@keyframes overlay-enter {
  from {
    translate: 0 6px;
  }
}
