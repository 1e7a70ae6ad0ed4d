import canonicalize from 'canonicalize';

/** RFC 8785 canonical JSON. */
export function formatCanonicalJson(value: object): string {
  // `canonicalize` returns undefined only for undefined, functions and symbols.
  return canonicalize(value) as string;
}
