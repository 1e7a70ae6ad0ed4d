import { describe, expect, it } from 'vitest';

import {
  convertCoordinates,
  convertLocales,
  convertNetworkState,
  convertPermission,
  requirePreciseLocation,
} from './conversions';

describe('convertNetworkState', () => {
  it.each([
    ['wifi', false, 'wifi'],
    ['wifi', true, 'cellular'],
    ['cellular', false, 'cellular'],
    ['vpn', true, 'cellular'],
    ['ethernet', false, 'wifi'],
  ])('treats %s with metered=%s as %s', (type, isConnectionExpensive, expected) => {
    const state = { type, isConnected: true, details: { isConnectionExpensive } };

    expect(convertNetworkState(state)).toBe(expected);
  });

  it('treats an unknown state as no network', () => {
    expect(convertNetworkState({ type: 'unknown', isConnected: null, details: null })).toBe('none');
  });
});

describe('convertCoordinates', () => {
  it('maps negative speed and accuracy to null', () => {
    expect(convertCoordinates({ latitude: 1, longitude: 2, speed: -1, accuracy: -1 })).toEqual({
      lat: 1,
      lon: 2,
      speedMps: null,
      accuracyM: null,
    });
  });

  it('keeps the speed of a car that stands still', () => {
    expect(convertCoordinates({ speed: 0, accuracy: 4 }).speedMps).toBe(0);
  });
});

describe('convertPermission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('maps %s with canAskAgain=%s to %s', (status, canAskAgain, expected) => {
    expect(convertPermission({ status, canAskAgain })).toBe(expected);
  });

  it('treats approximate location as denied', () => {
    const response = { status: 'granted', canAskAgain: true, android: { accuracy: 'coarse' } };

    expect(convertPermission(requirePreciseLocation(response))).toBe('denied');
  });

  it.each([
    ['granted', 'reduced', 'blocked'],
    ['granted', 'full', 'granted'],
    ['undetermined', 'reduced', 'undetermined'],
  ])('maps iOS location that is %s with %s accuracy to %s', (status, accuracy, expected) => {
    const response = {
      status,
      granted: status === 'granted',
      canAskAgain: true,
      ios: { accuracy },
    };

    expect(convertPermission(requirePreciseLocation(response))).toBe(expected);
  });
});

describe('convertLocales', () => {
  it('takes the first supported language', () => {
    const locales = [{ languageCode: 'fr' }, { languageCode: 'ja' }, { languageCode: 'en' }];

    expect(convertLocales(locales)).toEqual({ locale: 'ja', units: 'metric' });
  });

  it('falls back to English', () => {
    expect(convertLocales([{ languageCode: 'de' }]).locale).toBe('en');
  });

  it('uses miles in the United Kingdom', () => {
    expect(convertLocales([{ languageCode: 'en', measurementSystem: 'uk' }]).units).toBe(
      'imperial',
    );
  });
});
