import type { components } from './schema.gen';

export type Problem = components['schemas']['Problem'];
export type ProblemCode = Problem['code'];

/** The failures of account, backup, export and share operations that screens translate. */
export type ErrorCode =
  | 'network_unavailable'
  | 'server_unavailable'
  | 'session_expired'
  | 'rate_limited'
  | 'invalid_credentials'
  | 'invalid_email'
  | 'invalid_reset_code'
  | 'email_already_registered'
  | 'google_cancelled'
  | 'google_sign_in_unavailable'
  | 'quota_exceeded'
  /** The backup has no video for the segment. */
  | 'not_in_backup'
  /** The server accepts no second upload of a segment that was deleted from the backup. */
  | 'removed_from_backup'
  /** The downloaded video does not match its sealed hash. */
  | 'backup_damaged'
  /** The phone has too little free space. */
  | 'storage_full'
  /** A share's range has videos that are still to be uploaded. */
  | 'not_backed_up'
  /** No segment of the range has a video. */
  | 'no_video'
  /** The range has more segments than one manifest may hold. */
  | 'range_too_long'
  /** The server holds a different history of the chain, so it cannot serve these segments. */
  | 'chain_fork'
  | 'cancelled'
  | 'unexpected';

export class ServiceError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ServiceError';
  }
}

const ERROR_CODE_BY_PROBLEM_CODE: Partial<Record<ProblemCode, ErrorCode>> = {
  unauthorized: 'session_expired',
  rate_limited: 'rate_limited',
  invalid_credentials: 'invalid_credentials',
  invalid_reset_code: 'invalid_reset_code',
  email_already_registered: 'email_already_registered',
  google_sign_in_unavailable: 'google_sign_in_unavailable',
  quota_exceeded: 'quota_exceeded',
  segment_deleted: 'not_in_backup',
  chain_fork: 'chain_fork',
  share_links_missing: 'not_backed_up',
  share_metadata_missing: 'not_backed_up',
  share_uploads_pending: 'not_backed_up',
  share_has_no_video: 'no_video',
  request_timeout: 'network_unavailable',
};

function mapProblem({ code, field, status }: Problem): ErrorCode {
  if (code === 'invalid_request' && field === 'email') return 'invalid_email';
  return ERROR_CODE_BY_PROBLEM_CODE[code] ?? (status >= 500 ? 'server_unavailable' : 'unexpected');
}

/** A refusal by the Roadseal server itself, as opposed to a proxy or a captive portal. */
export class ApiError extends ServiceError {
  constructor(readonly problem: Problem) {
    super(mapProblem(problem), `${problem.status} ${problem.code}: ${problem.detail}`);
    this.name = 'ApiError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ServiceError ? error.code : 'unexpected';
}

export function isProblem(error: unknown, ...codes: ProblemCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.problem.code);
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ServiceError('cancelled', 'the operation was cancelled');
}
