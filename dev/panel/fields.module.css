.section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 14px 14px;
  break-inside: avoid;
  border: 1px solid #1e2038;
  border-radius: 12px;
  background: #111320;
}

.section h2 {
  margin: 0;
  color: #94a3b8;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.section p {
  margin: 0;
}

.row {
  display: grid;
  grid-template-columns: 84px minmax(0, 1fr);
  align-items: center;
  gap: 8px;
}

.options {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
}

.section button,
.section select,
.section ::file-selector-button {
  min-height: 28px;
  padding: 0 9px;
  border: 0;
  border-radius: 7px;
  background: #23263b;
  color: #e2e8f0;
  font: inherit;
  cursor: pointer;
}

.section button:hover {
  background: #30344f;
}

.section button:active,
.section button[aria-pressed='true'] {
  background: #4f46e5;
  color: #fff;
}

.section input {
  min-width: 0;
  color: #94a3b8;
  font: inherit;
}

.error {
  flex-basis: 100%;
  color: #f87171;
}
