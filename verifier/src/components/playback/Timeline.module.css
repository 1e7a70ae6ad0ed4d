.timeline {
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 4px;
  padding: 12px 16px 4px;
}

.captions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  color: var(--secondary-text);
  font-size: 0.75rem;
}

.impactLegend {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 6px 12px;
  border-radius: var(--radius-full);
  background: var(--warning-tint);
  color: var(--warning);
  font-weight: 700;
}

.track {
  position: relative;
  min-height: 60px;
}

.track:has(:focus-visible) .playhead::after {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

.graph {
  position: absolute;
  width: 100%;
  height: calc(100% - 10px);
  overflow: visible;
}

.area {
  fill: var(--primary-tint);
}

.line {
  fill: none;
  stroke: var(--primary-text);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}

.playhead {
  position: absolute;
  z-index: 1;
  top: 0;
  bottom: 0;
  width: 2px;
  margin-left: -1px;
  background: var(--text);
}

.playhead::after {
  position: absolute;
  bottom: -4px;
  left: -6px;
  width: 14px;
  height: 14px;
  border-radius: var(--radius-full);
  background: inherit;
  content: '';
}

/* A native slider lies over the graph, unseen, for pointer, touch and keyboard input. */
.track input {
  position: absolute;
  z-index: 2;
  inset: 0 -8px;
  width: calc(100% + 16px);
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

@media print {
  .timeline {
    flex: 1;
    padding-bottom: 12px;
  }
}
