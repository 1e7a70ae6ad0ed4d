import { describe, expect, it } from 'vitest';

import { parseBuildSettings } from './buildSettings';

describe('parseBuildSettings', () => {
  it('trims values and treats an empty one as unset', () => {
    const raw = { serverUrl: ' https://example.com ', mapboxToken: '', googleWebClientId: 'id ' };

    expect(parseBuildSettings(raw, false)).toEqual({
      serverUrl: 'https://example.com',
      mapboxToken: null,
      googleWebClientId: 'id',
      googleIosClientId: null,
    });
  });

  it('refuses HTTP in a release build', () => {
    expect(() => parseBuildSettings({ serverUrl: 'http://example.com' }, false)).toThrow(
      'EXPO_PUBLIC_SERVER_URL: expected an HTTPS URL, received "http://example.com"',
    );
  });

  it('accepts HTTP in a debug build', () => {
    const { serverUrl } = parseBuildSettings({ serverUrl: 'http://192.168.1.20:8080' }, true);

    expect(serverUrl).toBe('http://192.168.1.20:8080');
  });

  it('names the variable when the server address is missing', () => {
    expect(() => parseBuildSettings({}, true)).toThrow('EXPO_PUBLIC_SERVER_URL: expected');
  });
});
