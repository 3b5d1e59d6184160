import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, useTheme, type Tone } from '../styles';

/** A tone, the ordinary text colour, or the colour for text on a filled tone. */
export type Ink = Tone | 'text' | 'onFill';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Ink;
  /** Digits of equal width, for time and money. */
  tabular?: boolean;
  centred?: boolean;
  /** Takes the spare width of its row, and wraps. */
  grow?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  tabular,
  centred,
  grow,
  style,
  ...rest
}: Props) {
  const { colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? 1.3 : 2}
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
});

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
