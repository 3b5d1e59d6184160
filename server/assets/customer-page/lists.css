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
