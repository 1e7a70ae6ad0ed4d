.segment {
  position: absolute;
  bottom: 0;
  min-width: 3px;
  height: 6px;
  border-radius: var(--radius-full);
  background: var(--tone);
}

/* Among thousands of clips, a bad one must not be painted over. */
.segment:not([data-tone='success']) {
  z-index: 1;
}

.impact {
  position: absolute;
  top: 0;
  bottom: 10px;
  border-left: 2px dashed var(--warning);
}
