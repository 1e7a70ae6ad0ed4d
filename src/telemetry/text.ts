import type { Position } from './samples';

const COORDINATE_DECIMALS = 5;

/** The date and clock time at a fixed UTC offset, whatever the time zone of this device. */
function getLocalParts(timeMs: number, utcOffsetMinutes: number): { date: string; time: string } {
  const [date = '', time = ''] = new Date(timeMs + utcOffsetMinutes * 60_000)
    .toISOString()
    .split(/[T.]/);
  return { date, time };
}

/** `+09:00` for 540. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const { time } = getLocalParts(0, Math.abs(utcOffsetMinutes));
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${time.slice(0, 5)}`;
}

/** `17:42:18` */
export function formatClockTime(timeMs: number, utcOffsetMinutes: number): string {
  return getLocalParts(timeMs, utcOffsetMinutes).time;
}

/** `2027-01-09 17:42:18 +09:00` */
export function formatOverlayTime(timeMs: number, utcOffsetMinutes: number): string {
  const { date, time } = getLocalParts(timeMs, utcOffsetMinutes);
  return `${date} ${time} ${formatUtcOffset(utcOffsetMinutes)}`;
}

function formatDegrees(degrees: number): string {
  // Rounding first turns `-0.00000` into `0.00000`.
  return Number(degrees.toFixed(COORDINATE_DECIMALS)).toFixed(COORDINATE_DECIMALS);
}

/** `37.56652, 126.97797` */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

/** `9f2c 41d7 … e08a` */
export function formatShortHash(hash: string): string {
  return `${hash.slice(0, 4)} ${hash.slice(4, 8)} … ${hash.slice(-4)}`;
}
