import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from '../../hooks/useTheme';

export default function ThemeProvider({ mode = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;

  // A phone's own dialogs and pickers then follow the app's theme. Browsers have no such call.
  useEffect(() => {
    Appearance.setColorScheme?.(mode === 'system' ? 'unspecified' : mode);
  }, [mode]);

  return <ThemeContext value={scheme === 'dark' ? THEMES.dark : THEMES.light}>{children}</ThemeContext>;
}
