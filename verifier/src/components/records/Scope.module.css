.list {
  display: grid;
  gap: 8px;
  padding: 0 16px 16px 36px;
  font-size: 0.875rem;
  list-style: revert;
}

.list ::marker {
  color: var(--primary-text);
  font-weight: 700;
}

@media print {
  .list {
    gap: 2px;
  }
}
