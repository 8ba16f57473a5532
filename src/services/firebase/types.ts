import type { Cloud } from '../sync/cloud';

export interface Account {
  readonly uid: string;
  readonly email: string;
}

export type AuthFailure =
  | 'wrongCredentials'
  | 'emailInUse'
  | 'emailInvalid'
  | 'passwordWeak'
  | 'userDisabled'
  | 'tooManyAttempts'
  | 'unreachable'
  /** A deletion was asked for and no answer came: it may or may not have happened. */
  | 'outcomeUnknown'
  | 'unexpected';

export class AuthError extends Error {
  constructor(
    readonly failure: AuthFailure,
    /** The service's own code, such as `auth/invalid-credential`. */
    readonly code: string,
  ) {
    super(`Account call failed: ${code}`);
  }
}

/** Every call has a deadline, and rejects only with an `AuthError`. */
export interface AuthService {
  signIn(email: string, password: string): Promise<Account>;
  createAccount(email: string, password: string): Promise<Account>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Signs in afresh as this account, then has the server remove its data and its user. */
  deleteAccount(account: Account, password: string): Promise<void>;
  /** Reports the session once it is known, which can take a minute, and at each change. */
  watchSession(listener: (account: Account | null) => void): () => void;
}

export interface CloudServices {
  readonly auth: AuthService;
  cloudFor(uid: string): Cloud;
}
