import { createContext, useContext } from 'react';
import { DARK, LIGHT } from '../constants';

const buildTheme = ({ colors, tones, shadows }, isDark) => ({
  colors,
  shadows,
  isDark,
  tone: (name) => tones[name] ?? tones.neutral,
});

export const THEMES = { light: buildTheme(LIGHT, false), dark: buildTheme(DARK, true) };

export const ThemeContext = createContext(THEMES.light);

// `tone(name)` gives `{tint, border, text}` for neutral, accent, success, warning, danger or info.
export default function useTheme() {
  return useContext(ThemeContext);
}
