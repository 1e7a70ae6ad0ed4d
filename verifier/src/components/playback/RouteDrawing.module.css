.grid {
  fill: none;
  stroke: var(--outline-strong);
  opacity: 0.6;
}

.line {
  fill: none;
  stroke: var(--primary-text);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 4;
}

.line[data-dashed='true'] {
  stroke-dasharray: 1 8;
}

.start {
  fill: var(--surface-raised);
  stroke: var(--primary-text);
  stroke-width: 3;
}

.end {
  fill: var(--primary-text);
}

.impact {
  fill: var(--warning);
  stroke: var(--surface-raised);
  stroke-width: 2;
}

.annotation path {
  fill: none;
  stroke: var(--secondary-text);
  stroke-width: 1.5;
}

.annotation text {
  fill: var(--secondary-text);
  font-size: 12px;
}
