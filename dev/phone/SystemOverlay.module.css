.cover {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding: 32px;
  background: linear-gradient(160deg, #0f3b4c, #1b1f4b 55%, #3b1d4a);
  color: #fff;
  font:
    15px/1.5 system-ui,
    sans-serif;
  text-align: center;
}

.cover button {
  padding: 12px 24px;
  border: 0;
  border-radius: 24px;
  background: #4f46e5;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.dialog {
  box-sizing: border-box;
  width: min(320px, 100vw - 40px);
  padding: 24px;
  border: 0;
  border-radius: 28px;
  background: #f3f1f9;
  color: #1c1b20;
  font:
    14px/1.45 system-ui,
    sans-serif;
  text-align: center;
}

.dialog::backdrop {
  background: #0009;
}

.dialog form,
.dialog label {
  display: grid;
  gap: 6px;
}

.dialog h2 {
  margin: 0 0 10px;
  font-size: 18px;
  font-weight: 500;
}

.dialog p {
  margin: 0 0 10px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.dialog input {
  margin-bottom: 10px;
  padding: 12px;
  border: 1px solid #79767f;
  border-radius: 8px;
  font: inherit;
}

.dialog button {
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: #dcd9f5;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
