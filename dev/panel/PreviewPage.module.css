.page {
  display: flex;
  flex: 1;
  min-width: 0;
  background: #23253a;
  color: #e2e8f0;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.stage {
  display: grid;
  flex: 1;
  place-items: safe center;
  padding: 16px;
  overflow: auto;
}

.panel {
  box-sizing: border-box;
  flex: 0 0 clamp(340px, 100vw - 920px, 720px);
  padding: 20px;
  overflow-y: auto;
  border-left: 1px solid #2f3250;
  background: #0a0b14;
}

.panel h1 {
  margin: 0;
  font-size: 18px;
}
