import { ServiceError } from '../api/errors';
import { reportFailure } from '../api/reportFailure';
import type { Api } from '../api/types';
import type { BackupDependencies } from '../session/dependencies';
import { SyncJob } from '../session/SyncJob';
import type { UserSession } from '../session/UserSession';
import type { AccountBridge } from '../types';
import { eraseAccount } from './accountErasure';
import { DeletionRequest } from './DeletionRequest';
import type { AuthService } from './types';

/** The account's locale selects the language of password reset mail. */
function startLocaleSync(
  { platform, settings, sessions }: BackupDependencies,
  session: UserSession,
) {
  const job = new SyncJob('locale sync', session, platform, async () => {
    const { locale } = settings.settings$.peek();
    const user = sessions.user$.peek();
    if (!user || user.locale === locale) return;
    await session.sendRequest((api) => api.updateAccount({ locale }));
    await sessions.updateUser({ ...user, locale });
  });
  session.addCleanup(settings.settings$.locale.onChange(() => job.requestRun()));
  job.requestRun();
}

export function createAuthService(
  dependencies: BackupDependencies,
  api: Api,
  bridge: AccountBridge,
): AuthService {
  const { platform, settings, sessions, recording } = dependencies;
  const getLocale = () => settings.settings$.peek().locale;

  const deletionRequests = sessions.createPerSession(
    (session) => new DeletionRequest(api, session, platform),
  );

  sessions.addSessionListener((session) => startLocaleSync(dependencies, session));

  async function requestGoogleIdToken(): Promise<string> {
    if (!platform.googleSignIn) {
      throw new ServiceError('google_sign_in_unavailable', 'the build has no Google client id');
    }
    const idToken = await platform.googleSignIn.requestIdToken().catch((cause: unknown) => {
      const isOffline = platform.network.getValue() === 'none';
      const code = isOffline ? 'network_unavailable' : 'google_sign_in_unavailable';
      throw new ServiceError(code, `Google sign-in failed: ${String(cause)}`, { cause });
    });
    if (idToken === null) throw new ServiceError('google_cancelled', 'the prompt was closed');
    return idToken;
  }

  return {
    user$: sessions.user$,
    isSessionExpired$: sessions.isExpired$,
    isGoogleSignInAvailable: platform.googleSignIn !== null,

    async signUp({ email, password }) {
      await sessions.startSession(await api.signUp({ email, password, locale: getLocale() }));
    },

    async signIn({ email, password }) {
      await sessions.startSession(await api.signIn({ email, password }));
    },

    async signInWithGoogle() {
      const idToken = await requestGoogleIdToken();
      await sessions.startSession(await api.signInWithGoogle({ idToken, locale: getLocale() }));
    },

    requestPasswordReset: ({ email }) => api.requestPasswordReset({ email }),

    async confirmPasswordReset({ email, code, password }) {
      await sessions.startSession(await api.confirmPasswordReset({ email, code, password }));
    },

    async signOut() {
      await recording.stopRecording();
      const token = await sessions.endSession();
      if (token === null) return;
      // Not awaited: signing out works offline, and a token that nobody holds expires unused.
      api
        .withToken(token)
        .signOut()
        .catch((error: unknown) => reportFailure('revoking the session', error));
    },

    async deleteAccount(reauthentication) {
      const { userId } = sessions.requireSession();
      const request = deletionRequests.requireValue();
      const email = sessions.user$.peek()?.email ?? '';
      const proof =
        reauthentication.provider === 'email'
          ? { password: reauthentication.password }
          : { idToken: await requestGoogleIdToken() };
      await request.sendRequest(email, proof);
      await eraseAccount(dependencies, bridge, userId);
    },
  };
}
