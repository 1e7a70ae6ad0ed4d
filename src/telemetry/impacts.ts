/** Of impacts with the same `peakG`, returns the first. */
export function findStrongestImpact<Impact extends { peakG: number }>(
  impacts: readonly Impact[],
): Impact | undefined {
  return [...impacts].sort((left, right) => right.peakG - left.peakG)[0];
}
