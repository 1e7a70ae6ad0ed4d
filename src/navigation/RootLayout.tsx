import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useAppGate } from '../hooks/useAppGate';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../hooks/useTheme';
import { ErrorScreen } from '../screens/ErrorScreen';

export function RootLayout() {
  const { canOpenTabs, canOpenOnboarding, canSignIn } = useAppGate();
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isRecordShown = usePathname() === '/' && canOpenTabs;
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  // When a guard closes, the router opens the first screen that is still allowed, so order matters.
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={isRecordShown || colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        // A boundary for each screen leaves Record, and the camera in it, mounted after an error.
        unstable_screenErrorBoundary={ErrorScreen}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Protected guard={canOpenTabs}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="announcements" />
          {/* From iOS 26 a drag anywhere goes back, also one on the scrubber or the map. */}
          <Stack.Screen name="playback/[segmentId]" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="verify" />
          <Stack.Screen name="export" />
          <Stack.Screen name="shares" />
          <Stack.Screen name="backup-storage" />
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={canOpenOnboarding}>
          <Stack.Screen name="permissions" />
        </Stack.Protected>
        <Stack.Protected guard={canSignIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="reset-password" />
          <Stack.Screen name="reset-code" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
