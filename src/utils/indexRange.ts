interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

/** Both ends are included. */
export function containsIndex({ firstIndex, lastIndex }: IndexRange, index: number): boolean {
  return firstIndex <= index && index <= lastIndex;
}
