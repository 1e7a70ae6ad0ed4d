@media screen {
  .records[data-expanded='false'] {
    display: none;
  }
}
