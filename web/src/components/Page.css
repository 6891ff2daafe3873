.page {
  max-width: 1480px;
  margin: 0 auto;
  padding: 24px 28px 48px;
}

.page__header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.page__header > .button--icon {
  border-radius: 50%;
}

.page__heading {
  display: grid;
  flex: 1 1 260px;
  gap: 2px;
  min-width: 0;
}

@media (max-width: 1000px) {
  .page {
    padding: 20px 20px 40px;
  }
}
