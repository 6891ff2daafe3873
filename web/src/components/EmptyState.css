.empty-state {
  display: grid;
  justify-items: center;
  gap: 4px;
  max-width: 440px;
  margin: 0 auto;
  padding: 40px 20px;
  text-align: center;
  text-wrap: balance;
}

.empty-state__icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
}

.empty-state__title {
  font-size: 1rem;
  font-weight: 600;
}

.empty-state__action {
  margin-top: 12px;
}
