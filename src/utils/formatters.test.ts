import { describe, expect, it } from 'vitest';

import { createI18n } from '../i18n';
import { createFormatters } from './formatters';

const MB = 1024 ** 2;

/** At 09:00 on 10 January 2027 in Seoul. */
function createTestFormatters(locale = 'en', units = 'metric') {
  const clock = {
    getWallClockMs: () => Date.parse('2027-01-10T00:00:00Z'),
    getUtcOffsetMinutes: () => 540,
  };
  return createFormatters({ locale, units, clock, t: createI18n(locale).t });
}

describe('formatDayAndTime', () => {
  it.each([
    ['en', '2027-01-09T15:00:00Z', 'Today, 00:00'],
    ['en', '2027-01-09T14:59:00Z', 'Yesterday, 23:59'],
    ['en', '2027-01-02T08:30:00Z', 'Sat, Jan 2, 17:30'],
    ['en', '2026-12-24T08:30:00Z', 'Dec 24, 2026, 17:30'],
    ['ko', '2027-01-02T08:30:00Z', '1월 2일 (토) 17:30'],
    ['ja', '2027-01-02T08:30:00Z', '1月2日(土) 17:30'],
    ['es', '2026-12-24T08:30:00Z', '24 dic 2026, 17:30'],
  ])('in %s formats %s as %s', (locale, time, expected) => {
    expect(createTestFormatters(locale).formatDayAndTime(time)).toBe(expected);
  });
});

it("formats a time at the trip's UTC offset instead of the phone's", () => {
  expect(createTestFormatters().formatTime('2027-01-09T12:00:30Z', -210)).toBe('08:30:30');
});

it.each([
  [-500, '0:00'],
  [30_900, '0:30'],
  [768_000, '12:48'],
  [90_123_000, '25:02:03'],
])('formats %i ms as the timer %s', (durationMs, expected) => {
  expect(createTestFormatters().formatTimer(durationMs)).toBe(expected);
});

it.each([
  [45_000, '45 s'],
  [59_600, '1 min'],
  [3_590_000, '1 h'],
  [5_400_000, '1 h 30 min'],
])('formats %i ms as the duration %s', (durationMs, expected) => {
  expect(createTestFormatters().formatDuration(durationMs)).toBe(expected);
});

it.each([
  [0, '0\u00a0MB'],
  [100, '0.1\u00a0MB'],
  [22.4 * MB, '22\u00a0MB'],
  [4096 * MB, '4\u00a0GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(createTestFormatters().formatBytes(sizeBytes)).toBe(expected);
});

it('uses a decimal comma in Spanish', () => {
  expect(createTestFormatters('es').formatGForce(2.5)).toBe('2,5\u00a0g');
});

it('formats a distance in miles for imperial units', () => {
  expect(createTestFormatters('en', 'imperial').formatDistance(9400)).toBe('5.8\u00a0mi');
});
