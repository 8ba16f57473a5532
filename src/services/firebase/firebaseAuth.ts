import {
  type Auth,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import { type Functions, httpsCallable } from 'firebase/functions';
import { withDeadline } from '../deadline';
import { codeOf } from './errorCode';
import { type Account, AuthError, type AuthFailure, type AuthService } from './types';

const CALL_DEADLINE_MS = 30_000;
/** A little over the function's own limit. */
const DELETION_DEADLINE_MS = 550_000;

const FAILURES: Readonly<Record<string, AuthFailure>> = {
  // Newer projects give one code for all three, so as not to tell which addresses have accounts.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'emailInvalid',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/user-disabled': 'userDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'unreachable',
};

function call<Result>(request: Promise<Result>): Promise<Result> {
  const translated = request.catch((error: unknown) => {
    throw new AuthError(FAILURES[codeOf(error)] ?? 'unexpected', codeOf(error));
  });
  return withDeadline(translated, CALL_DEADLINE_MS, () => new AuthError('unreachable', 'deadline'));
}

const accountOf = ({ uid, email }: User): Account => ({ uid, email: email ?? '' });

export function createFirebaseAuth({
  auth,
  functions,
}: {
  auth: Auth;
  functions: Functions;
}): AuthService {
  const signIn = async (email: string, password: string) =>
    accountOf((await call(signInWithEmailAndPassword(auth, email, password))).user);

  return {
    signIn,

    createAccount: async (email, password) =>
      accountOf((await call(createUserWithEmailAndPassword(auth, email, password))).user),

    sendPasswordReset: (email) =>
      call(
        sendPasswordResetEmail(auth, email).catch((error: unknown) => {
          if (codeOf(error) !== 'auth/user-not-found') throw error;
        }),
      ),

    signOut: () => call(signOut(auth)),

    async deleteAccount({ uid, email }, password) {
      // The address may since have gone to a new account, which is not this one to delete.
      if ((await signIn(email, password)).uid !== uid)
        throw new AuthError('wrongCredentials', 'other-user');
      const removeAccount = httpsCallable(functions, 'deleteAccount', {
        timeout: DELETION_DEADLINE_MS,
      });
      await removeAccount().catch((error: unknown) => {
        throw new AuthError('outcomeUnknown', codeOf(error));
      });
    },

    watchSession: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && accountOf(user))),
  };
}
