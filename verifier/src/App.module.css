.main {
  max-width: var(--page-width);
  margin: 0 auto;
  padding: var(--page-gutter) var(--page-gutter) 48px;
}

@media print {
  .main {
    padding: 0;
  }
}
