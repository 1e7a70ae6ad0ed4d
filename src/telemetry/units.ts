import type { Units } from '../types/domain';

const METERS_PER_UNIT: Record<Units, number> = { metric: 1000, imperial: 1609.344 };
const SECONDS_PER_HOUR = 3600;

export const SPEED_UNIT_SYMBOLS: Record<Units, string> = { metric: 'km/h', imperial: 'mph' };

/** Kilometres or miles. */
export function convertDistance(distanceM: number, units: Units): number {
  return distanceM / METERS_PER_UNIT[units];
}

/** Whole km/h or mph without the unit. An unknown speed is a dash, never 0. */
export function formatSpeed(speedMps: number | null, units: Units): string {
  if (speedMps === null) return '–';
  return String(Math.round(convertDistance(speedMps * SECONDS_PER_HOUR, units)));
}
