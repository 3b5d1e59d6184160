/*
 * React Native's defaults, but for `position: relative`, which has a browser paint each element as a layer.
 * `:where` has no weight, so a component's own style always wins.
 */
:where(.box, .words) {
  box-sizing: border-box;
  border: 0 solid;
}

:where(.box) {
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
}

:where(.words) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  unicode-bidi: plaintext;
}

:where(.words .words) {
  text-align: inherit;
  white-space: inherit;
  unicode-bidi: normal;
}

:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  max-width: 100%;
  overflow: clip;
  -webkit-box-orient: vertical;
}

:where(button.box) {
  align-items: stretch;
  margin: 0;
  padding: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

:where(button.box:disabled, button.box[aria-disabled='true']) {
  cursor: default;
}

/* As `pressedLook`. */
button.box:enabled:not([aria-disabled='true']):active {
  opacity: 0.65;
}
