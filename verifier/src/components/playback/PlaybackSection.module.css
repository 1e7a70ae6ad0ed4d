.section,
.side {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.player {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-large);
  background: var(--surface);
}

.stage {
  position: relative;
  display: grid;
  flex: auto;
  grid-template-columns: minmax(0, 1fr);
  background: var(--video-background);
  color: var(--on-video);
}

/* A 16:9 minimum, which a long notice may exceed. */
.stage::before {
  grid-area: 1 / 1;
  aspect-ratio: 16 / 9;
  content: '';
}

.stage[data-portrait='true']::before {
  height: min(72svh, 150vw);
  aspect-ratio: auto;
}

.player:fullscreen {
  border: 0;
  border-radius: 0;
}

.player:fullscreen .stage::before {
  height: auto;
  aspect-ratio: auto;
}

@media screen and (min-width: 960px) {
  .section {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  }

  /* The player sets the row's height, and the clip list scrolls within it. */
  .side {
    grid-template-rows: auto minmax(0, 1fr);
    contain: size;
  }
}

@media print {
  .section {
    grid-template-columns: 3fr 2fr;
    gap: 12px;
    break-inside: avoid;
  }

  .player {
    background: none;
  }
}
