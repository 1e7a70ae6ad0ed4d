import type { Controls } from './phone/controls';

export interface PreviewConfig {
  serverUrl: string;
  issuerUrl: string;
  /** Whether the server has `TEST_LOGIN`, for which a new phone records the sample trips. */
  hasTestLogin: boolean;
  initialControls?: Partial<Controls>;
}

declare global {
  interface Window {
    /** Set by browser tests before the page loads, to use their own server. */
    previewConfig?: PreviewConfig;
  }
}

export function getPreviewConfig(): PreviewConfig {
  if (window.previewConfig) return window.previewConfig;
  const serverUrl = process.env.EXPO_PUBLIC_PREVIEW_SERVER_URL;
  const issuerUrl = process.env.EXPO_PUBLIC_PREVIEW_ISSUER_URL;
  if (!serverUrl || !issuerUrl) {
    throw new Error('EXPO_PUBLIC_PREVIEW_SERVER_URL or _ISSUER_URL is not set: use `npm run dev`');
  }
  return { serverUrl, issuerUrl, hasTestLogin: true };
}
