import { z } from 'zod';

import { getErrorCode, isProblem } from '../api/errors';
import type { Api, Schemas } from '../api/types';
import type { Platform } from '../platform';
import type { SessionOrigin } from '../session/SessionManager';
import { SyncJob } from '../session/SyncJob';
import type { UserSession } from '../session/UserSession';
import { Timeout } from '../Timeout';

const UNCONFIRMED_NAME = 'unconfirmedAccountDeletion';

/** Long enough for the server to finish a deletion whose reply was lost. */
const CHECK_DELAY_MS = 60_000;

type Proof = Schemas['Reauthentication'];

/**
 * Deletes the account on the server. When the reply is lost, the next try finds a session that no
 * longer exists. That counts as success only until the account has been seen to outlive the request.
 */
export class DeletionRequest {
  private readonly checkJob: SyncJob;
  private readonly checkTimeout: Timeout;
  private isUnconfirmed = false;

  constructor(
    private readonly api: Api,
    private readonly session: UserSession,
    platform: Platform,
  ) {
    this.checkJob = new SyncJob('checking the account', session, platform, async () => {
      await session.sendRequest((sessionApi) => sessionApi.getAccount());
      await this.setUnconfirmed(false);
    });
    this.checkTimeout = new Timeout(platform.clock, CHECK_DELAY_MS, () =>
      this.checkJob.requestRun(),
    );
    session.addCleanup(() => this.checkTimeout.cancel());
  }

  async start(origin: SessionOrigin): Promise<void> {
    if (origin === 'sign_in') return this.setUnconfirmed(false);
    this.isUnconfirmed =
      (await this.session.storage.readValue(UNCONFIRMED_NAME, z.boolean())) ?? false;
    if (this.isUnconfirmed) this.checkTimeout.restart();
  }

  /** Resolves when the account no longer exists. */
  async sendRequest(email: string, proof: Proof): Promise<void> {
    const wasUnconfirmed = this.isUnconfirmed;
    this.checkTimeout.cancel();
    await this.setUnconfirmed(true);
    try {
      await this.session.sendRequest((sessionApi) => sessionApi.deleteAccount(proof));
    } catch (error) {
      const code = getErrorCode(error);
      const mayBeDeleted = code === 'session_expired' && wasUnconfirmed;
      if (mayBeDeleted && !(await this.canSignIn(email, proof))) return;
      const isReplyLost = code === 'network_unavailable' || code === 'server_unavailable';
      // Only a lost reply leaves doubt. Any other refusal settles it.
      if (isReplyLost) this.checkTimeout.restart();
      else await this.setUnconfirmed(false);
      throw error;
    }
  }

  private setUnconfirmed(isUnconfirmed: boolean): Promise<void> {
    const { storage } = this.session;
    this.isUnconfirmed = isUnconfirmed;
    return isUnconfirmed
      ? storage.writeValue(UNCONFIRMED_NAME, true)
      : storage.removeValue(UNCONFIRMED_NAME);
  }

  /** Tells a deleted account from a revoked session. A Google sign-in would create the account. */
  private async canSignIn(email: string, { password }: Proof): Promise<boolean> {
    if (password === undefined) return false;
    try {
      await this.api.signIn({ email, password });
      return true;
    } catch (error) {
      if (isProblem(error, 'invalid_credentials')) return false;
      throw error;
    }
  }
}
