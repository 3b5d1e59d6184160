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
header {
  padding-block: 12px;
  border-bottom: 1px solid var(--line);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--action);
  font-size: 1.125rem;
  font-weight: 700;
}
.brand img {
  flex: none;
  object-fit: contain;
  border-radius: 6px;
  background: #fff;
}
.plate {
  padding: 2px 8px;
  border-radius: 5px;
  background: var(--plate);
  color: var(--onPlate);
  font-weight: 700;
  letter-spacing: 0.04em;
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 3px 10px;
  border-radius: 1em;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
}
.card,
.notice {
  display: grid;
  grid-template-columns: 100%;
  gap: 10px;
  padding: min(16px, 4vw);
  border: 1px solid var(--line);
  border-radius: 12px;
}
.card {
  background: var(--card);
  box-shadow: 0 2px 8px var(--shadow);
  break-inside: avoid;
}
.finding {
  border-left: 6px solid var(--tone);
}
.notice {
  gap: 4px;
  border-color: var(--tone);
  background: var(--tint);
}
.notice h2 {
  color: var(--tone);
}
.changed {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--actionTint);
  font-size: 0.875rem;
  font-weight: 600;
}
#news {
  position: fixed;
  inset: 8px 0 auto;
  z-index: 1;
}
#news > div {
  gap: 10px;
  max-height: 60vh;
  overflow: auto;
  background: var(--card);
  box-shadow: 0 4px 24px #0006;
  font-weight: 600;
}
#news .button {
  min-height: 44px;
}
.note {
  white-space: pre-line;
}
video {
  width: 100%;
  aspect-ratio: 16/9;
  border-radius: 12px;
  background: #1f2937;
}
.photos img {
  display: block;
  object-fit: cover;
  border-radius: 8px;
  background: var(--line);
}
.gauge {
  display: block;
  width: 100%;
  height: 22px;
  margin-bottom: 2px;
  overflow: visible;
}
.gauge line {
  stroke: var(--text);
  stroke-width: 4;
  stroke-linecap: round;
}
.button {
  display: flex;
  flex: 1 1 7.5em;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 8px 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--quietTint);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}
.button:active,
.button:disabled {
  opacity: 0.7;
}
.filled,
[aria-pressed='true'] {
  border-color: var(--tone);
  background: var(--tone);
  color: var(--onFill);
}
.decide,
.part,
fieldset {
  display: grid;
  grid-template-columns: 100%;
  gap: 8px;
}
fieldset {
  padding: 0;
  border: 0;
}
legend {
  padding: 0 0 6px;
  color: var(--quiet);
  font-size: 0.875rem;
}
h3 {
  font-size: 1rem;
}
.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 8px 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  font-size: 1rem;
  cursor: pointer;
}
.option:has(:checked) {
  border-color: var(--ok);
  box-shadow: inset 0 0 0 1px var(--ok);
  background: var(--okTint);
}
.option input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  accent-color: var(--ok);
}
.option .row {
  flex: 1;
}
.option .row > :first-child {
  flex-basis: 6em;
}
.option small,
.amount small {
  font-weight: 400;
}
.row > .amount {
  text-align: right;
}
.each summary {
  padding-inline: 0;
  color: var(--action);
}
.each summary > :first-child {
  color: inherit;
}
.each .part {
  padding-block: 12px;
  border-top: 1px solid var(--line);
}
.decide {
  scroll-margin-top: 30vh;
}
.risk {
  flex-basis: 100%;
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--urgentTint);
  font-size: 0.875rem;
  font-weight: 600;
}
.declined .wrap {
  gap: 10px;
}
/* Tyres that are all declined share one warning. */
.decide:has(> .declined:not([hidden])) ~ .each .declined {
  display: none;
}
#all-urgent button {
  white-space: normal;
}
#all-urgent [aria-pressed='false'] {
  border-color: var(--ok);
  background: var(--okTint);
}
.unseen {
  position: fixed;
  left: -100vw;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
/* Both captions share one cell, so that a choice moves nothing. */
.choices button {
  display: grid;
  justify-content: stretch;
  padding-inline: 4px;
  white-space: nowrap;
}
.choices span {
  display: flex;
  grid-area: 1/1;
  align-items: center;
  justify-content: center;
  gap: 8px;
}
[aria-pressed='true'] > :first-child,
[aria-pressed='false'] > :last-child {
  visibility: hidden;
}
details.card {
  display: block;
  padding: 0;
}
summary {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 52px;
  padding: 8px 16px;
  font-weight: 600;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary > :first-child {
  color: var(--tone);
}
summary > :last-child {
  margin-left: auto;
}
[open] summary > :last-child {
  rotate: 180deg;
}
details ul {
  padding: 0 16px 12px;
}
.list li {
  padding-block: 5px;
}
.list .row > span:last-of-type {
  flex: 0 1 6.5em;
  text-align: right;
}
.total {
  padding-top: 10px;
  border-top: 1px solid var(--line);
}
.total .amount {
  flex: 1 1 5em;
  text-align: right;
}
label {
  font-size: 0.875rem;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 8px 12px;
  border: 1px solid var(--quiet);
  border-radius: 8px;
  background: var(--page);
  color: inherit;
  font: inherit;
}
.ask:not([open]) {
  margin-block: -4px -8px;
}
.ask summary {
  gap: 8px;
  min-height: 44px;
  padding: 0;
  color: var(--action);
}
.ask summary > .icon {
  margin: 0;
}
.ask label > * {
  display: block;
  margin-top: 4px;
  font-size: 1rem;
  font-weight: 400;
}
textarea {
  height: 6em;
  resize: vertical;
}
.said {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--tint);
}
.said small {
  color: var(--tone);
  font-size: 0.75rem;
}
.problem {
  color: var(--urgent);
  font-weight: 600;
}
.problem:empty,
.quiet:empty {
  display: none;
}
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
.paper {
  display: none;
}
/* With large text or little height, the bar would cover what it is there to help with. */
@container (max-width: 18em) {
  .bar {
    display: none;
  }
}
@media (max-height: 26em) {
  .bar {
    display: none;
  }
}
@media (prefers-reduced-motion: no-preference) {
  html:focus-within {
    scroll-behavior: smooth;
  }
}
@media (forced-colors: active) {
  [aria-pressed='true'] {
    border-width: 4px;
  }
}
@page {
  margin: 16mm;
}
@media print {
  html {
    font-size: 10.5pt;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body > * {
    padding-inline: 0;
  }
  main {
    display: block;
  }
  main > * {
    margin-bottom: 10px;
  }
  h2 {
    break-after: avoid;
  }
  .card {
    box-shadow: none;
  }
  .button,
  .bar,
  #news,
  video,
  details.card,
  .screen {
    display: none;
  }
  .paper {
    display: grid;
  }
}
