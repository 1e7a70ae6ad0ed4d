.progress {
  display: grid;
  gap: 8px;
  width: min(100%, 420px);
  color: var(--secondary-text);
  font-size: 0.875rem;
  text-align: center;
}

.progress progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-full);
  background: var(--primary-tint);
  appearance: none;
}

.progress progress::-webkit-progress-bar {
  background: none;
}

.progress progress::-webkit-progress-value {
  background: var(--primary-text);
}

.progress progress::-moz-progress-bar {
  background: var(--primary-text);
}
