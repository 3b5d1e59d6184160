import Ionicons from '@expo/vector-icons/Ionicons';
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
export function Icon({ name, size = 20, tone = 'text', colour }: Props) {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? colours[tone]} />;
}
