import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/theme';
import type { Theme } from './tokens';

/** Makes a hook that returns the styles for the current theme. They are built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new Map<Theme, Styles>();
  const stylesFor = (theme: Theme) => {
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
