import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '../../services/platform';
import type { BuildSettings } from '../buildSettings';

export function createGoogleSignIn(settings: BuildSettings): GoogleSignIn | null {
  const { googleWebClientId, googleIosClientId } = settings;
  if (!googleWebClientId || (Platform.OS === 'ios' && !googleIosClientId)) return null;
  GoogleSignin.configure({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId ?? undefined,
  });

  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise Android returns the last account's cached token without a prompt.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (!isSuccessResponse(response)) return null;
      if (!response.data.idToken) {
        throw new Error('Google returned no ID token; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
      }
      return response.data.idToken;
    },
  };
}
