.report,
.pair {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

@media (min-width: 960px) {
  .pair {
    grid-template-columns: 1fr 1fr;
  }
}

@media print {
  .report {
    display: block;
  }

  .report > * {
    margin-bottom: 12px;
  }

  .pair {
    gap: 12px;
  }

  .pair > * {
    break-inside: avoid;
  }
}
