import { reportError } from '../reportError';
import { getErrorCode, type ErrorCode } from './errors';

/** Normal on the road. Whatever met one of these runs again, or has shown it in its state. */
const ROUTINE_ERROR_CODES: readonly ErrorCode[] = [
  'network_unavailable',
  'server_unavailable',
  'session_expired',
  'rate_limited',
  'cancelled',
];

/** Logs a failure of background work that talks to the server, unless it is a routine one. */
export function reportFailure(operation: string, error: unknown): void {
  if (!ROUTINE_ERROR_CODES.includes(getErrorCode(error))) reportError(operation, error);
}
