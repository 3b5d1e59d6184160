export { useTheme } from '../contexts/theme';
export { themedStyles } from './themedStyles';
export * from './tokens';
