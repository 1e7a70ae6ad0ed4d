import { useContext } from 'react';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarEdgeContext } from '../contexts/TabBarEdgeContext';

/** The safe-area insets that a screen must apply: the tab bar already covers its own edge. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const tabBarEdge = useContext(TabBarEdgeContext);
  return tabBarEdge ? { ...insets, [tabBarEdge]: 0 } : insets;
}
