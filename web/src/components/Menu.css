.menu {
  position: relative;
}

.popup {
  position: absolute;
  top: calc(100% + 4px);
  z-index: 10;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  box-shadow: var(--shadow-overlay);
  animation: overlay-enter 100ms ease-out;
}

.popup__option {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: var(--control-height);
  padding: 4px 10px;
  border: 0;
  border-radius: 6px;
  background: none;
  color: var(--tone, var(--text));
  text-align: left;
  outline-offset: -2px;
  cursor: pointer;
}

.popup__option .icon {
  color: var(--tone, var(--textSecondary));
}

.popup__option:is(:hover, :focus, [aria-selected='true']) {
  background: var(--tone-tint, var(--neutralTint));
}

.menu__list {
  right: 0;
  width: max-content;
  min-width: 220px;
}
