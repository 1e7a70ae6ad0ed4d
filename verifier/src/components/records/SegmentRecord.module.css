.record {
  border-top: var(--border);
  break-inside: avoid;
}

.header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px 8px;
}

.header h3 {
  font-size: 1rem;
}
