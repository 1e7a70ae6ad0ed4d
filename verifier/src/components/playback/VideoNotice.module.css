.notice {
  display: grid;
  grid-area: 1 / 1;
  place-self: center;
  justify-items: center;
  gap: 4px;
  max-width: 32rem;
  padding: 24px 16px 64px;
  text-align: center;
  text-wrap: balance;
}

.notice p {
  font-size: 0.875rem;
  opacity: 0.8;
}
