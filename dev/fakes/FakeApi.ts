import { randomUUID } from 'node:crypto';

import { ServiceError, throwIfCancelled } from '../../src/services/api/errors';
import type { Api, Schemas, SessionApi } from '../../src/services/api/types';
import type { Clock } from '../../src/services/platform';
import type { Locale } from '../../src/types/domain';
import { FakeAccounts, type FakeAccount } from './FakeApiAccounts';
import { FakeBackup, type FakeBackupOptions } from './FakeApiBackup';
import { FakeLinks } from './FakeApiLinks';
import { FakeShares } from './FakeApiShares';

type MethodName = keyof SessionApi | Exclude<keyof Api, 'verifierUrl' | 'withToken'>;

export interface FakeApiCall {
  method: MethodName;
  args: unknown[];
  /** The owner of the call's token; null without a valid one. */
  userId: string | null;
}

/** Runs before the server sees a call. It may throw to fail the call, or wait to delay it. */
type Interceptor = (call: FakeApiCall) => Promise<void> | void;

type Translations = Partial<Record<Locale, { title: string; body: string }>> & {
  en: { title: string; body: string };
};

interface FakeApiOptions extends Partial<FakeBackupOptions> {
  clock: Pick<Clock, 'getWallClockMs'>;
}

/** The server in memory. `dev/contract` holds it to the behaviour of the real one. */
export class FakeApi implements Api {
  readonly verifierUrl = 'https://roadseal.example/verify';
  readonly calls: FakeApiCall[] = [];
  readonly accounts: FakeAccounts;
  readonly links: FakeLinks;
  readonly backup: FakeBackup;
  private readonly shares: FakeShares;
  private readonly interceptors = new Set<Interceptor>();
  private readonly announcements: { id: string; publishedAt: string; texts: Translations }[] = [];
  private readonly getTime: () => string;

  constructor({ clock, blockSize = 4 * 2 ** 20, quotaBytes = 100 * 2 ** 30 }: FakeApiOptions) {
    this.getTime = () => new Date(clock.getWallClockMs()).toISOString();
    this.accounts = new FakeAccounts(this.getTime);
    this.links = new FakeLinks(this.getTime);
    this.backup = new FakeBackup(this.links, this.getTime, { blockSize, quotaBytes });
    this.shares = new FakeShares(this.links, this.backup, this.getTime, this.verifierUrl);
  }

  /** Returns the function that removes the interceptor. */
  addInterceptor(interceptor: Interceptor): () => void {
    this.interceptors.add(interceptor);
    return () => void this.interceptors.delete(interceptor);
  }

  /** Fails the `callNumber`th call of `method` from now, counting from 1. */
  failOnCall(method: MethodName, callNumber: number, error: Error = createNetworkError()): void {
    this.interceptNthCall(method, callNumber, () => Promise.reject(error));
  }

  /** Fails every call of `method` until the returned function is called. */
  failEveryCall(method: MethodName, error: Error = createNetworkError()): () => void {
    return this.addInterceptor((call) =>
      call.method === method ? Promise.reject(error) : undefined,
    );
  }

  /** Holds the `callNumber`th call of `method` from now until the returned function is called. */
  holdCall(method: MethodName, callNumber: number): () => void {
    let releaseCall = () => {};
    const released = new Promise<void>((resolve) => (releaseCall = resolve));
    this.interceptNthCall(method, callNumber, () => released);
    return releaseCall;
  }

  listCalls(method: MethodName): FakeApiCall[] {
    return this.calls.filter((call) => call.method === method);
  }

  publishAnnouncement(texts: Translations): void {
    this.announcements.unshift({ id: randomUUID(), publishedAt: this.getTime(), texts });
  }

  signUp = this.definePublicCall('signUp', (request: Schemas['SignUpRequest']) =>
    this.accounts.signUp(request),
  );
  signIn = this.definePublicCall('signIn', (request: Schemas['SignInRequest']) =>
    this.accounts.signIn(request),
  );
  signInWithGoogle = this.definePublicCall(
    'signInWithGoogle',
    (request: Schemas['GoogleSignInRequest']) => this.accounts.signInWithGoogle(request),
  );
  requestPasswordReset = this.definePublicCall(
    'requestPasswordReset',
    (request: Schemas['PasswordResetRequest']) => this.accounts.requestPasswordReset(request),
  );
  confirmPasswordReset = this.definePublicCall(
    'confirmPasswordReset',
    (request: Schemas['PasswordResetConfirmation']) => this.accounts.confirmPasswordReset(request),
  );

