body {
  margin: 0;
  background: var(--line);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}

#scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
}

.pdfViewer {
  padding: 8px 0 96px;
}

.pdfViewer > img {
  display: block;
  margin: auto;
  background: white;
}

#message {
  position: absolute;
  inset: 40% 20px auto;
  text-align: center;
}

#tools:not([hidden]) {
  position: fixed;
  bottom: 28px;
  left: 50%;
  display: flex;
  align-items: center;
  transform: translateX(-50%);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 2px 8px var(--scrim);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

button {
  width: 56px;
  height: 48px;
  border: 0;
  background: none;
  color: var(--action);
  font-size: 26px;
  touch-action: manipulation;
}

button:active {
  opacity: 0.5;
}
