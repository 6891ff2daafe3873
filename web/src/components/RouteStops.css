.route-stops {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}

.table .route-stops {
  gap: 0;
  font-size: 0.8125rem;
}

.route-stop {
  position: relative;
  padding-left: 17px;
  overflow-wrap: anywhere;
}

.route-stop::before {
  position: absolute;
  top: calc(0.5lh - 4.5px);
  left: 0;
  width: 9px;
  height: 9px;
  content: '';
}

.route-stop--pickup::before {
  border: 2px solid var(--primary);
  border-radius: 50%;
}

.route-stop--destination::before {
  border-radius: 2px;
  background: var(--text);
  scale: 0.9;
}
