export type EvidenceErrorCode =
  | 'invalid_json'
  | 'invalid_field'
  | 'unsupported_format'
  | 'no_segments'
  | 'multiple_trips'
  | 'too_many_segments'
  | 'manifest_too_large'
  | 'video_too_large'
  | 'too_many_files'
  | 'manifest_not_found'
  | 'multiple_manifests'
  | 'invalid_archive'
  | 'archive_too_large'
  | 'unreadable_file'
  | 'invalid_keys';

/** Input that cannot be checked at all. It says nothing about whether footage was modified. */
export class EvidenceError extends Error {
  readonly code: EvidenceErrorCode;

  constructor(code: EvidenceErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'EvidenceError';
    this.code = code;
  }
}
