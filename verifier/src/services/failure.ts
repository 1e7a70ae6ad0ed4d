import { EvidenceError, type EvidenceErrorCode } from '../../../src/evidence';
import { getErrorMessage } from '../../input/inputFile';

export type AccessErrorCode =
  'share_not_found' | 'share_revoked' | 'share_expired' | 'server_unavailable' | 'insecure_context';

/** The evidence cannot be reached or hashed, whatever its content. */
export class AccessError extends Error {
  readonly code: AccessErrorCode;

  constructor(code: AccessErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AccessError';
    this.code = code;
  }
}

export type Failure =
  | { kind: 'access'; code: AccessErrorCode }
  | { kind: 'unreadable'; code: EvidenceErrorCode; detail: string };

export function describeFailure(error: unknown): Failure {
  if (error instanceof AccessError) return { kind: 'access', code: error.code };
  const code = error instanceof EvidenceError ? error.code : 'unreadable_file';
  return { kind: 'unreadable', code, detail: getErrorMessage(error) };
}
