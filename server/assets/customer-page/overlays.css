.bar {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 10px max(10px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--line);
  background: var(--page);
}
.bar > div {
  flex: 1;
}
.bar .button {
  flex: 0 0 9em;
  white-space: nowrap;
}
.bar small {
  font-size: 0.75rem;
}
.bar.away {
  visibility: hidden;
}
dialog {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 12px;
  border: 0;
  background: #000;
}
dialog[open] {
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  gap: 12px;
}
dialog img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
