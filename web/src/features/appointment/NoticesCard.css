.notice summary {
  display: flex;
  align-items: center;
  gap: 10px;
  border-radius: 4px;
  cursor: pointer;
}

.notice summary::before {
  width: 6px;
  height: 6px;
  border: solid var(--textSecondary);
  border-width: 0 1.5px 1.5px 0;
  rotate: -45deg;
  content: '';
}

.notice[open] summary {
  margin-bottom: 8px;
}

.notice[open] summary::before {
  rotate: 45deg;
}

.notice__title {
  display: grid;
  flex: 1;
  font-weight: 500;
}
