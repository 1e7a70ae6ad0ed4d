.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
}

.notes {
  flex: 1 1 20rem;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

@media screen and (max-width: 959px) {
  .buttons,
  .buttons > * {
    flex-grow: 1;
  }
}
