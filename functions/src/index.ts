import { initializeApp } from 'firebase-admin/app';
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;
/** Firestore removes 500 documents a second at first, and faster as it goes on. */
const TIMEOUT_SECONDS = 540;

initializeApp();

/** Removes the caller's data and user. If it stops partway, calling it again finishes the job. */
export const deleteAccount = onCall({ timeoutSeconds: TIMEOUT_SECONDS }, async ({ auth }) => {
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in to delete the account.');
  // A callable checks the token, but not how long ago its password was typed.
  const isRecent = Date.now() / 1000 - auth.token.auth_time <= MAX_SIGN_IN_AGE_SECONDS;
  if (!isRecent)
    throw new HttpsError('failed-precondition', 'Sign in again to delete the account.');

  const firestore = getFirestore();
  // With this marker the rules refuse other phones, which would otherwise write the data back.
  await firestore.doc(`deletedAccounts/${auth.uid}`).set({ at: FieldValue.serverTimestamp() });
  await firestore.recursiveDelete(firestore.doc(`accounts/${auth.uid}`));
  await getAuth()
    .deleteUser(auth.uid)
    .catch((error: unknown) => {
      if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found'))
        throw error;
    });
});
