export { useTheme } from '../contexts/theme';
export { useFills, useInks } from './paints';
export { themedStyles } from './themedStyles';
export * from './tokens';
