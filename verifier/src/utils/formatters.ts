import type { TimeRange } from '../../../src/evidence';
import { formatClockTime, formatUtcOffset } from '../../../src/telemetry';

/** A unit is used from two of it upwards, so that rounding stays small. */
const DURATION_UNITS = [
  { unit: 'day', unitMs: 86_400_000 },
  { unit: 'hour', unitMs: 3_600_000 },
  { unit: 'minute', unitMs: 60_000 },
];
const SECOND = { unit: 'second', unitMs: 1000 };

const NO_BREAK_SPACE = '\u00a0';

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(locale: string) {
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const getDurationUnit = (durationMs: number) =>
    DURATION_UNITS.find(({ unitMs }) => durationMs >= 2 * unitMs) ?? SECOND;
  const formatUnit = (value: number, unit: string, unitDisplay: 'long' | 'short') =>
    value
      .toLocaleString(locale, { style: 'unit', unit, unitDisplay, maximumFractionDigits: 1 })
      .replaceAll(' ', NO_BREAK_SPACE);
  const formatDate = (timeMs: number, offsetMinutes = 0) =>
    dateFormat.format(timeMs + offsetMinutes * 60_000);
  const formatDateTime = (timeMs: number, offsetMinutes: number) =>
    `${formatDate(timeMs, offsetMinutes)} ${formatClockTime(timeMs, offsetMinutes)}`;

  return {
    formatDate,
    formatUnit,
    formatNumber: (value: number) => numberFormat.format(value),
    formatUtcTime: (timeMs: number) => `${formatDateTime(timeMs, 0)} UTC`,

    formatRange({ startMs, endMs }: TimeRange, offsetMinutes = 0): string {
      const isSameDay = formatDate(startMs, offsetMinutes) === formatDate(endMs, offsetMinutes);
      const end = (isSameDay ? formatClockTime : formatDateTime)(endMs, offsetMinutes);
      const zone = offsetMinutes === 0 ? 'UTC' : formatUtcOffset(offsetMinutes);
      return `${formatDateTime(startMs, offsetMinutes)} – ${end} ${zone}`;
    },

    formatClockRange: ({ startMs, endMs }: TimeRange, offsetMinutes: number) =>
      `${formatClockTime(startMs, offsetMinutes)} – ${formatClockTime(endMs, offsetMinutes)} ${formatUtcOffset(offsetMinutes)}`,

    formatDuration(durationMs: number): string {
      const { unit, unitMs } = getDurationUnit(durationMs);
      return formatUnit(durationMs / unitMs, unit, 'long');
    },

    /** Rounded up, for "within 3 seconds". */
    formatDurationBound(durationMs: number): string {
      const { unit, unitMs } = getDurationUnit(durationMs);
      return formatUnit(Math.max(1, Math.ceil(durationMs / unitMs)), unit, 'long');
    },
  };
}
