.screen {
  position: relative;
  overflow: hidden;
  border-radius: 46px;
  background: #0a0b14;
  box-shadow:
    0 0 0 10px #050509,
    0 0 0 12px #4a4d68,
    0 24px 70px #0009;
  transform-origin: top left;
}

.screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
  color-scheme: normal;
}

.statusBar,
.cameraCutout,
.homeBar {
  position: absolute;
  pointer-events: none;
}

/* The difference blend keeps these visible on both light and dark screens. */
.statusBar {
  inset: 15px 34px auto;
  display: flex;
  justify-content: space-between;
  color: #fff;
  font-size: 14px;
  font-weight: 600;
  mix-blend-mode: difference;
}

.homeBar {
  bottom: 8px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: #ddd;
  mix-blend-mode: difference;
}

.cameraCutout {
  top: 14px;
  left: calc(50% - 11px);
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: radial-gradient(#1b2140 25%, #000 45%);
}

.screen[data-landscape='true'] .cameraCutout {
  top: calc(50% - 11px);
  left: 14px;
}
