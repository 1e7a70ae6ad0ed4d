import { createContext } from 'react';

import type { Locale } from '../types/domain';

export const LocaleContext = createContext<Locale>('en');
