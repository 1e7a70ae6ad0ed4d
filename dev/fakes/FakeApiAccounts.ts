import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import { createProblem } from './FakeApiProblem';

/** The code that every password reset "mails". */
export const FAKE_RESET_CODE = '12345678';

const GOOGLE_TOKEN_PREFIX = 'google-id-token:';

export function createFakeGoogleIdToken(email: string): string {
  return GOOGLE_TOKEN_PREFIX + email;
}

export interface FakeAccount {
  user: Schemas['User'];
  /** The password, or the ID token of a Google account. */
  secret: string;
  isResetRequested: boolean;
}

const normalizeEmail = (email: string) => email.trim().toLowerCase();

export class FakeAccounts {
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly accountsByToken = new Map<string, FakeAccount>();

  constructor(private readonly getTime: () => string) {}

  findByToken(token: string): FakeAccount | undefined {
    return this.accountsByToken.get(token);
  }

  authenticate(token: string): FakeAccount {
    const account = this.findByToken(token);
    if (!account) throw createProblem(401, 'unauthorized');
    return account;
  }

  /** Revokes the sessions of one account, or of all. */
  revokeSessions(account?: FakeAccount): void {
    for (const [token, owner] of this.accountsByToken) {
      if (!account || owner === account) this.accountsByToken.delete(token);
    }
  }

  signUp({ email, password, locale }: Schemas['SignUpRequest']): Schemas['Session'] {
    if (!email.includes('@')) throw createProblem(400, 'invalid_request', { field: 'email' });
    if (password.length < 8) throw createProblem(400, 'invalid_request', { field: 'password' });
    return this.createSession(this.createAccount({ email, locale, provider: 'email' }, password));
  }

  signIn({ email, password }: Schemas['SignInRequest']): Schemas['Session'] {
    const account = this.findEmailAccount(email);
    if (account?.secret !== password) throw createProblem(401, 'invalid_credentials');
    return this.createSession(account);
  }

  signInWithGoogle({ idToken, locale }: Schemas['GoogleSignInRequest']): Schemas['Session'] {
    if (!idToken.startsWith(GOOGLE_TOKEN_PREFIX)) throw createProblem(401, 'invalid_credentials');
    const email = idToken.slice(GOOGLE_TOKEN_PREFIX.length);
    const account = this.accountsByEmail.get(normalizeEmail(email));
    if (account?.user.provider === 'google') return this.createSession(account);
    return this.createSession(this.createAccount({ email, locale, provider: 'google' }, idToken));
  }

  requestPasswordReset({ email }: Schemas['PasswordResetRequest']): void {
    const account = this.findEmailAccount(email);
    if (account) account.isResetRequested = true;
  }

  confirmPasswordReset({ email, code, password }: Schemas['PasswordResetConfirmation']) {
    const account = this.findEmailAccount(email);
    if (!account?.isResetRequested || code !== FAKE_RESET_CODE) {
      throw createProblem(400, 'invalid_reset_code');
    }
    account.secret = password;
    account.isResetRequested = false;
    this.revokeSessions(account);
    return this.createSession(account);
  }

  signOut(token: string): void {
    this.accountsByToken.delete(token);
  }

  deleteAccount(token: string, { password, idToken }: Schemas['Reauthentication']): void {
    const account = this.authenticate(token);
    const secret = account.user.provider === 'email' ? password : idToken;
    if (secret !== account.secret) throw createProblem(401, 'invalid_credentials');
    this.revokeSessions(account);
    this.accountsByEmail.delete(account.user.email);
  }

  private findEmailAccount(email: string): FakeAccount | undefined {
    const account = this.accountsByEmail.get(normalizeEmail(email));
    return account?.user.provider === 'email' ? account : undefined;
  }

  private createAccount(fields: Omit<Schemas['User'], 'id' | 'createdAt'>, secret: string) {
    const email = normalizeEmail(fields.email);
    if (this.accountsByEmail.has(email)) throw createProblem(409, 'email_already_registered');
    const user = { ...fields, email, id: randomUUID(), createdAt: this.getTime() };
    const account = { user, secret, isResetRequested: false };
    this.accountsByEmail.set(email, account);
    return account;
  }

  private createSession(account: FakeAccount): Schemas['Session'] {
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, user: { ...account.user } };
  }
}
