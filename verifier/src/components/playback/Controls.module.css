.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 0;
  padding: 4px 8px 12px;
}

.group {
  display: flex;
  gap: 1px;
}

.group:first-child {
  margin-right: auto;
}

.controls > button {
  margin: 0 8px;
}

@media (max-width: 599px) {
  .controls > button {
    flex: 1 0 80%;
  }
}
