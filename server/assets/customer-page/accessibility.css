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
