.field {
  display: grid;
  align-content: start;
  gap: 5px;
  min-width: 0;
}

.field__label {
  display: flex;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.field__hint,
.field__error {
  color: var(--textSecondary);
  font-size: 0.8125rem;
}

.field__hint:empty {
  display: none;
}

.field__error {
  color: var(--danger);
}

.field__control {
  position: relative;
}

.field__control > .button--icon {
  position: absolute;
  top: 0;
  right: 0;
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: 6px 10px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  scroll-margin: 96px;
}

.input::placeholder {
  color: var(--textSecondary);
  opacity: 0.8;
}

.input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

textarea.input {
  display: block;
  min-height: 68px;
  resize: vertical;
}

select.input {
  padding-right: 28px;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--textSecondary) 50%),
    linear-gradient(135deg, var(--textSecondary) 50%, transparent 50%);
  background-position:
    right 15px center,
    right 11px center;
  background-repeat: no-repeat;
  background-size: 4px 4px;
  text-overflow: ellipsis;
  appearance: none;
}
