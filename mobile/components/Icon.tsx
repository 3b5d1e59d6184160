import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../styles';
import type { Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** For icons over a camera or a picture, where the theme does not apply. */
  colour?: string;
}

/** Hidden from screen readers: the word beside it, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text', colour }: Props) {
  const { colours } = useTheme();
  // The font is loaded at start-up. The library's own component asks again for each icon, and is three deep.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colour ?? colours[tone] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
