* {
  box-sizing: border-box;
  margin: 0;
}
html {
  scroll-padding: 1rem 0 7rem;
  -webkit-text-size-adjust: 100%;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 -apple-system,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
  container-type: inline-size;
  overflow-wrap: anywhere;
}
body > * {
  padding-inline: max(min(20px, 4.5vw), 50% - 19rem);
}
main {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  padding-block: 16px 24px;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
  line-height: 1.3;
}
a {
  color: var(--action);
}
small,
.quiet {
  color: var(--quiet);
  font-size: 0.875rem;
}
small {
  display: block;
}
ul {
  padding: 0;
  list-style: none;
}
:focus-visible {
  outline: 3px solid var(--action);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}
.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.urgent {
  --tone: var(--urgent);
  --tint: var(--urgentTint);
}
.recommended {
  --tone: var(--recommended);
  --tint: var(--recommendedTint);
}
.ok {
  --tone: var(--ok);
  --tint: var(--okTint);
}
.action {
  --tone: var(--action);
  --tint: var(--actionTint);
}
.neutral {
  --tone: var(--text);
  --tint: var(--quietTint);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.row > :first-child {
  flex: 1 1 8em;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.quiet b {
  color: var(--text);
}
[href^='tel:'] {
  display: inline-block;
}
.history li {
  break-inside: avoid;
}
.centred {
  text-align: center;
}
.amount {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
.large {
  font-size: 1.375rem;
}
