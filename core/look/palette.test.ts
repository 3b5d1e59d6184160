import { expect, test } from 'vitest';
import { palettes, TONES } from './palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = [
  ['onPlate', 'plate'],
  ...['page', 'raised', 'card'].flatMap((ground) => ['text', ...TONES].map((ink) => [ink, ground])),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['onFill', tone],
  ]),
];

test.each(Object.entries(palettes))('all text in the %s palette meets WCAG AA', (_name, palette) => {
  expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
});
