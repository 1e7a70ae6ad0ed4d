.login {
  margin: 2px 0 16px;
  color: #94a3b8;
}

.login code {
  color: #e2e8f0;
  user-select: all;
}

.sections {
  columns: 300px;
  column-gap: 12px;
}

.notification {
  display: grid;
  gap: 2px;
  padding: 10px 12px;
  border-radius: 12px;
  background: #1a1d2e;
}

.notification div {
  display: flex;
  gap: 4px;
  margin-top: 6px;
}
