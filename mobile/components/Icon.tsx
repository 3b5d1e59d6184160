import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useInks } from '../styles';
import { Words } from './primitives';
import type { Ink } from './Text';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** For icons over a camera or a picture, where the theme does not apply. */
  colour?: string;
}

/** Hidden from screen readers: the word beside it, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text', colour }: Props) {
  const inks = useInks();
  // The font is loaded at start-up. The library's own component asks again for each icon, and is three deep.
  return (
    <Words
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        (sizes[size] ??= StyleSheet.create({ size: { fontSize: size } }).size),
        colour ? { color: colour } : inks[tone],
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Words>
  );
});

const sizes: Record<number, TextStyle> = {};
const styles = StyleSheet.create({ glyph: { fontFamily: 'ionicons', userSelect: 'none' } });
