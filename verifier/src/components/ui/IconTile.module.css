.tile {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 40px;
  aspect-ratio: 1;
  border-radius: var(--radius-medium);
  background: var(--tone-tint);
  color: var(--tone);
}

.tile[data-size='large'] {
  width: 64px;
  border-radius: var(--radius-large);
}
