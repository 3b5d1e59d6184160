import { createContext, use, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Theme } from '../styles/tokens';

export type ThemeChoice = 'system' | 'light' | 'dark';

const ThemeContext = createContext<Theme>(themes.light);
const ChoiceContext = createContext<{ choice: ThemeChoice; choose: (choice: ThemeChoice) => void }>({
  choice: 'system',
  choose: () => {},
});

interface Props {
  initial?: ThemeChoice;
  onChoose?: (choice: ThemeChoice) => void;
  children: ReactNode;
}

export function ThemeProvider({ initial = 'system', onChoose, children }: Props) {
  const [choice, setChoice] = useState(initial);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  function choose(next: ThemeChoice) {
    setChoice(next);
    onChoose?.(next);
  }
  return (
    <ChoiceContext value={{ choice, choose }}>
      <ThemeContext value={themes[choice === 'system' ? system : choice]}>{children}</ThemeContext>
    </ChoiceContext>
  );
}

export const useTheme = () => use(ThemeContext);
export const useThemeChoice = () => use(ChoiceContext);
