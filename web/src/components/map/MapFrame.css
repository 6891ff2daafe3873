.map {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  border-radius: inherit;
}

.map .map__canvas {
  height: 100%;
  background:
    linear-gradient(var(--hover) 1px, transparent 0) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--hover) 1px, transparent 0) 0 0 / 32px 32px,
    var(--background);
  font: inherit;
  outline-offset: -2px;
}

.map--editable .map__canvas {
  cursor: crosshair;
}

.map .leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  box-shadow: var(--shadow-card);
}

.map .leaflet-container .leaflet-bar a {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
  font:
    400 1.125rem/30px Inter,
    sans-serif;
  outline-offset: -2px;
}

.map .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  border-color: var(--textSecondary);
  background: var(--background);
  color: var(--textSecondary);
  font-size: 0.6875rem;
  text-shadow: none;
}

.map__attribution {
  position: absolute;
  right: 0;
  bottom: 0;
  z-index: 1000;
  padding: 1px 8px;
  background: var(--surface);
  color: var(--textSecondary);
  font-size: 0.6875rem;
}

.map__overlay {
  position: absolute;
  top: 10px;
  right: 10px;
  z-index: 1000;
  pointer-events: none;
}
