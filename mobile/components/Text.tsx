import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, useTheme, type Tone } from '../styles';

/** A tone, the ordinary text colour, or the colour for text on a filled tone. */
export type Ink = Tone | 'text' | 'onFill';

/** How far the phone's text size may enlarge words. Bars that never scroll away would otherwise fill the screen. */
export const TEXT_GROWTH = { content: 2, bar: 1.3 } as const;
export const TextGrowth = createContext<number>(TEXT_GROWTH.content);

/** Large type grows less, as it does in the phones' own apps. */
const VARIANT_GROWTH: Partial<Record<keyof typeof typeScale, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.6,
};

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Ink;
  /** Digits of equal width, for time and money. */
  tabular?: boolean;
  centred?: boolean;
  /** Takes the spare width of its row, and wraps. */
  grow?: boolean;
}

export function Text({ variant = 'body', tone = 'text', tabular, centred, grow, style, ...rest }: Props) {
  const { colours } = useTheme();
  const growth = use(TextGrowth);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(growth, VARIANT_GROWTH[variant] ?? growth)}
      {...rest}
      style={[
        variants[variant],
        { color: colours[tone] },
        tabular && styles.tabular,
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
