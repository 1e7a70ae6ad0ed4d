.start {
  display: grid;
  gap: 24px;
  max-width: 920px;
  margin: clamp(8px, 3vw, 32px) auto 0;
}

.start p:where(.introduction *, .checks *, .limits) {
  color: var(--secondary-text);
}

.introduction {
  display: grid;
  gap: 12px;
  margin-bottom: 8px;
  text-align: center;
  text-wrap: balance;
}

.introduction h1 {
  font-size: clamp(1.625rem, 5vw, 3rem);
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.introduction em {
  display: block;
  color: var(--primary-text);
  font-style: normal;
}

.introduction p {
  font-size: clamp(1rem, 2vw, 1.125rem);
}

.checks {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 16px;
  font-size: 0.875rem;
}

.checks li {
  display: flex;
  align-items: flex-start;
  gap: 12px;
  padding: 16px;
  border: var(--border);
  border-radius: var(--radius-large);
}

.checks h2 {
  font-size: 1rem;
}

.limits {
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}
