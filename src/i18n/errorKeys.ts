import { errors } from './locales/en/errors';

export type ErrorKey = keyof typeof errors;

function readCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

function isErrorKey(code: unknown): code is ErrorKey {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** The key in `errors` for a thrown value: its `code` when that has a translation. */
export function getErrorKey(error: unknown): ErrorKey {
  const code = readCode(error);
  return isErrorKey(code) ? code : 'unexpected';
}

export function isCancellation(error: unknown): boolean {
  return readCode(error) === 'cancelled' || (error instanceof Error && error.name === 'AbortError');
}