  withToken(token: string, signal?: AbortSignal): SessionApi {
    const { accounts, links, backup, shares } = this;
    const define =
      <Args extends unknown[], Result>(
        method: keyof SessionApi,
        handle: (userId: string, ...args: Args) => Result | Promise<Result>,
      ) =>
      async (...args: Args): Promise<Result> => {
        const userId = accounts.findByToken(token)?.user.id ?? null;
        await this.admitCall({ method, args, userId }, signal);
        return handle(accounts.authenticate(token).user.id, ...args);
      };
    const describeAccount = ({ user }: FakeAccount): Schemas['Account'] => ({
      ...user,
      storageUsedBytes: backup.getUsedBytes(user.id),
      quotaBytes: backup.options.quotaBytes,
    });

    return {
      signOut: define('signOut', () => accounts.signOut(token)),
      getAccount: define('getAccount', () => describeAccount(accounts.authenticate(token))),
      updateAccount: define('updateAccount', (_userId, { locale }) => {
        const account = accounts.authenticate(token);
        account.user = { ...account.user, locale };
        return describeAccount(account);
      }),
      deleteAccount: define('deleteAccount', (userId, proof) => {
        accounts.deleteAccount(token, proof);
        backup.deleteUserData(userId);
        links.deleteUserData(userId);
      }),
      createUpload: define('createUpload', backup.createUpload.bind(backup)),
      getUpload: define('getUpload', backup.getUpload.bind(backup)),
      writeBlock: define('writeBlock', backup.writeBlock.bind(backup)),
      completeUpload: define('completeUpload', backup.completeUpload.bind(backup)),
      appendLinks: define('appendLinks', links.appendLinks.bind(links)),
      listReceiptKeys: define('listReceiptKeys', () => links.listReceiptKeys()),
      putSegmentMetadata: define('putSegmentMetadata', backup.putMetadata.bind(backup)),
      listSegments: define('listSegments', backup.listSegments.bind(backup)),
      readSegmentContent: define('readSegmentContent', backup.readContent.bind(backup)),
      deleteSegmentContent: define('deleteSegmentContent', backup.deleteContent.bind(backup)),
      deleteUnprotectedSegments: define('deleteUnprotectedSegments', (userId, olderThanDays) =>
        backup.deleteUnprotected(userId, olderThanDays, shares.listSharedSegmentIds(userId)),
      ),
      createShare: define('createShare', shares.createShare.bind(shares)),
      listShares: define('listShares', shares.listShares.bind(shares)),
      revokeShare: define('revokeShare', shares.revokeShare.bind(shares)),
      listAnnouncements: define('listAnnouncements', (_userId, locale) =>
        this.announcements.map(({ texts, ...entry }) => ({
          ...entry,
          ...(texts[locale] ?? texts.en),
        })),
      ),
    };
  }

  private definePublicCall<Request, Result>(
    method: MethodName,
    handle: (request: Request) => Result,
  ) {
    return async (request: Request): Promise<Result> => {
      await this.admitCall({ method, args: [request], userId: null });
      return handle(request);
    };
  }

  /** Resolves once every interceptor has let the call pass. An abort ends a held call. */
  private async admitCall(call: FakeApiCall, signal?: AbortSignal): Promise<void> {
    throwIfCancelled(signal);
    this.calls.push(call);
    const aborted = new Promise((resolve) => signal?.addEventListener('abort', resolve));
    for (const interceptor of [...this.interceptors]) {
      await Promise.race([interceptor(call), aborted]);
      throwIfCancelled(signal);
    }
  }

  private interceptNthCall(method: MethodName, callNumber: number, act: () => Promise<void>): void {
    let callCount = 0;
    this.addInterceptor((call) => {
      if (call.method === method && ++callCount === callNumber) return act();
    });
  }
}

function createNetworkError(): ServiceError {
  return new ServiceError('network_unavailable', 'simulated connection failure');
}
