import type { ObservableReadable } from '@legendapp/state';

import type { components } from '../api/schema.gen';
import type { ResetCodeInput, ResetRequestInput, SignInInput, SignUpInput } from './schemas';

export type User = components['schemas']['User'];

export type Reauthentication = { provider: 'email'; password: string } | { provider: 'google' };

/** Every method rejects with an error that `getErrorCode` maps to an `ErrorCode`. */
export interface AuthService {
  /** Stays set while offline and after the session has expired. */
  readonly user$: ObservableReadable<User | null>;
  /** True from a 401 until the next sign-in. Recording and review keep working. */
  readonly isSessionExpired$: ObservableReadable<boolean>;
  readonly isGoogleSignInAvailable: boolean;
  signUp(input: SignUpInput): Promise<void>;
  /** Also renews an expired session. Signing in as another user stops a recording. */
  signIn(input: SignInInput): Promise<void>;
  /** Rejects with `google_cancelled` when the user closes Google's prompt. */
  signInWithGoogle(): Promise<void>;
  requestPasswordReset(input: ResetRequestInput): Promise<void>;
  /** Signs in on success. */
  confirmPasswordReset(input: ResetRequestInput & ResetCodeInput): Promise<void>;
  /** Stops a recording and keeps the user's segments. Works offline. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then its data on the phone, and then signs out. */
  deleteAccount(reauthentication: Reauthentication): Promise<void>;
}
