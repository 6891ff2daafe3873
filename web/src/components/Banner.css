.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 46px;
  padding: 8px 12px;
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
  color: var(--tone);
}

.banner a:not(.button) {
  color: inherit;
  text-decoration: underline;
}
