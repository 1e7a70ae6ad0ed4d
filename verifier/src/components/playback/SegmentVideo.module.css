.video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* Delayed, so that it does not flash between two clips. */
.loading {
  grid-area: 1 / 1;
  place-self: center;
  font-size: 0.875rem;
  animation: appear 200ms 500ms backwards;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}
