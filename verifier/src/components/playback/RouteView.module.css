.map {
  display: block;
  width: 100%;
  background: var(--surface-raised);
  cursor: crosshair;
}

.halo {
  fill: var(--primary-text);
  opacity: 0.25;
}

.marker {
  fill: var(--primary);
  stroke: var(--on-primary);
  stroke-width: 3;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 8px 16px;
  color: var(--secondary-text);
  font-size: 0.75rem;
}

.dashed::before {
  display: inline-block;
  width: 20px;
  margin-right: 8px;
  border-top: 3px dotted var(--primary-text);
  vertical-align: middle;
  content: '';
}

.impact::before {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: var(--radius-full);
  background: var(--warning);
  content: '';
}

.hint {
  flex-basis: 100%;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 24px 16px 48px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  text-align: center;
}
