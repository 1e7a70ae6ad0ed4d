.banner {
  --divider: 1px solid color-mix(in srgb, var(--tone) 30%, transparent);

  overflow: hidden;
  border: var(--divider);
  border-radius: var(--radius-large);
}

.statement {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 8px 12px;
  padding: 16px;
  background: var(--tone-tint);
}

.icon {
  color: var(--tone);
  font-size: 36px;
}

.statement h1 {
  outline: 0;
  font-size: clamp(1.125rem, 2.6vw, 1.625rem);
  line-height: 1.3;
}

.summary,
.findings {
  grid-column: 1 / -1;
  font-size: 0.875rem;
}

.summary {
  color: var(--secondary-text);
}

.findings {
  display: grid;
  gap: 8px;
  margin-top: 8px;
}

.findings li {
  padding-left: 12px;
  border-left: 3px solid var(--tone);
}

.findings strong {
  margin-right: 4px;
  color: var(--tone);
}

.checks {
  display: grid;
  gap: 12px 24px;
  padding: 12px 16px;
  border-top: var(--divider);
  font-size: 0.875rem;
}

.checks li {
  display: flex;
  gap: 8px;
}

.checks svg {
  color: var(--tone);
}

.checks p {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

@media (min-width: 720px), print {
  .statement {
    gap: 2px 16px;
    padding: 20px 24px;
  }

  .icon {
    grid-row: span 2;
    font-size: 52px;
  }

  .summary,
  .findings {
    grid-column: 2;
    font-size: 0.9375rem;
  }

  .checks {
    grid-template-columns: repeat(3, 1fr);
    padding: 12px 24px;
  }
}
