import { createHash } from 'node:crypto';
import { html, type SafeHtml } from '@remix-run/html-template';
import { cssVariables, palettes, type Palette } from '@workshop/core/look/palette';
import { spacePlate } from '@workshop/core/vehicles/plate';
import { readAsset } from '../../../assets';
import { script } from './script';
import type { Letterhead } from './view';

const variables = (palette: Palette) => `:root{${cssVariables(palette)}}`;

const squeeze = (source: string) =>
  source
    .replace(/\/\*.*?\*\//gs, '')
    .replace(/\s+/g, ' ')
    .replace(/(?<=[{};:,]) | (?=\{)/g, '');

/** In the cascade's order. */
const STYLE_SHEETS = ['base', 'cards', 'choices', 'lists', 'forms', 'overlays', 'accessibility', 'print'];

const css = [
  variables(palettes.light),
  `@media screen and (prefers-color-scheme:dark){:root{color-scheme:dark}${variables(palettes.dark)}}`,
  ...STYLE_SHEETS.map((name) => squeeze(readAsset(`customer-page/${name}.css`))),
].join('');

const hashOf = (source: string) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The style and script are inline, so that one round trip gives a working page. */
export const contentPolicy = [
  "default-src 'none'",
  `style-src ${hashOf(css)}`,
  `script-src ${hashOf(script)}`,
  "img-src 'self' data:",
  "media-src 'self'",
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const head = [
  '<!doctype html><html lang="en-GB"><head><meta charset="utf-8">',
  '<meta name="viewport" content="width=device-width,initial-scale=1">',
  '<meta name="robots" content="noindex,nofollow"><link rel="icon" href="data:,">',
  `<style>${css}</style>`,
].join('');

/** How every report's page begins, which is most of its weight. */
export const liveHead = `${head}<script type="module">${script}</script>`;

interface Live {
  base: string;
  tag: string;
  revision: number;
}

/** The rest of a page. `live` tells the script what it shows, and where to ask for changes. */
export const afterHead = (title: string, body: SafeHtml, live?: Live): string =>
  [
    html`<title>${title}</title>`,
    '</head>',
    html`<body data-base="${live?.base}" data-tag="${live?.tag}" data-revision="${live?.revision}">
      ${body}
    </body>`,
    '</html>',
  ].join('');

/** A whole page, with no script. */
export const htmlDocument = (title: string, body: SafeHtml): string => head + afterHead(title, body);

export const LOGO_BOX = { width: 64, height: 40 };

export function masthead(dealership: Letterhead, registration?: string, logoUrl?: string): SafeHtml {
  return html`<header class="row">
    <p class="brand">
      ${logoUrl ? html`<img src="${logoUrl}" alt="" width="${LOGO_BOX.width}" height="${LOGO_BOX.height}" />` : null}${dealership.name}
    </p>
    ${registration ? html`<p class="plate">${spacePlate(registration)}</p>` : null}
  </header>`;
}

export const phoneLink = (phone: string): SafeHtml =>
  html`<a href="tel:${phone.replace(/\(0\)|[^\d+]/g, '')}">${phone}</a>`;

export const hidden = ([name, value]: [string, string | number]): SafeHtml =>
  html`<input type="hidden" autocomplete="off" name="${name}" value="${value}" />`;

/** Where the script says why a `data-send` form did not go. */
export const problem = html`<p class="problem" role="alert"></p>`;

/** `news` is what an open page announces when the notice turns up on it. */
export const notice = (tone: string, title: string, detail: SafeHtml | string, news?: string): SafeHtml =>
  html`<section class="notice ${tone}" data-news="${news}">
    <h2>${title}</h2>
    <p class="note">${detail}</p>
  </section>`;
