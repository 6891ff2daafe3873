.search-filter {
  position: relative;
  display: flex;
  align-items: center;
  width: 300px;
  max-width: 100%;
  color: var(--textSecondary);
}

.search-filter .icon {
  position: absolute;
  left: 10px;
  pointer-events: none;
}

.search-filter .input {
  padding-left: 34px;
}

.search-filter kbd {
  position: absolute;
  right: 8px;
  pointer-events: none;
}

.search-filter:has(input:focus, input:not(:placeholder-shown)) kbd {
  display: none;
}

.input.filter {
  width: auto;
  max-width: min(220px, 21vw);
}

.input.filter:not(:focus),
.search-filter .input:not(:focus) {
  border-color: var(--border);
  box-shadow: var(--shadow-card);
}
