import { errors } from './locales/en/errors';

export type ErrorKey = keyof typeof errors;

function readCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** `code` itself when it has a translation in `errors`. */
export function toErrorKey(code: unknown): ErrorKey {
  return typeof code === 'string' && Object.hasOwn(errors, code)
    ? (code as ErrorKey)
    : 'unexpected';
}

export function getErrorKey(error: unknown): ErrorKey {
  return toErrorKey(readCode(error));
}

export function isCancellation(error: unknown): boolean {
  return readCode(error) === 'cancelled' || (error instanceof Error && error.name === 'AbortError');
}
