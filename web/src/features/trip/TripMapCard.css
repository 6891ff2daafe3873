.card__flush-body > .map {
  border-radius: 0;
}

.trip-map__footer {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 16px;
  border-top: 1px solid var(--border);
}

.trip-map__legend li {
  display: flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}

.trip-map__legend li::before {
  width: 18px;
  border-top: 3px solid var(--tone);
  content: '';
}

.trip-map__legend .trip-map__gap::before {
  border-top-style: dashed;
}
