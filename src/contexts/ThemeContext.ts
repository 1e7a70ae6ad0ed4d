import { createContext } from 'react';

import type { ColorScheme } from '../theme';

/** A subtree overrides the driver's choice with `<ThemeContext value="dark">`. */
export const ThemeContext = createContext<ColorScheme>('dark');
