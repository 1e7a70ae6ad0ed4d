.zone {
  display: grid;
  justify-items: center;
  gap: 16px;
  width: 100%;
  padding: clamp(24px, 4vw, 40px) 16px;
  border: 2px dashed var(--outline-strong);
  border-radius: var(--radius-large);
  background: var(--surface);
  text-align: center;
  text-wrap: balance;
  transition:
    background-color 120ms,
    border-color 120ms;
}

.zone input {
  position: absolute;
}

.zone[data-active='true'] {
  border-color: var(--primary-text);
  background: var(--primary-tint);
}

.title {
  font-size: 1.125rem;
  font-weight: 700;
}

.hint {
  color: var(--secondary-text);
  font-size: 0.875rem;
}
