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
