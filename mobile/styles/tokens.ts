import { palettes, type Palette } from '@workshop/core/look/palette';
import type { TextStyle } from 'react-native';

export type { Tone } from '@workshop/core/look/palette';

export interface Theme {
  dark: boolean;
  colours: Palette;
}

export const themes = {
  light: { dark: false, colours: palettes.light },
  dark: { dark: true, colours: palettes.dark },
} satisfies Record<string, Theme>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 12, sheet: 20, pill: 999 } as const;

/** The smallest thing that a gloved thumb can hit. */
export const TOUCH_TARGET = 48;

/** How wide content grows in a desktop window. */
export const maxWidth = { form: 440, page: 760, wide: 1280, board: 2400 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, fontVariant: ['tabular-nums'] },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const pressedLook = { opacity: 0.65 } as const;
