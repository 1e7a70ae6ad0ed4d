import { observable } from '@legendapp/state';

import type { Unsubscribe } from '../../types/domain';
import { isProblem, ServiceError, throwIfCancelled } from '../api/errors';
import type { Api, SessionApi } from '../api/types';
import type { KeyValueStore } from '../platform';
import { UserStorage } from './UserStorage';

/**
 * One sign-in of one user. An operation takes the session when it starts and keeps it, so after a
 * change of account it is cancelled and never continues under the new user's token.
 */
export class UserSession {
  readonly isExpired$ = observable(false);
  readonly storage: UserStorage;
  private readonly controller = new AbortController();
  private readonly cleanups = new Set<Unsubscribe>();

  constructor(
    readonly userId: string,
    private readonly token: string,
    private readonly api: Api,
    keyValueStore: KeyValueStore,
  ) {
    this.storage = new UserStorage(keyValueStore, userId, this.controller.signal);
  }

  get isClosed(): boolean {
    return this.controller.signal.aborted;
  }

  addCleanup(cleanup: Unsubscribe): void {
    if (this.isClosed) cleanup();
    else this.cleanups.add(cleanup);
  }

  close(): void {
    this.controller.abort();
    for (const cleanup of this.cleanups) cleanup();
    this.cleanups.clear();
  }

  /** Runs `operation` with a signal that aborts with `signal` or when the session closes. */
  async runOperation<Result>(
    operation: (signal: AbortSignal) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    throwIfCancelled(this.controller.signal);
    throwIfCancelled(signal);
    // Expo's `AbortSignal.any` would leave a listener on the session's signal for every request.
    const controller = new AbortController();
    const abort = () => controller.abort();
    this.cleanups.add(abort);
    signal?.addEventListener('abort', abort);
    try {
      const result = await operation(controller.signal);
      throwIfCancelled(controller.signal);
      return result;
    } catch (error) {
      throwIfCancelled(controller.signal);
      throw error;
    } finally {
      this.cleanups.delete(abort);
      signal?.removeEventListener('abort', abort);
    }
  }

  /** Rejects with `cancelled` when the session has closed meanwhile, whatever the reply was. */
  async sendRequest<Result>(
    send: (api: SessionApi) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    if (this.isExpired$.peek()) {
      throw new ServiceError('session_expired', 'the server has refused the session token');
    }
    try {
      return await this.runOperation(
        (requestSignal) => send(this.api.withToken(this.token, requestSignal)),
        signal,
      );
    } catch (error) {
      if (isProblem(error, 'unauthorized')) this.isExpired$.set(true);
      throw error;
    }
  }
}
