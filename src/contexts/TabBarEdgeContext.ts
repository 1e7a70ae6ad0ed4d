import { createContext } from 'react';

/** The window edge that the tab bar occupies; null outside the tabs. */
export const TabBarEdgeContext = createContext<'bottom' | 'left' | null>(null);
