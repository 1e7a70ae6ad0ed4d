import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';

import type { Clock } from '../services/platform';
import { BYTES_PER_MB } from '../services/segments/loopCapacity';
import { convertDistance, formatSpeed, SPEED_UNIT_SYMBOLS } from '../telemetry/units';
import type { Locale, Units } from '../types/domain';

dayjs.extend(utc);

const BYTES_PER_GB = 1024 * BYTES_PER_MB;

/** Epoch milliseconds or an ISO 8601 string. */
type Timestamp = number | string;

interface FormatterOptions {
  locale: Locale;
  units: Units;
  t: TFunction;
  clock: Pick<Clock, 'getWallClockMs' | 'getUtcOffsetMinutes'>;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Time formatters take the UTC offset that a trip was recorded in; the default is the phone's. */
export function createFormatters({ locale, units, t, clock }: FormatterOptions) {
  // Creating an Intl.NumberFormat is slow on Hermes, and list rows format many numbers.
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const fixedDecimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function toLocalTime(time: Timestamp, utcOffsetMinutes = clock.getUtcOffsetMinutes()) {
    return dayjs.utc(time).add(utcOffsetMinutes, 'minute').locale(locale);
  }

  /** "Today", "Yesterday", "Sat, Jan 9", or with the year when it is not the current one. */
  function formatDay(time: Timestamp, utcOffsetMinutes?: number): string {
    const day = toLocalTime(time, utcOffsetMinutes);
    const today = toLocalTime(clock.getWallClockMs());
    if (day.isSame(today, 'day')) return t('format.today');
    if (day.isSame(today.subtract(1, 'day'), 'day')) return t('format.yesterday');
    return day.format(t(day.isSame(today, 'year') ? 'format.dayPattern' : 'format.datePattern'));
  }

  return {
    formatDay,

    /** "Jan 9, 2027" */
    formatDate: (time: Timestamp, utcOffsetMinutes?: number): string =>
      toLocalTime(time, utcOffsetMinutes).format(t('format.datePattern')),

    /** "17:42:30" */
    formatTime: (time: Timestamp, utcOffsetMinutes?: number): string =>
      toLocalTime(time, utcOffsetMinutes).format('HH:mm:ss'),

    /** "Yesterday, 17:42" */
    formatDayAndTime: (time: Timestamp, utcOffsetMinutes?: number): string =>
      t('format.dayAndTime', {
        day: formatDay(time, utcOffsetMinutes),
        time: toLocalTime(time, utcOffsetMinutes).format('HH:mm'),
      }),

    /** "0:30", "12:48", "1:02:03" */
    formatTimer(durationMs: number): string {
      const time = dayjs.utc(Math.max(0, durationMs));
      const hours = Math.floor(time.valueOf() / 3_600_000);
      return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
    },

    /** "45 s", "13 min", "1 h 30 min" */
    formatDuration(durationMs: number): string {
      const seconds = Math.round(durationMs / 1000);
      if (seconds < 60) return t('format.seconds', { seconds });
      const totalMinutes = Math.round(seconds / 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('format.minutes', { minutes });
      if (minutes === 0) return t('format.hours', { hours });
      return t('format.hoursAndMinutes', { hours, minutes });
    },

    /** "0.4 MB", "22 MB", "3.1 GB", in binary units like the loop cap. */
    formatBytes(sizeBytes: number): string {
      const sizeMb = sizeBytes / BYTES_PER_MB;
      if (sizeMb >= 1000) return `${decimalFormat.format(sizeBytes / BYTES_PER_GB)}\u00a0GB`;
      if (sizeMb >= 10 || sizeMb === 0) return `${integerFormat.format(sizeMb)}\u00a0MB`;
      return `${decimalFormat.format(Math.max(sizeMb, 0.1))}\u00a0MB`;
    },

    /** "9.4 km", "5.8 mi" */
    formatDistance: (distanceM: number): string =>
      `${decimalFormat.format(convertDistance(distanceM, units))}\u00a0${units === 'metric' ? 'km' : 'mi'}`,

    /** The number alone, to go beside `speedUnit`; a dash for an unknown speed. */
    formatSpeed: (speedMps: number | null): string => formatSpeed(speedMps, units),

    speedUnit: SPEED_UNIT_SYMBOLS[units],

    /** "2.5 g" */
    formatGForce: (accelerationG: number): string =>
      `${fixedDecimalFormat.format(accelerationG)}\u00a0g`,

    formatInteger: (value: number): string => integerFormat.format(value),
  };
}
