.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--touch-target);
  min-height: var(--touch-target);
  padding: 4px 16px;
  border-radius: var(--radius-medium);
  font-size: 0.875rem;
  font-weight: 700;
  transition:
    background-color 120ms,
    scale 120ms;
}

.button:active:enabled {
  scale: 0.97;
}

.button:disabled {
  opacity: 0.4;
  cursor: default;
}

.button:is([data-variant='primary'], [data-variant='round']) {
  background: var(--primary);
  color: var(--on-primary);
}

.button[data-variant='secondary'] {
  border: var(--border);
  background: var(--surface-raised);
}

.button:is([data-variant='plain'], [data-variant='round']) {
  flex: none;
  padding: 0 4px;
}

.button[data-variant='round'] {
  border-radius: var(--radius-full);
}

@media (hover: hover) {
  .button:is([data-variant='secondary'], [data-variant='plain']):hover:enabled {
    background: var(--primary-tint);
  }
}
