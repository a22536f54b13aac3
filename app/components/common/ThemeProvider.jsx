import { useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from '../../hooks/useTheme';

export default function ThemeProvider({ mode = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;
  return <ThemeContext value={scheme === 'dark' ? THEMES.dark : THEMES.light}>{children}</ThemeContext>;
}
