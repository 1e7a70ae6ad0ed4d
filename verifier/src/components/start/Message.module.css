.message {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 24px;
  max-width: 640px;
  margin: clamp(16px, 6vw, 72px) auto 0;
}

.text {
  display: grid;
  gap: 8px;
  text-align: center;
  text-wrap: balance;
}

.text h1 {
  font-size: clamp(1.375rem, 4vw, 2.25rem);
  line-height: 1.25;
}

.text p {
  color: var(--secondary-text);
}
