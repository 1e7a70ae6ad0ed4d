export const LOCALES = ['en', 'ko', 'ja', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

export type CameraFacing = 'front' | 'rear';
export type Units = 'metric' | 'imperial';
export type ProtectReason = 'impact' | 'manual';
export type VideoExtension = 'mp4' | 'mov';

export type Unsubscribe = () => void;

/** Progress of a long operation, in the unit that the operation documents. */
export interface Progress {
  completed: number;
  total: number;
}

export interface OperationOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}
