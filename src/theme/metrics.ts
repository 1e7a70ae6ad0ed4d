/** `ms` is the half step between `sm` and `md`, used inside rows and between cards. */
export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { xs: 4, sm: 8, md: 12, lg: 16, full: 9999 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const TRANSITION_DURATION_MS = 180;
