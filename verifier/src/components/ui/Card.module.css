.card {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-large);
  background: var(--surface);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  padding: 12px 16px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  break-after: avoid;
}

.title {
  font-size: inherit;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

@media print {
  .card {
    display: block;
    overflow: visible;
    background: none;
  }
}
