.list {
  position: relative;
  max-height: 24rem;
  overflow-y: auto;
  scrollbar-width: thin;
}

.list li {
  border-top: var(--border);
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  padding: 10px 16px;
  outline-offset: -2px;
  text-align: start;
}

.row:hover,
.row[aria-current='true'] {
  background: var(--surface-raised);
}

.row[aria-current='true'] {
  box-shadow: inset 3px 0 var(--primary-text);
}

.number {
  flex: none;
  min-width: 24px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 700;
}

.text {
  display: grid;
  flex: 1;
  line-height: 1.35;
}

.text code {
  color: var(--secondary-text);
  font-size: 0.75rem;
}

.impact {
  color: var(--warning);
  font-size: 0.75rem;
  font-weight: 700;
}

.gap {
  padding: 4px 16px;
  border-bottom: var(--border);
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.75rem;
  text-align: center;
}

/* Leaves room for the hash beside the longest status chip. */
@media (max-width: 359px) {
  .row {
    gap: 4px;
    padding-inline: 12px;
  }

  .number {
    min-width: 16px;
  }
}

@media print {
  .card.card {
    display: none;
  }
}
