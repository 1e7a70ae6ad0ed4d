.error {
  flex-basis: 100%;
  order: 1;
  color: var(--error);
  font-size: 0.875rem;
}
