import { TONES, type Palette } from '@workshop/core/look/palette';
import { themedStyles } from './themedStyles';

// A style that is made ahead is resolved once, where an inline one is resolved at every render.

const paints = <Name extends keyof Palette>(names: Name[], property: 'color' | 'backgroundColor') =>
  themedStyles(
    ({ colours }) =>
      Object.fromEntries(names.map((name) => [name, { [property]: colours[name] }])) as Record<Name, object>,
  );

export const useInks = paints([...TONES, 'text', 'onFill'], 'color');
export const useFills = paints(
  [...TONES, ...TONES.map((tone) => `${tone}Tint` as const), 'line', 'scrim'],
  'backgroundColor',
);
