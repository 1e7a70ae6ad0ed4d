export type ColorScheme = 'dark' | 'light';

const darkColors = {
  background: '#0a0b14',
  surface: '#111320',
  surfaceRaised: '#1a1d2e',
  outline: '#1e2038',
  /** Borders and tracks that identify a control. */
  outlineStrong: '#3a3f5c',
  text: '#e2e8f0',
  secondaryText: '#94a3b8',
  /** A fill under `onPrimary` text. */
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primaryText: '#818cf8',
  primaryTint: 'rgba(99, 102, 241, 0.15)',
  /** Bars, sliders and strips. */
  indicator: '#6366f1',
  success: '#10b981',
  successTint: 'rgba(16, 185, 129, 0.14)',
  warning: '#fbbf24',
  warningTint: 'rgba(251, 191, 36, 0.15)',
  error: '#f87171',
  errorTint: 'rgba(248, 113, 113, 0.14)',
  /** A fill under `onPrimary` text, for destructive buttons. */
  destructive: '#dc2626',
  neutralTint: 'rgba(148, 163, 184, 0.14)',
  pressed: 'rgba(148, 163, 184, 0.1)',
  scrim: 'rgba(2, 3, 8, 0.72)',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

// Status tints are opaque here, so that their text keeps a 4.5:1 contrast on every surface.
const lightColors: ThemeColors = {
  background: '#ffffff',
  surface: '#f8f8fd',
  surfaceRaised: '#f0f0f8',
  outline: '#e5e7eb',
  outlineStrong: '#c2c6d4',
  text: '#1a1b2e',
  secondaryText: '#4b5563',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primaryText: '#4f46e5',
  primaryTint: 'rgba(99, 102, 241, 0.12)',
  indicator: '#6366f1',
  success: '#047857',
  successTint: '#dff1ea',
  warning: '#92400e',
  warningTint: '#fbeed5',
  error: '#b91c1c',
  errorTint: '#fbe5e5',
  destructive: '#b91c1c',
  neutralTint: '#e6e8ef',
  pressed: 'rgba(26, 27, 46, 0.06)',
  scrim: 'rgba(10, 11, 20, 0.45)',
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  dark: darkColors,
  light: lightColors,
};

/** For content drawn over the camera or a video, in either scheme. */
export const videoColors = {
  background: '#000000',
  text: '#ffffff',
  secondaryText: '#cbd5e1',
  panel: 'rgba(10, 11, 20, 0.78)',
  gradientStart: 'rgba(10, 11, 20, 0)',
  gradientEnd: 'rgba(10, 11, 20, 0.88)',
  track: 'rgba(255, 255, 255, 0.28)',
  record: '#ef4444',
  protect: '#fbbf24',
  onProtect: '#1a1b2e',
};

/** Fixed by Google's sign-in branding guidelines. */
export const googleColors = {
  fill: '#ffffff',
  stroke: '#747775',
  text: '#1f1f1f',
  red: '#ea4335',
  blue: '#4285f4',
  yellow: '#fbbc05',
  green: '#34a853',
};

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

export const toneColorNames: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'secondaryText', background: 'neutralTint' },
};
