.offer-summary .map {
  border-radius: 0;
}

.offer-summary__body {
  padding: 16px;
  border-top: 1px solid var(--border);
}

@media (min-width: 1001px) {
  .columns.columns--form {
    grid-template-columns: minmax(0, 3fr) minmax(380px, 2fr);
  }
}

@media (min-width: 1001px) and (min-height: 640px) {
  .offer-summary {
    position: sticky;
    top: 16px;
  }
}
