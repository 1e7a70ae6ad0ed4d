/*
 * A desktop browser reports no safe-area insets and offers a page no way to set them.
 * react-native-safe-area-context reads them from the padding of a probe element, so pad that.
 */
div[style*='safe-area-inset-top'] {
  padding: 47px 0 24px !important;
}

@media (orientation: landscape) {
  div[style*='safe-area-inset-top'] {
    padding: 0 47px 21px !important;
  }
}

/* A phone draws no scrollbar track. */
* {
  scrollbar-width: none;
}
