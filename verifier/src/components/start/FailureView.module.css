.detail {
  display: grid;
  gap: 8px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}

.detail code {
  padding: 12px 16px;
  border-radius: var(--radius-medium);
  background: var(--surface-raised);
  text-align: start;
}
