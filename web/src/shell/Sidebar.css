.sidebar {
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.sidebar__content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 14px;
  height: 100vh;
  padding: 18px 12px 12px;
  overflow-y: auto;
}

.sidebar__brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 4px;
  line-height: 1.25;
}

.sidebar__brand strong {
  font-size: 0.9375rem;
  font-weight: 700;
}

.sidebar__links {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
}

.sidebar__footer {
  margin-top: auto;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}

.sidebar__link {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: var(--control-height);
  padding: 0 10px;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: var(--textSecondary);
  font-weight: 500;
  text-align: left;
}

:is(a, button).sidebar__link:hover {
  background: var(--hover);
  color: var(--text);
  text-decoration: none;
  cursor: pointer;
}

a.sidebar__link[aria-current='page'] {
  background: var(--primaryTint);
  color: var(--primary);
}

.sidebar__link--account {
  padding: 6px 4px;
}

.sidebar__label {
  flex: 1;
  min-width: 0;
}

.sidebar__connection .icon {
  color: var(--tone);
}

@media (max-width: 1180px) {
  .sidebar__content {
    padding-inline: 10px;
  }

  .sidebar__label {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .sidebar__link,
  .sidebar__brand,
  .sidebar .button {
    justify-content: center;
    padding-inline: 0;
  }

  .sidebar kbd {
    display: none;
  }

  .sidebar .count {
    position: absolute;
    top: -3px;
    right: -5px;
    scale: 0.85;
  }
}
