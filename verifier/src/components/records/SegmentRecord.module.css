.record {
  border-top: var(--border);
  break-inside: avoid;
}

/* A signature then wraps into two lines as long as a hash. */
.record code {
  display: block;
  max-width: 64.5ch;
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
