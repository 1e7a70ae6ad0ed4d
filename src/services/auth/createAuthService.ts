import { getErrorCode, isProblem, ServiceError } from '../api/errors';
import { reportFailure } from '../api/reportFailure';
import type { Api, Schemas } from '../api/types';
import type { AccountBridge } from '../types';
import { eraseAccount } from './accountErasure';
import type { BackupDependencies } from './dependencies';
import { SyncJob } from './SyncJob';
import type { AuthService } from './types';
import type { UserSession } from './UserSession';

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

  const unconfirmedDeletions = new WeakSet<UserSession>();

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

  /** A deletion whose reply was lost shows on the next try as a session that no longer exists. */
  async function requestDeletion(session: UserSession, proof: Schemas['Reauthentication']) {
    try {
      await session.sendRequest((sessionApi) => sessionApi.deleteAccount(proof));
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'network_unavailable' || code === 'server_unavailable') {
        unconfirmedDeletions.add(session);
      }
      const isRepeated = unconfirmedDeletions.has(session);
      if (code !== 'session_expired' || !isRepeated || (await canSignIn(proof))) throw error;
    }
  }

  /** Tells a deleted account from a revoked session. A Google sign-in would create the account. */
  async function canSignIn({ password }: Schemas['Reauthentication']): Promise<boolean> {
    const email = sessions.user$.peek()?.email;
    if (email === undefined || password === undefined) return false;
    try {
      await api.signIn({ email, password });
      return true;
    } catch (error) {
      if (isProblem(error, 'invalid_credentials')) return false;
      throw error;
    }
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
      const session = sessions.requireSession();
      const proof =
        reauthentication.provider === 'email'
          ? { password: reauthentication.password }
          : { idToken: await requestGoogleIdToken() };
      await requestDeletion(session, proof);
      await eraseAccount(dependencies, bridge, session.userId);
    },
  };
}
