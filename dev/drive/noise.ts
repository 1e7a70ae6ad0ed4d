/** A repeatable pseudo-random number in [0, 1) for each `index` of each `channel`. */
export function getNoise(index: number, channel: number): number {
  const value = Math.sin(index * 127.1 + channel * 311.7) * 43_758.5453;
  return value - Math.floor(value);
}
