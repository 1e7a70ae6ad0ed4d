.header {
  border-bottom: var(--border);
  background: var(--surface);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  max-width: var(--page-width);
  margin: 0 auto;
  padding: 8px calc(var(--page-gutter) - 12px) 8px var(--page-gutter);
}

.name {
  margin-right: auto;
  font-size: 1.125rem;
  font-weight: 700;
}

.printTitle {
  display: none;
}

.privacy {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-right: 16px;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.controls {
  display: flex;
}

.language {
  position: relative;
  display: flex;
  align-items: center;
}

.language svg {
  position: absolute;
  left: 8px;
  pointer-events: none;
}

.language select {
  height: var(--touch-target);
  padding: 0 8px 0 32px;
  border-radius: var(--radius-medium);
  background: var(--surface);
  font-size: 0.875rem;
  appearance: none;
}

.language select:hover {
  background: var(--surface-raised);
}

@media (max-width: 859px) {
  .privacy {
    flex-basis: 100%;
    order: 1;
    margin: 0;
    font-size: 0.75rem;
  }
}

@media print {
  .header {
    border: 0;
    background: none;
  }

  .row {
    padding: 0 0 12px;
  }

  .printTitle {
    display: block;
    color: var(--secondary-text);
  }
}
