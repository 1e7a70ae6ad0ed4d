import { Tabs } from 'expo-router/js-tabs';

import { TabBarEdgeContext } from '../contexts/TabBarEdgeContext';
import { ThemeContext } from '../contexts/ThemeContext';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useTheme } from '../hooks/useTheme';
import { TabBar } from './TabBar';

export function TabsLayout() {
  const { colorScheme } = useTheme();
  const tabBarEdge = useIsLandscape() ? 'left' : 'bottom';
  // Record is always dark, and so is the tab bar beside it.
  const getColorScheme = (routeName?: string) => (routeName === 'index' ? 'dark' : colorScheme);

  return (
    <TabBarEdgeContext value={tabBarEdge}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: tabBarEdge }}
        screenLayout={({ route, children }) => (
          <ThemeContext value={getColorScheme(route.name)}>{children}</ThemeContext>
        )}
        tabBar={(props) => (
          <ThemeContext value={getColorScheme(props.state.routes[props.state.index]?.name)}>
            <TabBar {...props} isRail={tabBarEdge === 'left'} />
          </ThemeContext>
        )}
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="clips" />
        <Tabs.Screen name="uploads" />
        <Tabs.Screen name="settings" />
      </Tabs>
    </TabBarEdgeContext>
  );
}
