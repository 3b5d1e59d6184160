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
