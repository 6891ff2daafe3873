.map-pin {
  box-sizing: border-box;
  border-radius: 50%;
}

.map-pin span {
  position: absolute;
  top: calc(100% + 8px);
  left: 50%;
  padding: 1px 7px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
  translate: -50%;
}

.map-pin--pickup {
  border: 4px solid var(--primary);
  background: var(--surface);
}

.map-pin--destination {
  border: 2px solid var(--surface);
  border-radius: 5px;
  background: var(--text);
}

.map-pin--provider,
.map-pin--stale {
  border: 3px solid var(--surface);
  background: var(--pin-color);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--pin-color) 24%, transparent);
}

.map-pin--provider {
  --pin-color: var(--success);
}

.map-pin--stale {
  --pin-color: var(--danger);
}

:is(.map-pin--provider, .map-pin--stale) span {
  top: auto;
  bottom: calc(100% + 14px);
}

.map-line {
  stroke: var(--primary);
  stroke-width: 4;
}

.map-line--estimate {
  stroke-dasharray: 1 9;
}

.map-line--track {
  stroke: var(--success);
}

.map-line--gap {
  stroke: var(--danger);
  stroke-dasharray: 6 9;
}

.map:has(.map-line--track) .map-line--route {
  stroke-width: 8;
  stroke-opacity: 0.35;
}

.map-pin--landmark {
  background: radial-gradient(var(--textSecondary) 3px, transparent 4px);
}

.map-pin--landmark span {
  top: 14px;
  width: 68px;
  padding: 0;
  font-size: 0.6875rem;
  line-height: 1.1;
  text-align: center;
  white-space: normal;
  border: 0;
  background: none;
  color: var(--textSecondary);
  font-weight: 400;
}
