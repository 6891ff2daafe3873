.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 2px;
  padding: 20px;
  border: 1.5px dashed var(--control-border);
  border-radius: var(--radius-card);
  color: var(--primary);
  text-align: center;
}

.drop-zone:hover {
  border-color: var(--primary);
  background: var(--primaryTint);
}

.drop-zone:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

/* The transparent input covers the zone, so it receives dropped files too. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
