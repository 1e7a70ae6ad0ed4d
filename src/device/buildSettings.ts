export interface BuildSettings {
  serverUrl: string;
  mapboxToken: string | null;
  googleWebClientId: string | null;
  googleIosClientId: string | null;
}

type RawBuildSettings = Record<keyof BuildSettings, string | undefined>;

/** Plain HTTP would expose the session token and the footage, so only a debug build accepts it. */
export function parseBuildSettings(raw: RawBuildSettings, isHttpAllowed: boolean): BuildSettings {
  const serverUrl = raw.serverUrl?.trim() ?? '';
  const pattern = isHttpAllowed ? /^https?:\/\/[^\s/]\S*$/i : /^https:\/\/[^\s/]\S*$/i;
  if (!pattern.test(serverUrl)) {
    const expected = isHttpAllowed ? 'an HTTP or HTTPS URL' : 'an HTTPS URL';
    throw new Error(`EXPO_PUBLIC_SERVER_URL: expected ${expected}, received "${serverUrl}"`);
  }
  return {
    serverUrl,
    mapboxToken: raw.mapboxToken?.trim() || null,
    googleWebClientId: raw.googleWebClientId?.trim() || null,
    googleIosClientId: raw.googleIosClientId?.trim() || null,
  };
}
