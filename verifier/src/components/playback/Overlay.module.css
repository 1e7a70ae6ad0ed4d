.overlay {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 8px;
  padding: 2em 1em 0.75em;
  background: linear-gradient(transparent, var(--video-scrim) 75%);
  font: clamp(0.6875rem, 1.6vw, 0.875rem) / 1.4 var(--font-mono);
  pointer-events: none;
}

.speed {
  white-space: nowrap;
}

.speed strong {
  font: 700 2.2em/1 var(--font-text);
}
