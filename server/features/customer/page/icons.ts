import { html } from '@remix-run/html-template';

const RING = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18';

const outline = (path: string) =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}" /></svg>`;

export const icons = {
  urgent: outline('M12 3 2 20h20zM12 10v4M12 17v.1'),
  recommended: outline(`${RING}M12 8v5M12 16v.1`),
  ok: outline(`${RING}M8 12.5l3 3 5-6`),
  unchecked: outline(`${RING}M8 12h8`),
  tick: outline('M4 13l5 5L20 6'),
  cross: outline('M6 6l12 12M18 6 6 18'),
  chevron: outline('M5 9l7 7 7-7'),
  down: outline('M12 4v16M6 14l6 6 6-6'),
  phone: outline('M5 4h4l2 5-3 2a11 11 0 0 0 5 5l2-3 5 2v4a2 2 0 0 1-2 2A16 16 0 0 1 3 6a2 2 0 0 1 2-2'),
};
