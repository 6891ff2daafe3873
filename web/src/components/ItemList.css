.item-list {
  display: grid;
  gap: 12px;
}

.item {
  position: relative;
  display: flex;
  align-items: flex-start;
  gap: 12px;
}

.item__icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
}

.item__text {
  flex: 1;
  align-self: center;
  min-width: 0;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.item > time {
  color: var(--textSecondary);
  font-size: 0.8125rem;
  line-height: 30px;
}

.item-list--timeline .item:not(:last-child)::before {
  position: absolute;
  top: 32px;
  bottom: -10px;
  left: 14px;
  border-left: 2px solid var(--border);
  content: '';
}
