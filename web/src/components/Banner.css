.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--tone-tint);
  color: var(--tone);
}

.banner__text {
  flex: 1;
  min-width: 0;
  color: var(--text);
  overflow-wrap: anywhere;
}

.banner__text > strong {
  margin-right: 4px;
  color: var(--tone);
}

.banner a:not(.button) {
  color: inherit;
  text-decoration: underline;
}
