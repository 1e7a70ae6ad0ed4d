import { useContext } from 'react';

import { ThemeContext } from '../contexts/ThemeContext';
import { colorsByScheme } from '../theme';

export function useTheme() {
  const colorScheme = useContext(ThemeContext);
  return { colorScheme, colors: colorsByScheme[colorScheme] };
}
