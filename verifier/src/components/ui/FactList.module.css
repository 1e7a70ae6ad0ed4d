.list {
  display: grid;
  gap: 8px;
  padding: 0 16px 16px;
  font-size: 0.875rem;
}

.fact {
  display: grid;
  gap: 0 16px;
}

.fact dt {
  color: var(--secondary-text);
}

.fact code {
  font-size: 0.8125rem;
}

@media (min-width: 600px), print {
  .fact {
    grid-template-columns: 11rem 1fr;
    align-items: baseline;
  }
}

@media print {
  .list {
    gap: 2px;
  }
}
