.shell {
  display: grid;
  grid-template-columns: 224px minmax(0, 1fr);
  min-height: 100vh;
}

.shell__main {
  outline: none;
}

.shell__notice {
  position: sticky;
  top: 0;
  z-index: 5;
}

.shell__notice .banner {
  border-radius: 0;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 30;
}

.skip-link:not(:focus-within) {
  clip-path: inset(50%);
}

@media (max-width: 1180px) {
  .shell {
    grid-template-columns: 64px minmax(0, 1fr);
  }
}
