import { observable, type Observable } from '@legendapp/state';

import { ServiceError } from '../api/errors';
import { sessionSchema } from '../api/replySchemas';
import { reportFailure } from '../api/reportFailure';
import type { Api, Schemas } from '../api/types';
import type { Platform } from '../platform';
import { readJson } from '../readJson';
import { UserSession } from './UserSession';

const SESSION_KEY = 'session';

type Credentials = Schemas['Session'];
type User = Schemas['User'];

export type SessionOrigin = 'sign_in' | 'launch';

interface PerSession<Value> {
  /** Null while nobody is signed in. */
  findValue(): Value | null;
  requireValue(): Value;
}

function throwSignedOut(): never {
  throw new ServiceError('session_expired', 'no user is signed in');
}

/** Runs once for each session. It must resolve without the network. */
type SessionListener = (session: UserSession, origin: SessionOrigin) => Promise<void> | void;

/** Keeps the signed-in user in secure storage, and opens and closes their `UserSession`. */
export class SessionManager {
  readonly user$ = observable<User | null>(null);
  readonly isExpired$ = observable(false);
  private current: { session: UserSession; credentials: Credentials } | null = null;
  private readonly listeners: SessionListener[] = [];
  private isDisposed = false;

  constructor(
    private readonly api: Api,
    private readonly platform: Platform,
    private readonly userId$: Observable<string | null>,
  ) {}

  addSessionListener(listener: SessionListener): void {
    this.listeners.push(listener);
  }

  /** Creates and starts a value for each session, so that no state passes between users. */
  createPerSession<Value extends { start(origin: SessionOrigin): Promise<void> | void }>(
    create: (session: UserSession) => Value,
  ): PerSession<Value> {
    const values = new WeakMap<UserSession, Value>();
    this.addSessionListener((session, origin) => {
      const value = create(session);
      values.set(session, value);
      return value.start(origin);
    });
    const findValue = () => (this.current && values.get(this.current.session)) ?? null;
    return { findValue, requireValue: () => findValue() ?? throwSignedOut() };
  }

  findSession(): UserSession | null {
    return this.current?.session ?? null;
  }

  requireSession(): UserSession {
    return this.findSession() ?? throwSignedOut();
  }

  async loadSession(): Promise<void> {
    const credentials = await readJson(this.platform.secureStore, SESSION_KEY, sessionSchema);
    if (credentials) await this.openSession(credentials, 'launch');
  }

  async startSession(credentials: Credentials): Promise<void> {
    await this.saveCredentials(credentials);
    await this.openSession(credentials, 'sign_in');
  }

  async updateUser(user: User): Promise<void> {
    if (this.current?.session.userId !== user.id) return;
    this.user$.set(user);
    await this.saveCredentials({ token: this.current.credentials.token, user });
  }

  /** Forgets the session on this phone, and resolves to the token that is still to be revoked. */
  async endSession(): Promise<string | null> {
    await this.platform.secureStore.removeItem(SESSION_KEY);
    const token = this.current?.credentials.token ?? null;
    this.current?.session.close();
    this.current = null;
    this.userId$.set(null);
    this.user$.set(null);
    this.isExpired$.set(false);
    return token;
  }

  dispose(): void {
    this.isDisposed = true;
    this.current?.session.close();
  }

  private saveCredentials(credentials: Credentials): Promise<void> {
    return this.platform.secureStore.setItem(SESSION_KEY, JSON.stringify(credentials));
  }

  private async openSession(credentials: Credentials, origin: SessionOrigin) {
    if (this.isDisposed) return;
    const { token, user } = credentials;
    this.current?.session.close();
    const session = new UserSession(user.id, token, this.api, this.platform.keyValueStore);
    session.addCleanup(session.isExpired$.onChange(({ value }) => this.isExpired$.set(value)));
    this.current = { session, credentials };
    this.userId$.set(user.id);
    this.isExpired$.set(false);
    this.user$.set(user);
    // A service that cannot start must not keep the driver from recording.
    await Promise.all(
      this.listeners.map(async (listener) => {
        try {
          await listener(session, origin);
        } catch (error) {
          reportFailure('starting a session service', error);
        }
      }),
    );
  }
}
